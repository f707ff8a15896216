import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '@/api/errors';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useNow } from '@/services/clock';
import { radii, spacing } from '@/theme';
import { RED_ENVELOPE_COLORS as COLORS } from '@/theme/moneyColors';

import { describeEnvelope, getGreeting, isClaimable } from './envelopeStatus';
import { GoldButton } from './GoldButton';
import { useRedEnvelope } from './queries';
import { RedEnvelopeSeal } from './RedEnvelopeArtwork';
import { useClaim } from './useClaim';

/** An envelope for its sender or for a user who may claim it. Its text opens the claim list. */
export function RedEnvelopeCard({ envelopeId }: { envelopeId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const formatMoney = useFormatMoney();
  const { data: envelope, isLoading, error } = useRedEnvelope(envelopeId);
  const { buttonProps, celebration } = useClaim(envelopeId);
  const isSettled = envelope !== undefined && ['exhausted', 'expired', 'refunded'].includes(envelope.state);
  const fallbackStatus = isLoading ? t('common.loading') : t('common.loadFailed');
  // A later holder of an intimate account receives its letters, but not their envelopes.
  if (getErrorCode(error) === 'not_found') return null;

  return (
    <LinearGradient
      colors={isSettled ? COLORS.settledGradient : COLORS.gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Touchable style={styles.labels} onPress={() => router.push(`/red-envelopes/${envelopeId}`)}>
        <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.text}>
          {envelope ? getGreeting(envelope) : t('money.kinds.envelope')}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.6} style={styles.text}>
          {envelope ? describeEnvelope(envelope, now, formatMoney) : fallbackStatus}
        </Text>
      </Touchable>
      {envelope && isClaimable(envelope) ? (
        <GoldButton
          label={t('money.envelope.claim')}
          accessibilityLabel={t('money.envelope.claimLabel')}
          {...buttonProps}
        />
      ) : envelope?.isOwn && envelope.totalCents ? (
        <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.text}>
          {formatMoney(envelope.totalCents)}
        </Text>
      ) : (
        <RedEnvelopeSeal size={40} />
      )}
      {celebration}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
  },
  labels: { flex: 1, gap: 2, paddingVertical: 14 },
  text: { color: COLORS.text },
});
