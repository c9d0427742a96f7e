import { getNameStems } from './stems.js';
import { createWordSet } from './text.js';
import { isConnector, tokenizeText, type Token } from './tokens.js';
import type { WordIndex, WordPosition } from './wordIndex.js';

/** A wrapped name in a PDF can have a date or a neighbouring cell between its two lines. */
const WRAPPED_LINE_GAP = 8;

const PART_SEPARATOR_PATTERN = /[,;|·•()]|\s[-–—/]\s/;

/** These count only beside the title that they qualify: a senior colleague promotes nobody. */
const RANK_WORDS = createWordSet(`
  senior sr lead head chief principal staff executive vice kidemli bas genel
`);

/** These complete a title without adding a fact: "Bachelor's degree". */
const FILLER_WORDS = createWordSet('degree derecesi');

/** Returns one list of positions, in text order, for each form of `token`. */
function findPositionLists(token: Token, source: WordIndex): WordPosition[][] {
  return getNameStems(token.key).map(stem => source.positionsByWord.get(stem) ?? []);
}

export function hasWord(source: WordIndex, token: Token): boolean {
  return getNameStems(token.key).some(stem => source.positionsByWord.has(stem));
}

function isNear(a: WordPosition, b: WordPosition, maxDistance: number): boolean {
  const isWrapped = Math.abs(a.lineIndex - b.lineIndex) === 1;
  return Math.abs(a.wordIndex - b.wordIndex) <= maxDistance + (isWrapped ? WRAPPED_LINE_GAP : 0);
}

/** Returns the positions from `firstWordIndex` to `lastWordIndex`, by binary search. */
function slicePositions(
  positions: WordPosition[],
  firstWordIndex: number,
  lastWordIndex: number,
): WordPosition[] {
  function findLowerBound(wordIndex: number): number {
    let [low, high] = [0, positions.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((positions[middle]?.wordIndex ?? Infinity) < wordIndex) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
  return positions.slice(findLowerBound(firstWordIndex), findLowerBound(lastWordIndex + 1));
}

function hasPhrase(source: WordIndex, tokens: Token[], maxGap: number): boolean {
  if (source.positionsByWord.has(tokens.map(token => token.key).join(''))) {
    return true;
  }
  if (!tokens.every(token => hasWord(source, token))) {
    return false;
  }
  const hasRank = tokens.some(token => RANK_WORDS.has(token.key));
  const maxDistance = tokens.length - 1 + (hasRank ? 0 : maxGap);
  const distinctTokens = new Map(tokens.map(token => [token.key, token])).values();
  const listsByToken = Array.from(distinctTokens, token => findPositionLists(token, source));

  /** True when the span that begins at `start` holds every token, in any order. */
  function isPhraseStart(start: WordPosition): boolean {
    const lastWordIndex = start.wordIndex + maxDistance + WRAPPED_LINE_GAP;
    return listsByToken.every(lists =>
      lists.some(positions =>
        slicePositions(positions, start.wordIndex, lastWordIndex).some(position =>
          isNear(start, position, maxDistance),
        ),
      ),
    );
  }
  return listsByToken.flat().some(positions => positions.some(isPhraseStart));
}

/**
 * True when the words of `name` stand together in `source`, with at most `maxGap` other words among
 * them. Parts between separators ("Kadıköy, İstanbul") may stand apart.
 */
export function hasName(source: WordIndex, name: string, maxGap = 0): boolean {
  const parts = name
    .split(PART_SEPARATOR_PATTERN)
    .map(part => tokenizeText(part))
    .filter(tokens => tokens.length > 0);
  return (
    parts.length > 0 &&
    parts.every(tokens => {
      const contentTokens = tokens.filter(
        token => !isConnector(token) && !FILLER_WORDS.has(token.key),
      );
      return hasPhrase(source, contentTokens.length > 0 ? contentTokens : tokens, maxGap);
    })
  );
}
