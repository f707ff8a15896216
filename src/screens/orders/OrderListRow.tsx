import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderDetail } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getOrderTitle } from '@/features/payments/paymentStatus';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { formatListDate } from '@/i18n/format';
import { createThemedStyles, spacing } from '@/theme';

import { OrderPicture } from './OrderPicture';
import { OrderStatusLabel } from './OrderStatusLabel';

export function OrderListRow({ order, now }: { order: OrderDetail; now: Date }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  return (
    <Touchable onPress={() => router.push(`/orders/${order.id}`)} style={styles.row}>
      <OrderPicture order={order} size={60} />
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={2}>
          {getOrderTitle(order, i18n.language)}
        </Text>
        {order.address && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {t('money.payment.postedTo', { name: order.address.name, city: order.address.city })}
          </Text>
        )}
        <OrderStatusLabel order={order} />
      </View>
      <View>
        <Text variant="heading" align="right" maxFontSizeMultiplier={1.3}>
          {formatMoney(order.amountCents)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="right" maxFontSizeMultiplier={1.3}>
          {formatListDate(order.createdAt, now)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  labels: { flex: 1, gap: 1 },
}));
