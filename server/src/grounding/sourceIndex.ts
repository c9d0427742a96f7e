import type { ClaimRule } from './claims.js';
import { createPhoneCheck, findEmails, findProfileUrls, findUrls } from './contacts.js';
import { findDates, hasOpenEndDate } from './dates.js';
import { findLevels } from './levels.js';
import { memoize } from './memoize.js';
import { indexQuantities, type QuantityIndex } from './quantities.js';
import { getEnglishRoot } from './stems.js';
import { foldText } from './text.js';
import { indexWords, type WordIndex } from './wordIndex.js';

/**
 * What a set of texts states, in the forms that the grounding rules look up. A reply needs few of
 * them, so each is computed on first use.
 */
class SourceIndex implements WordIndex {
  readonly #texts: string[];
  readonly #now: Date;
  readonly #text: string;
  #foldedText?: string;
  #words?: WordIndex;
  #englishRoots?: Set<string>;
  #dates?: Set<string>;
  #quantities?: QuantityIndex;
  #emails?: Set<string>;
  #urls?: Set<string>;
  #levels?: Set<string>;
  #hasOpenEndDate?: boolean;
  #phoneCheck?: (phone: string) => boolean;

  readonly supportsClaim = memoize((rule: ClaimRule) => rule.evidence.test(this.foldedText));

  constructor(texts: string[], now: Date) {
    this.#texts = texts;
    this.#now = now;
    this.#text = texts.join('\n');
  }

  get foldedText(): string {
    return (this.#foldedText ??= foldText(this.#text));
  }

  get positionsByWord(): WordIndex['positionsByWord'] {
    return (this.#words ??= indexWords(this.#texts)).positionsByWord;
  }

  get englishRoots(): ReadonlySet<string> {
    return (this.#englishRoots ??= new Set(
      Array.from(this.positionsByWord.keys(), getEnglishRoot),
    ));
  }

  /** `yyyy` and `yyyy-mm`. A month also states its year. */
  get dates(): ReadonlySet<string> {
    return (this.#dates ??= new Set(
      findDates(this.#text, this.#now).flatMap(date => [date, date.slice(0, 4)]),
    ));
  }

  get quantities(): QuantityIndex {
    return (this.#quantities ??= indexQuantities(this.#texts));
  }

  get emails(): ReadonlySet<string> {
    return (this.#emails ??= new Set(findEmails(this.#text)));
  }

  get urls(): ReadonlySet<string> {
    return (this.#urls ??= new Set([...findUrls(this.#text), ...findProfileUrls(this.#text)]));
  }

  get levels(): ReadonlySet<string> {
    return (this.#levels ??= new Set(findLevels(this.#text)));
  }

  get hasOpenEndDate(): boolean {
    return (this.#hasOpenEndDate ??= hasOpenEndDate(this.#text));
  }

  hasPhone(phone: string): boolean {
    this.#phoneCheck ??= createPhoneCheck(this.foldedText);
    return this.#phoneCheck(phone);
  }
}

export type { SourceIndex };

/** Relative dates in `texts` count from `now`. */
export function createSourceIndex(texts: string[], now: Date): SourceIndex {
  return new SourceIndex(texts, now);
}
