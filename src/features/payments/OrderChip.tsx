import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '@/api/generated/types.gen';
import { Chip } from '@/components/Chip';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';

import { OrderItemSheet } from './OrderItemSheet';
import { getOrderTitle, getPaymentStatus, ORDER_ICONS } from './paymentStatus';
import { useLetterOrders } from './queries';

interface OrderChipProps {
  draftId: string;
  kind: OrderDetail['kind'];
  /** Called when the draft has no order of `kind`. Otherwise the chip opens that order's sheet. */
  onAdd(): void;
}

/** The Composer's chip for one kind of paid item. */
export function OrderChip({ draftId, kind, onAdd }: OrderChipProps) {
  const { t, i18n } = useTranslation();
  const formatMoney = useFormatMoney();
  const [openOrderId, setOpenOrderId] = useState<string>();
  const order = useLetterOrders(draftId).data?.find((candidate) => candidate.kind === kind);

  if (!order) return <Chip icon={ORDER_ICONS[kind]} label={t(`money.kinds.${kind}`)} onPress={onAdd} />;

  const isPaid = getPaymentStatus(order) === 'paid';
  const detail = isPaid ? formatMoney(order.amountCents) : t('money.item.paymentNeeded');
  return (
    <>
      <Chip
        icon={isPaid ? ORDER_ICONS[kind] : 'alert-circle-outline'}
        label={`${getOrderTitle(order, i18n.language)} · ${detail}`}
        isSelected
        onPress={() => setOpenOrderId(order.id)}
      />
      {openOrderId === order.id && <OrderItemSheet order={order} onClose={() => setOpenOrderId(undefined)} />}
    </>
  );
}
