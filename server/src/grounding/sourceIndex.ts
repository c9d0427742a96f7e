import { findEmails, findProfileUrls, findUrls } from './contacts.js';
import { findDates, hasOpenEndDate } from './dates.js';
import { findLevels } from './levels.js';
import { indexQuantities, type QuantityIndex } from './quantities.js';
import { getEnglishRoot } from './stems.js';
import { foldText } from './text.js';
import { indexWords, type WordIndex } from './wordIndex.js';

/** What a set of texts states, in the forms that the grounding rules look up. */
export interface SourceIndex extends WordIndex {
  foldedText: string;
  englishRoots: ReadonlySet<string>;
  /** `yyyy` and `yyyy-mm`. A month also states its year. */
  dates: ReadonlySet<string>;
  quantities: QuantityIndex;
  emails: ReadonlySet<string>;
  urls: ReadonlySet<string>;
  levels: ReadonlySet<string>;
  hasOpenEndDate: boolean;
}

/** Relative dates in `texts` count from `now`. */
export function createSourceIndex(texts: string[], now: Date): SourceIndex {
  const text = texts.join('\n');
  const { positionsByWord } = indexWords(texts);
  return {
    foldedText: foldText(text),
    positionsByWord,
    englishRoots: new Set(Array.from(positionsByWord.keys(), getEnglishRoot)),
    dates: new Set(findDates(text, now).flatMap(date => [date, date.slice(0, 4)])),
    quantities: indexQuantities(texts),
    emails: new Set(findEmails(text)),
    urls: new Set([...findUrls(text), ...findProfileUrls(text)]),
    levels: new Set(findLevels(text)),
    hasOpenEndDate: hasOpenEndDate(text),
  };
}
