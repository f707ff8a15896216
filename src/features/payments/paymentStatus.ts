import { t } from 'i18next';

import type { OrderDetail } from '@/api/generated/types.gen';
import type { IconName } from '@/components/Icon';
import { getGiftName } from '@/features/goods/giftText';

export type PaymentStatus = 'pending' | 'paid' | 'declined' | 'timedOut' | 'cancelled' | 'paidLate' | 'refunded';

export const ORDER_ICONS: Record<OrderDetail['kind'], IconName> = {
  envelope: 'wallet-outline',
  gift: 'gift-outline',
  physical: 'print-outline',
};

export function getPaymentStatus({ state, failureReason, refundReason }: OrderDetail): PaymentStatus {
  if (state === 'pending') return 'pending';
  if (state === 'failed') return failureReason ?? 'declined';
  if (state === 'refunded') return refundReason === 'latePayment' ? 'paidLate' : 'refunded';
  return 'paid';
}

export function isPaymentNeeded(order: OrderDetail): boolean {
  return order.letterId !== null && (order.state === 'failed' || order.state === 'refunded');
}

export function getOrderTitle({ kind, gift }: OrderDetail, language: string): string {
  if (gift) return getGiftName(gift, language);
  return t(`money.kinds.${kind}`);
}
