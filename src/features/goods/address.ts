import { t } from 'i18next';
import { z } from 'zod';

import {
  MAX_ADDRESS_CODE_CHARACTERS,
  MAX_ADDRESS_LINE_CHARACTERS,
  MAX_TITLE_CHARACTERS,
  MIN_ADDRESS_PHONE_DIGITS,
} from '@/api/generated/limits';
import type { PostalAddress } from '@/api/generated/types.gen';
import { getCountryName } from '@/components/form/countries';
import { createTextSchema } from '@/components/form/textSchema';

// Address books add direction marks and typographic dashes to a number that is copied from them.
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const PHONE_PATTERN = /^[0-9+()./\- ]+$/;
const CHINESE_CHARACTER_PATTERN = /[\u4e00-\u9fff]/;

const optionalLineSchema = createTextSchema(MAX_ADDRESS_LINE_CHARACTERS, { isRequired: false });
const optionalCodeSchema = z
  .string()
  .overwrite((text) => text.replace(INVISIBLE_PATTERN, '').normalize('NFKC').replace(DASH_PATTERN, '-').toUpperCase())
  .pipe(createTextSchema(MAX_ADDRESS_CODE_CHARACTERS, { isRequired: false }));

function isValidPhone(phone: string): boolean {
  return phone === '' || (PHONE_PATTERN.test(phone) && phone.replace(/\D/g, '').length >= MIN_ADDRESS_PHONE_DIGITS);
}

export const addressSchema = z.object({
  name: createTextSchema(MAX_TITLE_CHARACTERS),
  line1: createTextSchema(MAX_ADDRESS_LINE_CHARACTERS),
  line2: optionalLineSchema,
  city: createTextSchema(MAX_ADDRESS_LINE_CHARACTERS),
  region: optionalLineSchema,
  postcode: optionalCodeSchema,
  country: z.string(),
  phone: optionalCodeSchema.refine(isValidPhone, { error: () => t('goods.address.invalidPhone') }),
}) satisfies z.ZodType<PostalAddress>;

/** Returns the lines below the name. An address written in Chinese runs from the country down to the door. */
export function formatAddressLines({ line1, line2, city, region, postcode, country }: PostalAddress): string[] {
  const joinParts = (...parts: string[]) => parts.filter(Boolean).join(' ');
  const lines = CHINESE_CHARACTER_PATTERN.test(line1)
    ? [joinParts(getCountryName(country), region, city), line1, line2, postcode]
    : [line1, line2, joinParts(city, region, postcode), getCountryName(country)];
  return lines.filter(Boolean);
}
