import { t } from 'i18next';
import { z } from 'zod';

import { MAX_ENVELOPE_CENTS, MAX_GREETING_CHARACTERS } from '@/api/generated/limits';
import { createTextSchema } from '@/components/form/textSchema';
import { createAmountSchema } from '@/features/wallet/amountSchema';

export function createEnvelopeSchema(formatMoney: (cents: number) => string) {
  const tooLargeMessage = t('money.envelope.tooLarge', { amount: formatMoney(MAX_ENVELOPE_CENTS) });
  return z
    .object({
      amount: createAmountSchema(MAX_ENVELOPE_CENTS, tooLargeMessage),
      greeting: createTextSchema(MAX_GREETING_CHARACTERS, { isRequired: false }),
      shareCount: z.number(),
    })
    .refine(({ amount, shareCount }) => amount >= shareCount, { path: ['amount'], error: t('errors.too_many_shares') })
    .transform(({ amount, ...terms }) => ({ amountCents: amount, ...terms }));
}

export type EnvelopeTerms = z.output<ReturnType<typeof createEnvelopeSchema>>;
