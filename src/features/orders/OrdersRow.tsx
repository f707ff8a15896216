import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { usePageItems } from '@/components/PaginatedList';

import { useOrders } from './queries';

export function OrdersRow() {
  const { t } = useTranslation();
  const shippedOrder = usePageItems(useOrders().data).find(({ state }) => state === 'shipped');
  const shippedHint = shippedOrder?.gift ? t('goods.orders.giftOnItsWay') : t('goods.orders.printOnItsWay');
  return (
    <ListRow
      icon="cube-outline"
      title={t('goods.orders.title')}
      subtitle={shippedOrder ? shippedHint : t('goods.orders.subtitle')}
      onPress={() => router.push('/orders')}
    />
  );
}
