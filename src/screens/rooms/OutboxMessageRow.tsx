import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { MessageBubble } from './MessageBubble';

interface OutboxMessageRowProps {
  text: string;
  isSending: boolean;
  onRetry(): void;
  onDiscard(): void;
}

export function OutboxMessageRow({ text, isSending, onRetry, onDiscard }: OutboxMessageRowProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.bubble}>
        <MessageBubble text={text} isOwn />
      </View>
      {isSending ? (
        <Text variant="caption" color="onSurfaceVariant">
          {t('rooms.sending')}
        </Text>
      ) : (
        <View style={styles.failure}>
          <Text role="alert" variant="control" color="error">
            {t('rooms.notSent')}
          </Text>
          <Button isCompact variant="text" label={t('common.discard')} onPress={onDiscard} />
          <Button isCompact variant="tonal" label={t('common.retry')} onPress={onRetry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', gap: spacing.xs, marginTop: spacing.xs },
  bubble: { maxWidth: '80%', opacity: 0.8 },
  failure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
});
