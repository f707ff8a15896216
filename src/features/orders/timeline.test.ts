import { createPendingOrder } from '@test/orderFactories';

import { getOrderStatus, getTimelineSteps } from './timeline';

const TIME = '2027-01-10T09:05:00Z';
const PAID = { state: 'paid', paidAt: TIME };
const TIMED_OUT = { state: 'failed', failureReason: 'timedOut', failedAt: TIME };
const REFUNDED = { state: 'refunded', paidAt: TIME, refundedAt: TIME, refundDestination: 'card' };

/** A step that is still ahead is in brackets. */
function describeSteps(overrides) {
  return getTimelineSteps(createPendingOrder(overrides))
    .map(({ name, time }) => (time ? name : `[${name}]`))
    .join(' ');
}

it.each([
  ['a paid print', PAID, 'placed paid [preparing] [shipped] [delivered]'],
  ['a pending red envelope', { kind: 'envelope' }, 'placed [paid]'],
  [
    'a sent red envelope',
    { ...PAID, kind: 'envelope', state: 'delivered', deliveredAt: TIME },
    'placed paid delivered',
  ],
  ['a timed-out order', TIMED_OUT, 'placed timedOut'],
  ['a late payment', { ...TIMED_OUT, ...REFUNDED }, 'placed timedOut paid refunded'],
  [
    'a lost parcel',
    { ...REFUNDED, fulfillmentStartedAt: TIME, shippedAt: TIME },
    'placed paid preparing shipped refunded',
  ],
])('lists the steps of %s', (_description, overrides, expectedSteps) => {
  expect(describeSteps(overrides)).toBe(expectedSteps);
});

it.each([
  ['awaitingLetter', PAID],
  ['preparing', { ...PAID, fulfillmentStartedAt: TIME }],
  ['paid', { ...PAID, kind: 'envelope' }],
  ['refunding', { ...REFUNDED, refundDestination: null }],
])('returns the status %s', (expectedStatus, overrides) => {
  expect(getOrderStatus(createPendingOrder(overrides))).toBe(expectedStatus);
});
