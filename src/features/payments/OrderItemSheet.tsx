import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { openPrintPreview } from '@/features/goods/routes';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useIsOnline } from '@/hooks/useIsOnline';

import { OrderReceipt } from './OrderReceipt';
import { PayAgainButton } from './PayAgainButton';
import { getPaymentStatus, isPaymentNeeded } from './paymentStatus';
import { useRemoveOrder } from './queries';
import { getPaymentPath } from './usePlaceOrder';

/** An item of a draft: its payment status, and the ways to pay for it or remove it. */
export function OrderItemSheet({ order, onClose }: { order: OrderDetail; onClose(): void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const amount = useFormatMoney()(order.amountCents);
  const removeOrder = useRemoveOrder();
  const status = getPaymentStatus(order);
  const isPaid = status === 'paid';

  const confirmRefund = () =>
    confirm({
      title: t('money.item.removeTitle'),
      message: t(order.kind === 'envelope' ? 'money.item.refundToWallet' : 'money.item.refundToCard', { amount }),
      confirmLabel: t('money.item.removeAndRefund'),
      isDestructive: true,
    });

  const removeItem = async () => {
    if (isPaid && !(await confirmRefund())) return;
    const onSuccess = () => {
      showToast(isPaid ? t('money.item.removedAndRefunded', { amount }) : t('money.item.removed'));
      onClose();
    };
    removeOrder.mutate({ path: { order_id: order.id } }, { onSuccess });
  };

  const openPayment = () => {
    onClose();
    router.push(getPaymentPath(order.id));
  };

  const openPreview = () => {
    onClose();
    if (order.letterId) openPrintPreview(order.letterId);
  };

  return (
    <BottomSheet
      title={t(`money.kinds.${order.kind}`)}
      onClose={onClose}
      footer={
        <>
          {status === 'pending' && (
            <Button label={t('money.item.finishPayment')} isDisabled={!isOnline} onPress={openPayment} />
          )}
          {isPaymentNeeded(order) && <PayAgainButton order={order} onCreated={onClose} />}
          {order.kind === 'physical' && isPaid && (
            <Button label={t('goods.print.preview')} variant="tonal" onPress={openPreview} />
          )}
          <Button
            label={t('money.item.remove')}
            variant="destructiveText"
            isLoading={removeOrder.isPending}
            isDisabled={!isOnline}
            onPress={removeItem}
          />
        </>
      }
    >
      <OrderReceipt order={order} />
      <Banner
        icon={isPaid ? 'checkmark-circle-outline' : 'alert-circle-outline'}
        tone={isPaid ? 'info' : 'warning'}
        message={isPaid ? t('money.item.paid') : t('money.item.unpaid', { reason: t(`money.status.${status}.title`) })}
      />
    </BottomSheet>
  );
}
