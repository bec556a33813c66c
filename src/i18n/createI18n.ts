import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { ko } from './ko';

type Language = 'ko' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ko;
  }
}

/** Korean is the default; only an English device gets English without asking for it. */
export function resolveLanguage(
  preference: Language | 'system',
  deviceLanguageCode: string | null,
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCode === 'en' ? 'en' : 'ko';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { ko, en },
    ns: Object.keys(ko),
    defaultNS: 'common',
    fallbackLng: 'ko',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
