import { router } from 'expo-router';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LetterSummary, TimelineEntry } from '@/api/generated/types.gen';
import { WaxSeal } from '@/components/artwork/WaxSeal';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRestoreLetter } from '@/features/intimateAccounts/queries';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

function getTitle({ title }: LetterSummary): string {
  return title === null
    ? translate('intimate.entry.sealedLetter')
    : title || translate('intimate.entry.untitledLetter');
}

function describeLetter({ isUnread, elementKinds }: LetterSummary): string {
  const elements = elementKinds
    .filter((kind) => kind !== 'text')
    .map((kind) => translate(`intimate.entry.elements.${kind}`))
    .join(translate('intimate.listSeparator'));
  return [translate(isUnread ? 'intimate.entry.unread' : 'intimate.entry.letter'), elements]
    .filter(Boolean)
    .join(' · ');
}

/** A letter's card. A letter that the user removed from their Mailbox has to be restored before it opens. */
export function TimelineLetter({ accountId, entry: { id, letter } }: { accountId: string; entry: TimelineEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const restoreLetter = useRestoreLetter();
  const handlePress = () =>
    letter
      ? router.push(`/letters/${letter.id}`)
      : restoreLetter.mutate({ path: { account_id: accountId, entry_id: id } });

  return (
    <Touchable disabled={restoreLetter.isPending} onPress={handlePress} style={styles.card}>
      <WaxSeal size={40} />
      <View style={styles.labels}>
        <Text variant="heading" numberOfLines={2}>
          {letter ? getTitle(letter) : t('intimate.entry.removedLetter')}
        </Text>
        <Text variant="caption" color={letter?.isUnread ? 'tertiary' : 'onSurfaceVariant'}>
          {letter ? describeLetter(letter) : t('intimate.entry.removedLetterHint')}
        </Text>
      </View>
      <Icon name={letter ? 'chevron-forward' : 'arrow-undo-outline'} size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.paper,
    backgroundColor: colors.surface,
    boxShadow: shadows.paper,
  },
  labels: { flex: 1 },
}));
