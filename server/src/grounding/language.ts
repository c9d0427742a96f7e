import type { Language } from '../http/commonSchemas.js';
import { createWordSet } from './text.js';
import { tokenizeText, type Token } from './tokens.js';

const ENGLISH_WORDS = createWordSet(`
  a add am an and are as at but can change for from had has have i in is it joined make me more my
  new no of please remove since that the this to was were what who with worked yes you
`);
const TURKISH_WORDS = createWordSet(`
  ama ben beri bir bu cok da daha de degil degistir ekle evet hayir icin ile ise kadar kaldir
  lutfen olarak olsun sil sonra var ve yap yaz yeni yok
`);
/** Verb and possessive endings, or a case suffix after an apostrophe. */
const TURKISH_ENDING_PATTERN = /(?:yor(?:um)?|[dt][ıiuü]m|[ıiuü]m[ıiuü]|['’][dt][ae]n?)$/iu;

function getTurkishScore({ key, text }: Token): number {
  if (ENGLISH_WORDS.has(key)) {
    return -1;
  }
  // A capitalized word with Turkish letters may be a name in an English sentence.
  const isTurkishSpelling = /^\p{Ll}/u.test(text) && /[çğıöşü]/.test(text);
  return Number(TURKISH_WORDS.has(key) || TURKISH_ENDING_PATTERN.test(text) || isTurkishSpelling);
}

/** Returns null when `text` gives no evidence, as a bare name or date does. */
export function detectLanguage(text: string): Language | null {
  const score = tokenizeText(text).reduce((sum, token) => sum + getTurkishScore(token), 0);
  if (score === 0) {
    return null;
  }
  return score > 0 ? 'tr' : 'en';
}
