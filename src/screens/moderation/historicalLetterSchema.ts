import { t } from 'i18next';
import { z } from 'zod';

import { MAX_LETTER_CHARACTERS, MAX_TITLE_CHARACTERS } from '@/api/generated/limits';
import { Stamp } from '@/api/generated/types.gen';
import { createTextSchema } from '@/components/form/textSchema';

export function createHistoricalLetterSchema(currentYear: number) {
  return z.object({
    title: createTextSchema(MAX_TITLE_CHARACTERS),
    authorName: createTextSchema(MAX_TITLE_CHARACTERS),
    year: z
      .string()
      .transform((text) => Number(text.normalize('NFKC')))
      .refine((year) => Number.isInteger(year) && year >= 1 && year <= currentYear, {
        error: () => t('moderation.historical.invalidYear', { year: currentYear }),
      }),
    source: createTextSchema(MAX_TITLE_CHARACTERS),
    text: createTextSchema(MAX_LETTER_CHARACTERS),
    stamp: z.enum(Stamp),
  });
}
