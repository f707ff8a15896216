import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LetterSummary } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getExcerpt, getRecipientLabel, getSenderName } from '@/features/letters/letterLabels';
import { StampImage } from '@/features/stationery/StampImage';
import { formatListDate } from '@/i18n/format';
import { createThemedStyles, fonts, radii, spacing } from '@/theme';

import { HighlightedText } from './HighlightedText';
import { LetterTypeIcons } from './LetterTypeIcons';

interface LetterRowProps {
  letter: LetterSummary;
  now: Date;
  /** The search query whose terms the excerpt highlights. */
  searchQuery?: string;
}

export function LetterRow({ letter, now, searchQuery }: LetterRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isUnread, isReceived, openedAt } = letter;
  const date =
    !isReceived && openedAt
      ? t('mailbox.openedOn', { date: formatListDate(openedAt, now) })
      : formatListDate(letter.deliveredAt ?? letter.sentAt, now);

  return (
    <Touchable onPress={() => router.push(`/letters/${letter.id}`)} style={styles.row}>
      <StampImage stamp={letter.stamp} width={52} />
      <View style={styles.details}>
        <View style={styles.firstLine}>
          <Text variant="label" numberOfLines={1} style={[styles.name, isUnread && styles.unreadName]}>
            {isReceived ? getSenderName(letter) : getRecipientLabel(letter)}
          </Text>
          {isUnread && <View role="img" aria-label={t('mailbox.unread')} style={styles.unreadDot} />}
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3} style={styles.date}>
            {date}
          </Text>
        </View>
        <Text
          variant="excerpt"
          color={isUnread ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={searchQuery ? 2 : 1}
          style={!letter.excerpt && styles.description}
        >
          {searchQuery && letter.excerpt ? (
            <HighlightedText text={letter.excerpt} query={searchQuery} />
          ) : (
            getExcerpt(letter)
          )}
        </Text>
        <LetterTypeIcons letter={letter} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  details: { flex: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  unreadName: { fontFamily: fonts.sansSemiBold },
  unreadDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.tertiary },
  date: { marginLeft: 'auto' },
  description: { fontFamily: fonts.serifItalic },
}));
