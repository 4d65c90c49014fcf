// Hermes has no Intl.PluralRules, which i18next uses to select plural forms.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';

import {en} from './en';
import {hi} from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that it is readable under any setting. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en, hi},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "A & B".
  interpolation: {escapeValue: false},
});

export function getLanguage(): Language {
  return i18n.language === 'hi' ? 'hi' : 'en';
}

/** Returns the current language and re-renders the caller when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}
