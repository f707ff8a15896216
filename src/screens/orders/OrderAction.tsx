import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '@/api/generated/types.gen';
import { Button, type ButtonProps } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { getPaymentStatus } from '@/features/payments/paymentStatus';
import { getPaymentPath } from '@/features/payments/usePlaceOrder';
import { useIsOnline } from '@/hooks/useIsOnline';

/** The way from an order to its payment, red envelope, letter or draft, if it has one. */
export function OrderAction({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, letterId } = order;

  const getAction = (): ButtonProps | undefined => {
    const status = getPaymentStatus(order);
    if (status === 'pending') {
      const onPress = () => router.push(getPaymentPath(id));
      return { label: t('money.item.finishPayment'), variant: 'filled', isDisabled: !isOnline, onPress };
    }
    if (status === 'paid' && order.kind === 'envelope') {
      return { label: t('goods.orders.openEnvelope'), onPress: () => router.push(`/red-envelopes/${id}`) };
    }
    if (letterId && order.fulfillmentStartedAt) {
      return { label: t('goods.orders.openLetter'), onPress: () => router.push(`/letters/${letterId}`) };
    }
    if (letterId && status !== 'paid') {
      const onPress = () => router.push({ pathname: '/compose', params: { draftId: letterId } });
      return { label: t('goods.orders.openDraft'), onPress };
    }
    return undefined;
  };

  const action = getAction();
  if (!action) return null;
  return (
    <BottomBar>
      <Button variant="tonal" {...action} />
    </BottomBar>
  );
}
