import { SUPPORTED_CHARACTERS } from '../../../assets/fonts/packs';

// Soft hyphens, joiners, direction marks, variation selectors and control codes other than spaces.
const INVISIBLE_CHARACTER = /[\p{Cf}\u{fe00}-\u{fe0f}]|(?!\s)\p{Cc}/gu;
const LINE_BREAK = /[\r\v\f\u2028\u2029]/g;
const HYPHEN_VARIANT = /[\u2010\u2011]/g;
// A flag is two regional indicators, and is reported as one character.
const NON_ASCII_CHARACTER = /[\u{1f1e6}-\u{1f1ff}]{2}|[^\s -~]/gu;
const PLAIN_ASCII_TEXT = /^[ -~]*$/;

function isSupported(text: string): boolean {
  return text.split('').every(character => SUPPORTED_CHARACTERS.includes(character));
}

function replaceUnsupported(character: string, unsupportedCharacters: Set<string>): string {
  if (SUPPORTED_CHARACTERS.includes(character)) {
    return character;
  }
  // Ligatures, full-width forms and the "bold" letters of social networks have plain equivalents.
  const equivalent = character.normalize('NFKC');
  if (isSupported(equivalent)) {
    return equivalent;
  }
  unsupportedCharacters.add(character);
  return '';
}

/**
 * Returns `text` with only characters that a bundled font draws, and adds the others to
 * `unsupportedCharacters`. Whitespace is kept, with every kind of line break as `\n`.
 */
export function cleanText(text: string, unsupportedCharacters: Set<string>): string {
  if (PLAIN_ASCII_TEXT.test(text)) {
    return text;
  }
  return (
    text
      .replace(INVISIBLE_CHARACTER, '')
      .replace(LINE_BREAK, '\n')
      .replace(HYPHEN_VARIANT, '-')
      .normalize('NFC')
      // Lower-casing İ outside Turkish leaves this pair, which NFC does not compose.
      .replace(/i\u0307/g, 'i')
      .replace(NON_ASCII_CHARACTER, character =>
        replaceUnsupported(character, unsupportedCharacters),
      )
  );
}
