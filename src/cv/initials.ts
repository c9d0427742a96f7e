import type { Language } from '../generated';
import { toUpperCase } from './letterCase';

/** The first letters of the first and last words of `fullName`. */
export function getInitials(fullName: string, language: Language): string {
  const letters = fullName
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  const initials = letters.filter((_, index) => index === 0 || index === letters.length - 1);
  return toUpperCase(initials.join(''), language);
}
