export function createAddress(overrides = {}) {
  return {
    name: 'Mei Lin',
    line1: '12 Plum Tree Lane',
    line2: '',
    city: 'Bristol',
    region: '',
    postcode: 'BS1 4ST',
    country: 'GB',
    phone: '',
    ...overrides,
  };
}

export function createPendingOrder(overrides = {}) {
  return {
    id: 'order-1',
    kind: 'physical',
    state: 'pending',
    amountCents: 1200,
    letterId: 'letter-1',
    gift: null,
    address: createAddress(),
    carrier: null,
    trackingNumber: null,
    failureReason: null,
    refundReason: null,
    refundDestination: null,
    createdAt: '2027-01-10T09:00:00Z',
    expiresAt: '2027-01-10T09:10:00Z',
    paidAt: null,
    fulfillmentStartedAt: null,
    shippedAt: null,
    deliveredAt: null,
    failedAt: null,
    refundedAt: null,
    ...overrides,
  };
}
