import { isKnownWord } from './dictionary.js';
import { isGlossaryWord } from './glossary.js';
import { hasWord } from './names.js';
import { getNameStems } from './stems.js';
import { tokenizeText, type Token } from './tokens.js';
import { isSkillWord } from './vocabulary.js';
import type { WordIndex } from './wordIndex.js';

const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz');

/** Shorter words are one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 5;
/** In a shorter word one replaced letter often names another tool: MySQL and MSSQL. */
const MIN_SUBSTITUTION_LENGTH = 8;

function isCorrectSpelling(key: string): boolean {
  return isKnownWord(key) || isGlossaryWord(key) || isSkillWord(key);
}

/** Lists each deletion, transposition, insertion and substitution of an inner letter of `word`. */
function listMisspellings(word: string): string[] {
  const misspellings = [];
  for (let index = 1; index < word.length - 1; index++) {
    const [prefix, letter, suffix] = [
      word.slice(0, index),
      word.charAt(index),
      word.slice(index + 1),
    ];
    misspellings.push(
      prefix + suffix,
      prefix + suffix.charAt(0) + letter + suffix.slice(1),
      ...LETTERS.map(extraLetter => prefix + letter + extraLetter + suffix),
    );
    if (word.length >= MIN_SUBSTITUTION_LENGTH) {
      misspellings.push(...LETTERS.map(wrongLetter => prefix + wrongLetter + suffix));
    }
  }
  return misspellings;
}

/** Returns the word of `source` that is `token` with one typo. An unknown name is never corrected. */
export function findMisspelling(token: Token, source: WordIndex): string | undefined {
  if (token.key.length < MIN_CORRECTED_LENGTH || !isCorrectSpelling(token.key)) {
    return undefined;
  }
  return getNameStems(token.key)
    .flatMap(listMisspellings)
    .find(word => source.positionsByWord.has(word) && !isCorrectSpelling(word));
}

/** Undoes a model's spelling corrections in `value`, so that it can be looked up in `source`. */
export function restoreSourceSpelling(value: string, source: WordIndex): string {
  return tokenizeText(value)
    .filter(token => !hasWord(source, token))
    .reduce(
      (text, token) => text.replace(token.text, findMisspelling(token, source) ?? token.text),
      value,
    );
}
