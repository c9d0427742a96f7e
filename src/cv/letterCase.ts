import type { Language } from '../generated';

/** Maps the Turkish dotted i explicitly, because `toLocaleUpperCase` depends on the engine. */
export function toUpperCase(text: string, language: Language): string {
  return (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

/** A key for comparison only: ignores letter case, diacritics, the dot of i and extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/\s+/g, ' ')
    .trim();
}
