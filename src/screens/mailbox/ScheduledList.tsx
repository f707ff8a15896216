import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LetterSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Icon } from '@/components/Icon';
import { PaginatedList } from '@/components/PaginatedList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCountdown, getExcerpt, getRecipientLabel } from '@/features/letters/letterLabels';
import { useScheduledLetters } from '@/features/letters/queries';
import { useCancelScheduledLetter } from '@/features/letters/useCancelScheduledLetter';
import { StampImage } from '@/features/stationery/StampImage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDate } from '@/i18n/format';
import { useNow } from '@/services/clock';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useFutureMeAction } from './useFutureMeAction';

const COUNTDOWN_INTERVAL_MS = 10_000;

export function ScheduledList() {
  const { t } = useTranslation();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const futureMeAction = useFutureMeAction();
  return (
    <PaginatedList
      query={useScheduledLetters()}
      renderItem={(letter) => <ScheduledRow letter={letter} now={now} />}
      emptyState={
        <EmptyState
          picture={<StampImage stamp="train" width={120} />}
          title={t('mailbox.emptyTitles.scheduled')}
          message={t('mailbox.emptyScheduledMessage')}
          action={futureMeAction}
        />
      }
    />
  );
}

function ScheduledRow({ letter, now }: { letter: LetterSummary; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const cancelLetter = useCancelScheduledLetter();
  const sendAt = letter.sendAt ?? letter.sentAt;

  const cancelAndEdit = async () => {
    if (await cancelLetter(letter.id)) router.push(`/compose?draftId=${letter.id}`);
  };

  return (
    <View style={styles.row}>
      <Touchable onPress={() => router.push(`/letters/${letter.id}`)} style={styles.summary}>
        <StampImage stamp={letter.stamp} width={52} />
        <View style={styles.details}>
          <Text variant="label" numberOfLines={1}>
            {getRecipientLabel(letter)}
          </Text>
          <Text variant="excerpt" color="onSurfaceVariant" numberOfLines={1}>
            {getExcerpt(letter)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('letter.arrivesOn', { date: formatDate(sendAt, 'dateAndTime') })}
          </Text>
        </View>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.countdown}>
          <Icon name="time-outline" size={15} color="primary" />
          <Text variant="control" color="primary">
            {formatCountdown(sendAt, now)}
          </Text>
        </View>
        <Button
          label={t('common.cancel')}
          accessibilityLabel={t('letter.cancel.action')}
          variant="text"
          isCompact
          isDisabled={!isOnline}
          onPress={() => void cancelAndEdit()}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  summary: { flexDirection: 'row', gap: spacing.md, paddingTop: 14 },
  details: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: 64,
    marginRight: -spacing.lg,
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
}));
