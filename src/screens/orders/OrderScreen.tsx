import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderDetail } from '@/api/generated/types.gen';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useCopyText } from '@/components/feedback/useCopyText';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { AddressCard } from '@/features/goods/AddressCard';
import { getOrderTitle } from '@/features/payments/paymentStatus';
import { useOrder } from '@/features/payments/queries';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { spacing } from '@/theme';

import { OrderAction } from './OrderAction';
import { OrderPicture } from './OrderPicture';
import { OrderStatusLabel } from './OrderStatusLabel';
import { OrderTimeline } from './OrderTimeline';

export function OrderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const refreshControl = useRefreshControl(query.refetch);
  const order = query.data;

  return (
    <Screen>
      <TopBar title={t('goods.orders.order')} />
      {order ? (
        <>
          <ScrollBody refreshControl={refreshControl}>
            <OrderHeader order={order} />
            {order.trackingNumber && <TrackingRow carrier={order.carrier} trackingNumber={order.trackingNumber} />}
            <SectionHeading title={t('goods.orders.progress')} />
            <OrderTimeline order={order} />
            {order.address && (
              <View style={styles.address}>
                <SectionHeading title={t('goods.address.heading')} />
                <AddressCard address={order.address} />
              </View>
            )}
          </ScrollBody>
          <OrderAction order={order} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function OrderHeader({ order }: { order: OrderDetail }) {
  const { i18n } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <View style={styles.header}>
      <OrderPicture order={order} size={88} />
      <View style={styles.labels}>
        <OrderStatusLabel order={order} />
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {getOrderTitle(order, i18n.language)}
        </Text>
        <Text color="onSurfaceVariant">{formatMoney(order.amountCents)}</Text>
      </View>
    </View>
  );
}

function TrackingRow({ carrier, trackingNumber }: { carrier: string | null; trackingNumber: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <ListRow
      icon="barcode-outline"
      title={trackingNumber}
      subtitle={[t('goods.orders.trackingNumber'), carrier].filter(Boolean).join(' · ')}
      trailing={
        <IconButton
          icon="copy-outline"
          label={t('goods.orders.copyNumber')}
          color="primary"
          size={20}
          onPress={() => copyText(trackingNumber)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  labels: { flex: 1, gap: 2 },
  address: { gap: spacing.xs },
});
