import { isKnownWord } from './dictionary.js';
import { isGlossaryWord } from './glossary.js';
import { memoize } from './memoize.js';
import { hasWord } from './names.js';
import { getNameStems } from './stems.js';
import { tokenizeText, type Token } from './tokens.js';
import { isSkillWord } from './vocabulary.js';
import type { WordIndex } from './wordIndex.js';

/** Shorter words are one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 5;
/** In a shorter word one replaced letter often names another tool: MySQL and MSSQL. */
const MIN_SUBSTITUTION_LENGTH = 8;

function isCorrectSpelling(key: string): boolean {
  return isKnownWord(key) || isGlossaryWord(key) || isSkillWord(key);
}

/** True when `typed` is `word` with one inner letter dropped, transposed, added or replaced. */
function hasOneTypo(typed: string, word: string): boolean {
  let index = 0;
  while (index < word.length - 1 && typed[index] === word[index]) {
    index++;
  }
  const [typedRest, rest] = [typed.slice(index), word.slice(index)];
  const isInnerLetter = rest.length > 1;
  const isDoubleLetter = rest === word.at(-2);
  const isAdded = typedRest.slice(1) === rest;
  const isDropped = typedRest === rest.slice(1);
  const isTransposed = typedRest === rest.charAt(1) + rest.charAt(0) + rest.slice(2);
  const isReplaced = word.length >= MIN_SUBSTITUTION_LENGTH && typedRest.slice(1) === rest.slice(1);
  return (
    isAdded ||
    (isInnerLetter ? isDropped || isTransposed || isReplaced : isDropped && isDoubleLetter)
  );
}

/** A typo keeps the first letter, so only the words with the same one are compared. */
const groupWordsByInitial = memoize(({ positionsByWord }: WordIndex) => {
  const wordsByInitial = new Map<string, string[]>();
  for (const word of positionsByWord.keys()) {
    const words = wordsByInitial.get(word.charAt(0)) ?? [];
    words.push(word);
    wordsByInitial.set(word.charAt(0), words);
  }
  return wordsByInitial;
});

/** Returns the word of `source` that is `token` with one typo. An unknown name is never corrected. */
export function findMisspelling({ key }: Token, source: WordIndex): string | undefined {
  const candidates = groupWordsByInitial(source).get(key.charAt(0));
  if (key.length < MIN_CORRECTED_LENGTH || !candidates || !isCorrectSpelling(key)) {
    return undefined;
  }
  const stems = getNameStems(key);
  return candidates.find(
    typed =>
      stems.some(stem => Math.abs(typed.length - stem.length) <= 1 && hasOneTypo(typed, stem)) &&
      !isCorrectSpelling(typed),
  );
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
