import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getRedEnvelopeOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { OrderDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/form/FieldMessage';

import { type OrderItem, type PlaceOrderOptions, usePlaceOrder } from './usePlaceOrder';

function createRepeatItem(order: OrderDetail, greeting: string): OrderItem | null {
  const { letterId, gift, address, amountCents } = order;
  if (!letterId) return null;
  if (!address) return { kind: 'envelope', letterId, amountCents, greeting };
  return gift ? { kind: 'gift', letterId, giftId: gift.id, address } : { kind: 'physical', letterId, address };
}

/** Orders the item of a failed order again, on the same letter. */
export function PayAgainButton({ order, ...options }: { order: OrderDetail } & PlaceOrderOptions) {
  const { t } = useTranslation();
  const { placeOrder, isPending, isDisabled, errorMessage } = usePlaceOrder(options);
  const envelope = useQuery({
    ...getRedEnvelopeOptions({ path: { envelope_id: order.id } }),
    enabled: order.kind === 'envelope',
  });
  const item = createRepeatItem(order, envelope.data?.greeting ?? '');
  if (!item) return null;

  return (
    <>
      <FieldMessage error={errorMessage} />
      <Button
        label={t('money.payment.tryAgain')}
        isLoading={isPending}
        isDisabled={isDisabled || envelope.isLoading}
        onPress={() => placeOrder(item)}
      />
    </>
  );
}
