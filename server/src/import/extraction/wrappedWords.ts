import { SOFT_HYPHEN } from './drawnText.js';

const DIVIDED_WORD = /(?<!\p{L})(\p{L}+)([-\u00ad])\n(\p{L}+)/gu;
/** First halves of compounds, whose hyphen is spelling even where a hyphenator broke the line. */
const COMPOUND_PREFIX =
  /^(cross|self|full|part|high|low|long|short|large|small|real|open|well|non|end|front|back|data|user|e)$/i;

/**
 * Rejoins words that a line break divides. Another occurrence of the word decides whether its
 * hyphen stays; without one, the hyphen is spelling unless a hyphenator can have added it.
 */
export function joinWrappedWords(text: string, isHyphenated: boolean): string {
  const lowerCaseText = text.toLowerCase().replaceAll(SOFT_HYPHEN, '-');

  function isHyphenSpelling(head: string, hyphen: string, tail: string): boolean {
    if (lowerCaseText.includes(`${head}-${tail}`.toLowerCase())) {
      return true;
    }
    if (lowerCaseText.includes(`${head}${tail}`.toLowerCase())) {
      return false;
    }
    const canBeAdded = hyphen === SOFT_HYPHEN || isHyphenated;
    return !canBeAdded || /^\p{Lu}/u.test(tail) || COMPOUND_PREFIX.test(head);
  }

  return text
    .replace(DIVIDED_WORD, (_match, head: string, hyphen: string, tail: string) =>
      isHyphenSpelling(head, hyphen, tail) ? `${head}-${tail}` : head + tail,
    )
    .replaceAll(SOFT_HYPHEN, '-');
}
