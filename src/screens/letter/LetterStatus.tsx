import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import type { LetterDetail } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { formatCountdown } from '@/features/letters/letterLabels';
import { formatDate } from '@/i18n/format';

function describeStatus(letter: LetterDetail, now: Date): string | null {
  const { deliveredAt, openedAt, sentAt } = letter;
  if (deliveredAt === null) {
    const sendAt = letter.sendAt ?? sentAt;
    return `${t('letter.arrivesOn', { date: formatDate(sendAt, 'dateAndTime') })} · ${formatCountdown(sendAt, now)}`;
  }
  if (letter.isReceived) {
    return isSameDay(sentAt, deliveredAt) ? null : t('letter.writtenOn', { date: formatDate(sentAt, 'date') });
  }
  if (openedAt) return t('letter.openedOn', { date: formatDate(openedAt, 'dateAndTime') });
  return letter.recipientUser ? t('letter.notOpened') : null;
}

/** The last line on the paper: when the letter will arrive, when it was written, or whether it has been opened. */
export function LetterStatus({ letter, now }: { letter: LetterDetail; now: Date }) {
  const status = describeStatus(letter, now);
  if (status === null) return null;
  return (
    <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.status}>
      {status}
    </Text>
  );
}

const styles = StyleSheet.create({ status: { marginTop: 'auto' } });
