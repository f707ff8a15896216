// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { zh } from './zh';

export type AppLanguage = 'en' | 'zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getSystemLanguage(): AppLanguage {
  return getLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
}

export function getCurrentLanguage(): AppLanguage {
  return i18next.language === 'zh' ? 'zh' : 'en';
}

export function initializeI18n(): void {
  void i18next.use(initReactI18next).init({
    resources: { en: { translation: en }, zh: { translation: zh } },
    lng: getSystemLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders values as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
}
