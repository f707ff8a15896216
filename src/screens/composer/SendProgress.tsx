import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Text } from '@/components/Text';
import { formatDate } from '@/i18n/format';
import { spacing } from '@/theme';

import { SealingEnvelope } from './SealingEnvelope';
import { SentActions } from './SentActions';
import { UploadProgress } from './UploadProgress';
import type { SendAttempt } from './useSendDraft';

function describeResult({ content: { recipient }, result }: SendAttempt): string {
  if (result?.state === 'scheduled') {
    return translate('composer.sending.scheduled', { time: formatDate(result.sendAt, 'dateAndTime') });
  }
  if (recipient?.kind === 'address') return translate('goods.print.sent');
  if (recipient?.kind === 'open') return translate('gallery.openLetterSent');
  if (recipient?.kind === 'friend') return translate('composer.sending.sentTo', { name: recipient.name });
  return translate(recipient?.kind === 'self' ? 'composer.sending.sentToSelf' : 'composer.sending.sent');
}

export function SendProgress({ attempt, onCancel }: { attempt: SendAttempt; onCancel(): void }) {
  const { t } = useTranslation();
  const { draftId, content, result } = attempt;
  const sentTitle = t(result?.state === 'scheduled' ? 'composer.sending.scheduledTitle' : 'composer.sending.sentTitle');

  return (
    <ScrollBody>
      <View style={styles.stage}>
        <SealingEnvelope stamp={content.stamp} isSealed={result !== undefined} />
        <View aria-live="polite" style={styles.labels}>
          <Text role="heading" variant="title" align="center">
            {result ? sentTitle : t('composer.sending.sealing')}
          </Text>
          {result ? (
            <Text color="onSurfaceVariant" align="center">
              {describeResult(attempt)}
            </Text>
          ) : (
            <UploadProgress draftId={draftId} onCancel={onCancel} />
          )}
        </View>
      </View>
      <View style={styles.actions}>{result && <SentActions attempt={attempt} />}</View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.xxl },
  labels: { alignSelf: 'stretch', minHeight: 130, gap: spacing.sm },
  actions: { minHeight: 50, gap: spacing.sm },
});
