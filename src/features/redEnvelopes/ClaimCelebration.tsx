import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Modal, ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { playHaptic } from '@/services/haptics';
import { spacing } from '@/theme';
import { RED_ENVELOPE_COLORS as COLORS } from '@/theme/moneyColors';

import { GoldButton } from './GoldButton';
import { OpeningRedEnvelope } from './OpeningRedEnvelope';

interface ClaimCelebrationProps {
  amount: string;
  greeting: string;
  onClose(): void;
}

export function ClaimCelebration({ amount, greeting, onClose }: ClaimCelebrationProps) {
  const { t } = useTranslation();
  const message = t('money.envelope.addedToWallet', { amount });

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Modal animationType="fade" transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <OpeningRedEnvelope amount={amount} greeting={greeting} />
        <Text variant="label" align="center" style={styles.message}>
          {message}
        </Text>
        <GoldButton label={t('common.done')} style={styles.button} onPress={onClose} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  message: { color: COLORS.text },
  button: { minWidth: 200 },
});
