import { getLocales } from 'expo-localization';

export type LocaleAdapter = {
  /** Returns the device's preferred ISO 639-1 language code. */
  getLanguageCode(): string | null;
};

export const nativeLocaleAdapter: LocaleAdapter = {
  getLanguageCode: () => getLocales()[0].languageCode,
};
