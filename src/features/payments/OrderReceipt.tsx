import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderDetail } from '@/api/generated/types.gen';
import { AirmailStripe } from '@/components/artwork/AirmailStripe';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import { getOrderTitle, ORDER_ICONS } from './paymentStatus';

/** What an order is for, and its total. */
export function OrderReceipt({ order }: { order: OrderDetail }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const { address } = order;
  return (
    <View style={styles.receipt}>
      <AirmailStripe />
      <View style={styles.row}>
        <Icon name={ORDER_ICONS[order.kind]} color="primary" />
        <View style={styles.labels}>
          <Text variant="label">{getOrderTitle(order, i18n.language)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {address
              ? t('money.payment.postedTo', { name: address.name, city: address.city })
              : t('money.payment.noFee')}
          </Text>
        </View>
      </View>
      <View style={[styles.row, styles.totalRow]}>
        <Text color="onSurfaceVariant" style={styles.labels}>
          {t('money.payment.total')}
        </Text>
        <Text variant="display">{formatMoney(order.amountCents)}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  receipt: { borderRadius: radii.paper, backgroundColor: colors.surface, boxShadow: shadows.paper },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  totalRow: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  labels: { flex: 1 },
}));
