import { removeLetterSpacing, restoreSoftHyphens } from './drawnText.js';
import type { TextRun } from './types.js';

export const BULLET = '•';

/** These fonts map their pictures to ordinary letters, so only the font's name identifies them. */
const ICON_FONT = /awesome|icons|marvosym|dingbats|w[ie][nb]g?dings|material.?symbols/i;
/** The private-use code points are Word's list markers in Symbol and Wingdings. */
const BULLET_GLYPH = /^[•●○◦▪■□‣⁃∙►▸▶➢➤❖◆✓✔\uf0b7\uf0a7\uf0d8\uf076\uf0fc]\s*/u;
const UNREADABLE_GLYPH = /[\p{Co}\p{Cc}\ufffd☎✆✉]/gu;
const LIGATURE = /[\ufb00-\ufb06]/g;
/** Word for Mac writes one hyphen as three characters. */
const HYPHEN_VARIANT = /(?:-\u00ad*)?[\u2010\u2011]/g;
const LETTER_SPACED_TEXT = /^(?:[\p{L}&]{1,3} ){2,}\p{L}{1,3}$/u;
const MAX_LETTER_SPACED_TOKEN_LENGTH = 1.5;

/** An acute before any other letter is a mistyped apostrophe. */
const SEPARATE_ACCENT = /([¨˘¸˙ˆ˜ˇ]|´(?=[aeıou])) ?(\p{L})/gu;
const COMBINING_ACCENTS: Record<string, string> = {
  '¨': '\u0308',
  '˘': '\u0306',
  '¸': '\u0327',
  '˙': '\u0307',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  ˇ: '\u030c',
};

/**
 * Returns the run's text without icons, ligatures and letter spacing; empty for an icon.
 * `gaps` comes from `createGapReader`.
 */
export function cleanRunText({ text, fontName }: TextRun, gaps: string[]): string {
  if (ICON_FONT.test(fontName)) {
    return BULLET_GLYPH.test(text) && !/awesome/i.test(fontName) ? BULLET : '';
  }
  return (isLetterSpaced(text) ? removeLetterSpacing(text, gaps) : restoreSoftHyphens(text, gaps))
    .replace(BULLET_GLYPH, `${BULLET} `)
    .replace(LIGATURE, ligature => ligature.normalize('NFKC'))
    .replace(HYPHEN_VARIANT, '-')
    .replace(UNREADABLE_GLYPH, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isLetterSpaced(text: string): boolean {
  const tokens = text.split(' ');
  const meanTokenLength = tokens.join('').length / tokens.length;
  return LETTER_SPACED_TEXT.test(text) && meanTokenLength <= MAX_LETTER_SPACED_TOKEN_LENGTH;
}

/** TeX's default font encoding draws "Boğaziçi" as "Bo˘gazi¸ci", and "Ş" as "S¸". */
export function composeAccents(text: string): string {
  return text
    .replace(/([CS])¸ ?/g, '¸$1')
    .replace(SEPARATE_ACCENT, (_match, accent: string, letter: string) => {
      const baseLetter = letter === 'ı' ? 'i' : letter;
      return baseLetter + COMBINING_ACCENTS[accent];
    })
    .normalize('NFC');
}
