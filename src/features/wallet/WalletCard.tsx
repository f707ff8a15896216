import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { WALLET_COLORS } from '@/theme/moneyColors';

import { useWallet } from './queries';
import { useFormatMoney } from './useFormatMoney';

/** The balance and Withdraw. With `opensWallet`, the balance is a button that opens the Wallet screen. */
export function WalletCard({ opensWallet }: { opensWallet?: boolean }) {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const balanceCents = useWallet().data?.balanceCents;
  const balance = (
    <>
      <Text variant="overline" style={styles.label}>
        {opensWallet ? t('money.wallet.title') : t('money.wallet.balance')}
      </Text>
      <Text variant="display" style={styles.text}>
        {balanceCents === undefined ? '–' : formatMoney(balanceCents)}
      </Text>
    </>
  );

  return (
    <LinearGradient colors={WALLET_COLORS.gradient} start={[0, 0]} end={[1, 1]} style={styles.card}>
      {opensWallet ? (
        <Touchable style={styles.balance} onPress={() => router.push('/wallet')}>
          {balance}
        </Touchable>
      ) : (
        <View style={styles.balance}>{balance}</View>
      )}
      {Boolean(balanceCents) && (
        <Touchable style={styles.button} onPress={() => router.push('/wallet/withdraw')}>
          <Text variant="button" style={styles.text}>
            {t('money.withdraw.title')}
          </Text>
        </Touchable>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.panel,
  },
  balance: { flexGrow: 1, gap: 2 },
  label: { color: WALLET_COLORS.mutedText },
  text: { color: WALLET_COLORS.text },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: WALLET_COLORS.button,
  },
});
