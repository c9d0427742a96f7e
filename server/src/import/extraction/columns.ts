import { findBands, isDrawnByColumn } from './bands.js';
import { hasSameStyle, isSameRow } from './lines.js';
import type { TextBlock } from './types.js';

interface Columns {
  gutterX: number;
  left: TextBlock[];
  right: TextBlock[];
}

const MIN_COLUMN_LINE_COUNT = 4;
// From these shares of its blocks, the side with less text annotates the other.
const MIN_ALIGNED_SHARE = 0.75;
const MIN_DATED_SHARE = 0.5;

/**
 * Finds the largest pair of independent columns in `blocks`, which are sorted from the top.
 * A gutter beside dates or labels does not count: such a table is read row by row.
 */
export function findColumns(blocks: TextBlock[]): Columns | undefined {
  const gutterPositions = new Set(blocks.map(block => Math.floor(block.left)));
  return [...gutterPositions]
    .flatMap(gutterX =>
      findBands(blocks, gutterX).map(band => ({
        gutterX,
        left: band.filter(block => block.left < gutterX),
        right: band.filter(block => block.left >= gutterX),
      })),
    )
    .filter(hasIndependentSides)
    .sort((first, second) => getScore(second) - getScore(first))[0];
}

/** Favours a tall band, and within it the gutter that divides the text most evenly. */
function getScore({ left, right }: Columns): number {
  return countCharacters(left) * countCharacters(right);
}

function hasIndependentSides({ gutterX, left, right }: Columns): boolean {
  const leftHeadings = left.filter(block => block.isHeading);
  const rightHeadings = right.filter(block => block.isHeading);
  const hasMatchingHeadings = leftHeadings.some(heading =>
    rightHeadings.some(other => hasSameStyle(heading.firstLine, other.firstLine)),
  );
  if (hasMatchingHeadings) {
    return true;
  }
  if (
    !isDrawnByColumn([...left, ...right], gutterX) ||
    countLinesBeside(left, right) < MIN_COLUMN_LINE_COUNT ||
    countLinesBeside(right, left) < MIN_COLUMN_LINE_COUNT
  ) {
    return false;
  }
  return (leftHeadings.length > 0 && rightHeadings.length > 0) || !isTable(left, right);
}

function isTable(left: TextBlock[], right: TextBlock[]): boolean {
  const [minor, major] =
    countCharacters(left) < countCharacters(right) ? [left, right] : [right, left];
  const alignedBlocks = minor.filter(block =>
    major.some(other => isSameRow(block.firstLine, other.firstLine)),
  );
  return (
    alignedBlocks.length >= minor.length * MIN_ALIGNED_SHARE ||
    minor.filter(block => block.hasYear).length >= minor.length * MIN_DATED_SHARE
  );
}

function countLinesBeside(side: TextBlock[], otherSide: TextBlock[]): number {
  const top = Math.min(...otherSide.map(block => block.top));
  const bottom = Math.max(...otherSide.map(block => block.bottom));
  return side
    .flatMap(block => block.lines)
    .filter(line => line.baseline >= top && line.baseline - line.fontSize <= bottom).length;
}

function countCharacters(blocks: TextBlock[]): number {
  return blocks.flatMap(block => block.lines).reduce((sum, line) => sum + line.text.length, 0);
}
