import type { OrderDetail } from '@/api/generated/types.gen';

export type OrderStatus =
  | 'pending'
  | 'paid'
  | 'awaitingLetter'
  | 'preparing'
  | 'shipped'
  | 'delivered'
  | 'declined'
  | 'timedOut'
  | 'cancelled'
  | 'refunding'
  | 'refunded';

export interface TimelineStep {
  name: Exclude<OrderStatus, 'pending' | 'awaitingLetter'> | 'placed';
  /** Null for a step that is still ahead. */
  time: string | null;
}

const OPEN_STATES: OrderDetail['state'][] = ['pending', 'paid', 'shipped'];

export function getOrderStatus(order: OrderDetail): OrderStatus {
  switch (order.state) {
    case 'failed':
      return order.failureReason ?? 'declined';
    case 'refunded':
      return order.refundDestination ? 'refunded' : 'refunding';
    case 'paid':
      if (order.kind === 'envelope') return 'paid';
      return order.fulfillmentStartedAt ? 'preparing' : 'awaitingLetter';
    default:
      return order.state;
  }
}

/** Returns the steps that have happened, followed by those still ahead if the order can advance. */
export function getTimelineSteps(order: OrderDetail): TimelineStep[] {
  const shippingSteps: TimelineStep[] = [
    { name: 'preparing', time: order.fulfillmentStartedAt },
    { name: 'shipped', time: order.shippedAt },
    { name: 'delivered', time: order.deliveredAt },
  ];
  const steps: TimelineStep[] = [{ name: 'placed', time: order.createdAt }];
  if (order.failedAt) steps.push({ name: order.failureReason ?? 'declined', time: order.failedAt });
  steps.push({ name: 'paid', time: order.paidAt });
  if (order.kind !== 'envelope') steps.push(...shippingSteps);
  else if (order.deliveredAt) steps.push({ name: 'delivered', time: order.deliveredAt });
  if (order.refundedAt)
    steps.push({ name: order.refundDestination ? 'refunded' : 'refunding', time: order.refundedAt });
  return OPEN_STATES.includes(order.state) ? steps : steps.filter(({ time }) => time);
}
