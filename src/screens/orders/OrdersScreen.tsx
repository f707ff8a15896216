import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Parcel } from '@/components/artwork/Parcel';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList } from '@/components/PaginatedList';
import { useOrders } from '@/features/orders/queries';
import { useNow } from '@/services/clock';

import { OrderListRow } from './OrderListRow';

export function OrdersScreen() {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Screen>
      <TopBar />
      <PaginatedList
        query={useOrders()}
        header={<PageTitle title={t('goods.orders.title')} subtitle={t('goods.orders.subtitle')} />}
        renderItem={(order) => <OrderListRow order={order} now={now} />}
        emptyState={
          <EmptyState
            picture={<Parcel width={190} />}
            title={t('goods.orders.emptyTitle')}
            message={t('goods.orders.emptyMessage')}
            action={{ label: t('goods.orders.write'), onPress: () => router.push('/compose') }}
          />
        }
      />
    </Screen>
  );
}
