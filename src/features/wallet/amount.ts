const CENTS_PER_UNIT = 100;
const AMOUNT_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const CURRENCY_SYMBOL_PATTERN = /^[¥$€£]|[¥$€£元]$/g;
const SYMBOL_REGION_PATTERN = /[A-Z]{1,2}(?=[¥$£])/;

type AmountError = 'empty' | 'notANumber' | 'separator' | 'tooPrecise' | 'tooSmall' | 'tooLarge';

export type ParsedAmount = { cents: number; error?: undefined } | { cents?: undefined; error: AmountError };

/** Converts typed text to integer cents without floating-point arithmetic. The decimal mark is a point or a comma. */
export function parseAmount(typedText: string, maxCents: number): ParsedAmount {
  const text = typedText.normalize('NFKC').replace('。', '.').trim().replace(CURRENCY_SYMBOL_PATTERN, '').trim();
  if (!text) return { error: 'empty' };
  // `1,000` is one unit in some regions and a thousand in others.
  if (/\d,\d{3}/.test(text)) return { error: 'separator' };

  const [, units = '', fraction = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  if (!units && !fraction) return { error: 'notANumber' };
  if (fraction.length > 2) return { error: 'tooPrecise' };

  const cents = Number(units) * CENTS_PER_UNIT + Number(fraction.padEnd(2, '0'));
  if (cents === 0) return { error: 'tooSmall' };
  return cents > maxCents ? { error: 'tooLarge' } : { cents };
}

/** Returns `cents` as text that `parseAmount` accepts, such as `5.20`. */
export function formatAmountInput(cents: number): string {
  return (cents / CENTS_PER_UNIT).toFixed(2);
}

/** Returns `cents` with the symbol of `currency`, or as a bare number while `currency` is unknown. */
export function formatMoney(cents: number, currency: string | undefined, language: string): string {
  const currencyOptions: Intl.NumberFormatOptions = currency
    ? { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }
    : {};
  const text = (cents / CENTS_PER_UNIT).toLocaleString(language, {
    ...currencyOptions,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  // Hermes treats `narrowSymbol` as `symbol`, and gives `CN¥` for `¥`.
  return text.replace(SYMBOL_REGION_PATTERN, '');
}
