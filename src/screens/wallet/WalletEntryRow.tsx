import { isSameYear } from 'date-fns/isSameYear';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WalletEntry } from '@/api/generated/types.gen';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getDisplayName } from '@/features/profile/displayName';
import { UserAvatar } from '@/features/profile/UserAvatar';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { formatDate } from '@/i18n/format';
import { createThemedStyles, radii } from '@/theme';

const ENTRY_ICONS: Record<WalletEntry['kind'], IconName> = {
  envelopeClaim: 'heart-outline',
  envelopeExpiry: 'time-outline',
  walletRefund: 'arrow-undo-outline',
  withdrawal: 'arrow-up-outline',
  payoutReversal: 'arrow-undo-outline',
  forfeiture: 'remove-outline',
};

export function WalletEntryRow({ entry, now }: { entry: WalletEntry; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const { kind, counterparty, amountCents, withdrawalState } = entry;
  const date = formatDate(entry.createdAt, isSameYear(entry.createdAt, now) ? 'dayAndTime' : 'shortDate');
  const isCredit = amountCents > 0;
  const isEnvelope = kind === 'envelopeClaim' || kind === 'envelopeExpiry';

  return (
    <ListRow
      title={
        counterparty
          ? t('money.wallet.envelopeFrom', { name: getDisplayName(counterparty) })
          : t(`money.wallet.entries.${kind}`)
      }
      subtitle={withdrawalState ? `${t(`money.wallet.withdrawalStates.${withdrawalState}`)} · ${date}` : date}
      leading={
        counterparty ? (
          <UserAvatar user={counterparty} />
        ) : (
          <View style={styles.disc}>
            <Icon name={ENTRY_ICONS[kind]} size={20} color="primary" />
          </View>
        )
      }
      trailing={
        <Text variant="heading" color={isCredit ? 'success' : 'onSurface'} maxFontSizeMultiplier={1.3}>
          {`${isCredit ? '+' : '−'}${formatMoney(Math.abs(amountCents))}`}
        </Text>
      }
      onPress={isEnvelope ? () => router.push(`/red-envelopes/${entry.referenceId}`) : undefined}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
}));
