import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_TIMEOUT_MINUTES } from '@/api/generated/limits';
import type { OrderDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { BottomBar } from '@/components/layout/BottomBar';
import { PayAgainButton } from '@/features/payments/PayAgainButton';
import { getPaymentStatus, isPaymentNeeded, type PaymentStatus } from '@/features/payments/paymentStatus';
import { playHaptic } from '@/services/haptics';

import { PaymentBody } from './PaymentBody';

const STATUS_ICONS: Record<PaymentStatus, IconName> = {
  pending: 'time-outline',
  paid: 'checkmark',
  declined: 'card-outline',
  timedOut: 'time-outline',
  cancelled: 'close',
  paidLate: 'arrow-undo-outline',
  refunded: 'arrow-undo-outline',
};

export function PaymentResult({ order, onDone }: { order: OrderDetail; onDone(): void }) {
  const { t } = useTranslation();
  const status = getPaymentStatus(order);
  const isPaid = status === 'paid';
  const canRetry = isPaymentNeeded(order);

  useEffect(() => playHaptic(isPaid ? 'success' : 'error'), [isPaid]);

  return (
    <>
      <PaymentBody
        order={order}
        icon={STATUS_ICONS[status]}
        tone={isPaid ? 'success' : 'failure'}
        title={t(`money.status.${status}.title`)}
        message={
          isPaid && !order.letterId
            ? t('money.payment.rewardSent')
            : t(`money.status.${status}.message`, { minutes: ORDER_TIMEOUT_MINUTES })
        }
      />
      <BottomBar>
        {canRetry && <PayAgainButton order={order} replacesScreen />}
        <Button
          label={order.letterId ? t('money.payment.backToLetter') : t('common.done')}
          variant={canRetry ? 'text' : 'filled'}
          onPress={onDone}
        />
      </BottomBar>
    </>
  );
}
