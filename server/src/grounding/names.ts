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

function isNear(start: WordPosition, other: WordPosition, maxDistance: number): boolean {
  const wrapGap = other.lineIndex - start.lineIndex === 1 ? WRAPPED_LINE_GAP : 0;
  return (
    other.textIndex === start.textIndex &&
    other.wordIndex - start.wordIndex <= maxDistance + wrapGap
  );
}

/** Returns the index of the first of `positions` at or after `wordIndex`, by binary search. */
function findLowerBound(positions: WordPosition[], wordIndex: number): number {
  let low = 0;
  let high = positions.length;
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

function slicePositions(
  positions: WordPosition[],
  firstWordIndex: number,
  lastWordIndex: number,
): WordPosition[] {
  return positions.slice(
    findLowerBound(positions, firstWordIndex),
    findLowerBound(positions, lastWordIndex + 1),
  );
}

function countPositions(lists: WordPosition[][]): number {
  return lists.reduce((count, positions) => count + positions.length, 0);
}

/** Yields the start of each span of `source` that holds every token, in any order. */
function* findPhrases(source: WordIndex, tokens: Token[], maxGap: number): Generator<WordPosition> {
  yield* source.positionsByWord.get(tokens.map(token => token.key).join('')) ?? [];
  if (!tokens.every(token => hasWord(source, token))) {
    return;
  }
  const hasRank = tokens.some(token => RANK_WORDS.has(token.key));
  const maxDistance = tokens.length - 1 + (hasRank ? 0 : maxGap);
  const distinctTokens = new Map(tokens.map(token => [token.key, token])).values();
  const listsByToken = Array.from(distinctTokens, token => findPositionLists(token, source)).sort(
    (a, b) => countPositions(a) - countPositions(b),
  );
  const maxWrappedDistance = maxDistance + WRAPPED_LINE_GAP;

  function isPhraseStart(start: WordPosition): boolean {
    return listsByToken.every(lists =>
      lists.some(positions =>
        slicePositions(positions, start.wordIndex, start.wordIndex + maxWrappedDistance).some(
          position => isNear(start, position, maxDistance),
        ),
      ),
    );
  }

  // Every span holds the rarest token, so it starts at most `maxWrappedDistance` words before that one.
  const allLists = listsByToken.flat();
  for (const rarestPositions of listsByToken[0] ?? []) {
    let unsearchedWordIndex = 0;
    for (const { wordIndex } of rarestPositions) {
      const firstWordIndex = Math.max(unsearchedWordIndex, wordIndex - maxWrappedDistance);
      for (const positions of allLists) {
        yield* slicePositions(positions, firstWordIndex, wordIndex).filter(isPhraseStart);
      }
      unsearchedWordIndex = wordIndex + 1;
    }
  }
}

/** Parts between separators ("Kadıköy, İstanbul") may stand apart in a source. */
function splitName(name: string): Token[][] {
  return name
    .split(PART_SEPARATOR_PATTERN)
    .map(part => tokenizeText(part))
    .filter(tokens => tokens.length > 0)
    .map(tokens => {
      const contentTokens = tokens.filter(
        token => !isConnector(token) && !FILLER_WORDS.has(token.key),
      );
      return contentTokens.length > 0 ? contentTokens : tokens;
    });
}

/** True when the words of `name` stand together in `source`, with at most `maxGap` others among them. */
export function hasName(source: WordIndex, name: string, maxGap = 0): boolean {
  const parts = splitName(name);
  return parts.length > 0 && parts.every(part => !findPhrases(source, part, maxGap).next().done);
}

/** Returns the index of each text of `source` for which `hasName` holds. */
export function findTextsWithName(source: WordIndex, name: string, maxGap = 0): Set<number> {
  const [firstPart = [], ...otherParts] = splitName(name).map(
    part => new Set(Array.from(findPhrases(source, part, maxGap), start => start.textIndex)),
  );
  return new Set([...firstPart].filter(index => otherParts.every(indexes => indexes.has(index))));
}
