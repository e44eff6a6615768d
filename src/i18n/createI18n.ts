import {createInstance, type i18n} from 'i18next';
import type {Language} from '@/types/settings';
import {ENGLISH_STRINGS} from './en/strings';
import {JAPANESE_STRINGS} from './ja/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ENGLISH_STRINGS};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: ENGLISH_STRINGS}, ja: {translation: JAPANESE_STRINGS}},
    initAsync: false,
    // Strings go to native text views, which interpret no markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
