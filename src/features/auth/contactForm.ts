import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

import { ContactKind } from '@/api/generated/types.gen';

const DEFAULT_REGION = 'US';

export const contactSchema = z.object({
  kind: z.enum(ContactKind),
  value: z
    .string()
    .trim()
    .min(1, { error: () => t('common.required') }),
  region: z.custom<CountryCode>(),
});

export type ContactValues = z.infer<typeof contactSchema>;

export function getDeviceRegion(): CountryCode {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : DEFAULT_REGION;
}

/** Returns the digits of a typed, pasted or autofilled code. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
