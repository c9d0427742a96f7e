import type { SourceIndex } from './sourceIndex.js';
import { getEnglishRoot, getNameStems, getStems } from './stems.js';
import type { Token } from './tokens.js';

/** A token with its lookup keys, which are computed once for all sources. */
export interface StemmedToken extends Token {
  stems: string[];
  englishRoot: string;
}

/** A stem this short may be another word: "Java" must not pass on "jav". */
const MIN_SHARED_STEM_LENGTH = 4;

export function stemToken({ text, key, offset }: Token): StemmedToken {
  const longStems = getStems(key).filter(stem => stem.length >= MIN_SHARED_STEM_LENGTH);
  const stems = [...getNameStems(key), ...longStems];
  return { text, key, offset, stems, englishRoot: getEnglishRoot(key) };
}

/** True when `source` has `token` in any inflection or, in English, a word of its family. */
export function hasRelatedWord(token: StemmedToken, source: SourceIndex): boolean {
  return (
    token.stems.some(stem => source.positionsByWord.has(stem)) ||
    source.englishRoots.has(token.englishRoot)
  );
}
