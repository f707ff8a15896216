import { MAX_ENVELOPE_CENTS } from '@/api/generated/limits';

import { formatAmountInput, formatMoney, parseAmount } from './amount';

describe('parseAmount', () => {
  it.each([
    ['0.29', 29],
    ['19.99', 1999],
    ['5,20', 520],
    ['５．２０', 520],
    ['5。2', 520],
    ['200.00', 20000],
    [' ￥8.88 ', 888],
    ['66元', 6600],
    ['.5', 50],
    ['5.', 500],
  ])('reads %p as %p cents', (text, expectedCents) => {
    expect(parseAmount(text, MAX_ENVELOPE_CENTS)).toEqual({ cents: expectedCents });
  });

  it.each([
    ['0', 'tooSmall'],
    ['200.01', 'tooLarge'],
    ['5.201', 'tooPrecise'],
    ['1,000', 'separator'],
    ['', 'empty'],
    ['.', 'notANumber'],
    ['-5', 'notANumber'],
    ['1e2', 'notANumber'],
    ['5 20', 'notANumber'],
  ])('refuses %p with error %p', (text, expectedError) => {
    expect(parseAmount(text, MAX_ENVELOPE_CENTS)).toEqual({ error: expectedError });
  });

  it('inverts formatAmountInput for every envelope amount', () => {
    const amounts = Array.from({ length: MAX_ENVELOPE_CENTS }, (_, index) => index + 1);

    const mismatches = amounts.filter((cents) => parseAmount(formatAmountInput(cents), cents).cents !== cents);

    expect(mismatches).toEqual([]);
  });
});

describe('formatMoney', () => {
  it('shows the currency symbol and two decimals', () => {
    expect(formatMoney(123450, 'CNY', 'en')).toBe('¥1,234.50');
  });

  it('removes the region that Hermes puts before the symbol', () => {
    jest.spyOn(Number.prototype, 'toLocaleString').mockReturnValueOnce('CN¥5.20');

    expect(formatMoney(520, 'CNY', 'en')).toBe('¥5.20');
  });

  it('shows a bare number while the currency is unknown', () => {
    expect(formatMoney(520, undefined, 'zh')).toBe('5.20');
  });
});
