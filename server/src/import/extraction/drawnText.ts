export const SOFT_HYPHEN = '\u00ad';

const GAP = /[\s\u00ad]/;

/**
 * pdf.js's text runs omit soft hyphens, even drawn ones, and report tracking as spaces. The returned
 * function takes each run's text, in drawing order, and gives what the page really draws after
 * each of its characters: spaces, a soft hyphen or nothing.
 */
export function createGapReader(glyphText: string): (runText: string) => string[] {
  const characters: string[] = [];
  const gaps: string[] = [];
  for (const character of glyphText.split('')) {
    if (!GAP.test(character)) {
      characters.push(character);
      gaps.push('');
    } else if (gaps.length > 0) {
      gaps.push(gaps.pop() + character);
    }
  }
  const compactText = characters.join('');
  let cursor = 0;

  return runText => {
    const compactRunText = runText.replace(/\s/g, '');
    const startIndex = compactText.indexOf(compactRunText, cursor);
    if (startIndex === -1) {
      return [];
    }
    cursor = startIndex + compactRunText.length;
    return gaps.slice(startIndex, cursor);
  };
}

/** Some fonts map their ordinary hyphen to U+00AD, so without it "full-stack" reads "fullstack". */
export function restoreSoftHyphens(runText: string, gaps: string[]): string {
  let index = 0;
  return runText.replace(/\S/g, character =>
    gaps[index++]?.includes(SOFT_HYPHEN) ? character + SOFT_HYPHEN : character,
  );
}

/** Word gaps are the spaces wider than the run's usual gap, which may be a typed space too. */
export function removeLetterSpacing(runText: string, gaps: string[]): string {
  const characters = runText.replace(/\s/g, '').split('');
  const usualGapLength = gaps.filter(Boolean).length > characters.length / 2 ? 1 : 0;
  return characters
    .map((character, index) =>
      (gaps[index]?.length ?? 0) > usualGapLength ? `${character} ` : character,
    )
    .join('');
}
