import { getLocales } from 'expo-localization';

import { REGIONS } from '@/api/generated/regions';
import { getCurrentLanguage } from '@/i18n';

const DEFAULT_COUNTRY_CODE = 'US';

const findRegion = (countryCode: string | null) => REGIONS.find(({ code }) => code === countryCode);

export function getDeviceCountryCode(): string {
  return findRegion(getLocales()[0].regionCode)?.code ?? DEFAULT_COUNTRY_CODE;
}

export function getCountryName(countryCode: string): string {
  return findRegion(countryCode)?.names[getCurrentLanguage()] ?? countryCode;
}

export function formatCallingCode(countryCode: string): string {
  return `+${findRegion(countryCode)?.callingCode}`;
}

const foldText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f+]/g, '')
    .trim()
    .toLowerCase();

/** Returns the codes of the countries whose name in either language, ISO code or calling code matches `query`. */
export function searchCountries(query: string): string[] {
  const language = getCurrentLanguage();
  const foldedQuery = foldText(query);
  const collator = new Intl.Collator(language);
  return REGIONS.filter(({ code, callingCode, names }) =>
    [code, String(callingCode), names.en, names.zh].some((text) => foldText(text).includes(foldedQuery)),
  )
    .sort((first, second) => collator.compare(first.names[language], second.names[language]))
    .map(({ code }) => code);
}
