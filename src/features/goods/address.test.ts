import { createAddress } from '@test/orderFactories';

import { addressSchema, formatAddressLines } from './address';

it.each([
  ['postcode', ' bs1 4st ', 'BS1 4ST'],
  ['postcode', '３１０００７', '310007'],
  ['postcode', '', ''],
  ['phone', '\u202a+1 (202) 555\u20110143\u202c', '+1 (202) 555-0143'],
  ['phone', '', ''],
])('normalizes the %s %j', (fieldName, typedValue, expectedValue) => {
  expect(addressSchema.parse(createAddress({ [fieldName]: typedValue }))[fieldName]).toBe(expectedValue);
});

it.each([
  ['name', ' '],
  ['line1', ''],
  ['city', ''],
  ['phone', 'call me'],
  ['phone', '12'],
])('refuses the %s %j', (fieldName, typedValue) => {
  expect(addressSchema.safeParse(createAddress({ [fieldName]: typedValue })).error.issues[0].path).toEqual([fieldName]);
});

it('formats an address without its empty parts', () => {
  expect(formatAddressLines(createAddress())).toEqual(['12 Plum Tree Lane', 'Bristol BS1 4ST', 'United Kingdom']);
});

it('formats a Chinese address from the largest unit to the smallest', () => {
  const address = createAddress({ line1: '梅园路18号', city: '杭州', region: '浙江', postcode: '', country: 'CN' });

  expect(formatAddressLines(address)).toEqual(['China 浙江 杭州', '梅园路18号']);
});
