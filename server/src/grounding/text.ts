/**
 * Returns a form of `text` for comparison only: lower case, without diacritics, with one kind of
 * apostrophe and dash. Dotted and dotless i become `i`, which no locale's `toLowerCase` achieves.
 */
export function foldText(text: string): string {
  return text
    .replace(/[’‘`´ʼ]/g, "'")
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[‐-―−]/g, '-');
}

/** Builds a pattern for folded text that matches any of `alternatives` as a whole word. */
export function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
