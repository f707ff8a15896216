import { t } from 'i18next';
import { z } from 'zod';

import { parseAmount } from './amount';

/** Returns the schema that turns typed text into cents. `tooLargeMessage` says why `maxCents` is the limit. */
export function createAmountSchema(maxCents: number, tooLargeMessage: string) {
  return z.string().transform((text, context) => {
    const { cents, error } = parseAmount(text, maxCents);
    if (!error) return cents;
    context.addIssue({ code: 'custom', message: error === 'tooLarge' ? tooLargeMessage : t(`money.amount.${error}`) });
    return z.NEVER;
  });
}
