import { t } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '@/lib/text';

/** Returns the schema of trimmed text with at most `limit` characters, as the server counts them. */
export function createTextSchema(limit: number, { isRequired = true } = {}) {
  return z
    .string()
    .trim()
    .refine((text) => !isRequired || text.length > 0, { error: () => t('common.required') })
    .refine((text) => countCharacters(text) <= limit, { error: () => t('errors.text_too_long', { limit }) });
}
