import { createInstance, type i18n } from 'i18next';
import type { Language } from '../generated';
import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { en: { translation: en }, tr: { translation: tr } },
    initAsync: false,
    // React Native renders text, not markup, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
