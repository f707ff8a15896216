import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import type { OrderDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/form/FieldMessage';
import { BottomBar } from '@/components/layout/BottomBar';
import { Text } from '@/components/Text';
import { useCheckout, useRemoveOrder } from '@/features/payments/queries';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatMinutesAndSeconds } from '@/lib/duration';
import { useNow } from '@/services/clock';

import { PaymentBody } from './PaymentBody';

export function PendingPayment({ order, onCancelled }: { order: OrderDetail; onCancelled(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const formatMoney = useFormatMoney();
  const checkout = useCheckout(order.id);
  const removeOrder = useRemoveOrder();
  const remainingSeconds = Math.max(0, differenceInSeconds(order.expiresAt, useNow(1000)));
  const isWaiting = checkout.isPending || checkout.isSuccess;
  const status = isWaiting ? 'waiting' : 'pending';

  return (
    <>
      <PaymentBody
        order={order}
        icon={isWaiting ? null : 'lock-closed-outline'}
        tone="neutral"
        title={t(`money.status.${status}.title`)}
        message={t(`money.status.${status}.message`)}
      />
      <BottomBar>
        <FieldMessage error={checkout.error ? describeError(checkout.error) : undefined} />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('money.payment.timeLeft', { time: formatMinutesAndSeconds(remainingSeconds) })}
        </Text>
        <Button
          label={
            isWaiting ? t('money.payment.reopen') : t('money.payment.pay', { amount: formatMoney(order.amountCents) })
          }
          variant={isWaiting ? 'tonal' : 'filled'}
          isDisabled={!isOnline || checkout.isPending}
          onPress={() => checkout.mutate()}
        />
        <Button
          label={t('money.payment.cancel')}
          variant="text"
          isCompact
          isLoading={removeOrder.isPending}
          isDisabled={!isOnline}
          onPress={() => removeOrder.mutate({ path: { order_id: order.id } }, { onSuccess: onCancelled })}
        />
      </BottomBar>
    </>
  );
}
