import type { Language } from '../generated';

/** Each language is named in itself, whatever the interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', tr: 'Türkçe' };
