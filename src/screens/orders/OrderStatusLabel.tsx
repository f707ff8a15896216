import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { getOrderStatus, type OrderStatus } from '@/features/orders/timeline';
import type { ColorName } from '@/theme';

const STATUS_COLORS: Record<OrderStatus, ColorName> = {
  pending: 'tertiary',
  paid: 'success',
  awaitingLetter: 'primary',
  preparing: 'primary',
  shipped: 'primary',
  delivered: 'success',
  declined: 'error',
  timedOut: 'error',
  cancelled: 'onSurfaceVariant',
  refunding: 'onSurfaceVariant',
  refunded: 'onSurfaceVariant',
};

export function OrderStatusLabel({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const status = getOrderStatus(order);
  return (
    <Text variant="control" color={STATUS_COLORS[status]}>
      {t(`goods.orders.statuses.${status}`)}
    </Text>
  );
}
