import { hasSameStyle, isSameRow } from './lines.js';
import type { TextBlock } from './types.js';

interface Columns {
  left: TextBlock[];
  right: TextBlock[];
}

const MIN_COLUMN_LINE_COUNT = 4;
/** A table is drawn row by row, so its drawing order changes sides more often than this. */
const MAX_SIDE_CHANGE_COUNT = 3;
/** How many blocks of a full-width section can precede its first line that crosses the gutter. */
const MAX_LEADING_BLOCK_COUNT = 5;
/** In points. */
const MAX_HEADER_HEIGHT = 120;
const YEAR = /\b(19|20)\d\d\b/;

/**
 * Finds the largest pair of independent columns in `blocks`, which are sorted from the top.
 * A gutter beside dates or labels does not count: such a table is read row by row.
 */
export function findColumns(blocks: TextBlock[]): Columns | undefined {
  const gutterPositions = new Set(blocks.map(block => Math.floor(block.left)));
  return [...gutterPositions]
    .flatMap(gutterX =>
      findBands(blocks, gutterX).map(band => ({
        left: band.filter(block => block.left < gutterX),
        right: band.filter(block => block.left >= gutterX),
      })),
    )
    .filter(columns => hasHeadingsOnBothSides(columns) || hasIndependentSides(columns))
    .sort((first, second) => getScore(second) - getScore(first))[0];
}

/** Favours a tall band, and within it the gutter that divides the text most evenly. */
function getScore({ left, right }: Columns): number {
  return countCharacters(left) * countCharacters(right);
}

/** Returns each vertical stretch of blocks in which none crosses `gutterX`. */
function findBands(blocks: TextBlock[], gutterX: number): TextBlock[][] {
  const bands: TextBlock[][] = [];
  let band: TextBlock[] = [];
  for (const block of blocks) {
    if (block.left < gutterX && block.right > gutterX) {
      bands.push(removeNextSection(band, block));
      band = [];
    } else {
      band.push(block);
    }
  }
  return [...bands, band].map(found => removePreviousSection(found, gutterX));
}

/** The heading, title and dates above a full-width paragraph belong to it, not to a column. */
function removeNextSection(band: TextBlock[], crossingBlock: TextBlock): TextBlock[] {
  const minIndex = Math.max(band.length - MAX_LEADING_BLOCK_COUNT, 1);
  for (let index = band.length; index >= minIndex; index--) {
    const { top, firstLine } = band[index] ?? crossingBlock;
    const blocksAbove = band.slice(0, index);
    if (blocksAbove.every(block => top - block.bottom >= firstLine.fontSize)) {
      return blocksAbove;
    }
  }
  return band;
}

/**
 * Columns start at two headings side by side, or at a heading just below the CV's header.
 * What lies above that heading spans the page.
 */
function removePreviousSection(band: TextBlock[], gutterX: number): TextBlock[] {
  const headings = band.filter(block => block.isHeading);
  const rightHeading = headings.find(block => block.left >= gutterX);
  const pairedHeading = headings.find(
    block =>
      block.left < gutterX && rightHeading && isSameRow(block.firstLine, rightHeading.firstLine),
  );
  const heading = pairedHeading ?? headings[0];
  if (!heading) {
    return band;
  }
  const startIndex = band.findIndex(block => block.bottom > heading.top);
  const isBelowHeader = band
    .slice(0, startIndex)
    .every(block => heading.top - block.top <= MAX_HEADER_HEIGHT && !hasYear(block));
  return pairedHeading || isBelowHeader ? band.slice(startIndex) : band;
}

function hasYear(block: TextBlock): boolean {
  return block.lines.some(line => YEAR.test(line.text));
}

function hasHeadingsOnBothSides({ left, right }: Columns): boolean {
  const rightHeadings = right.filter(block => block.isHeading);
  return left
    .filter(block => block.isHeading)
    .some(heading => rightHeadings.some(other => hasSameStyle(heading.firstLine, other.firstLine)));
}

function hasIndependentSides(columns: Columns): boolean {
  const { left, right } = columns;
  const [minor, major] =
    countCharacters(left) < countCharacters(right) ? [left, right] : [right, left];
  if (
    countLinesBeside(minor, major) < MIN_COLUMN_LINE_COUNT ||
    countLinesBeside(major, minor) < MIN_COLUMN_LINE_COUNT ||
    countSideChanges(columns) > MAX_SIDE_CHANGE_COUNT
  ) {
    return false;
  }
  const alignedBlocks = minor.filter(block =>
    major.some(other => isSameRow(block.firstLine, other.firstLine)),
  );
  const dateBlocks = minor.filter(hasYear);
  return alignedBlocks.length < minor.length * 0.75 && dateBlocks.length < minor.length * 0.5;
}

function countLinesBeside(side: TextBlock[], otherSide: TextBlock[]): number {
  const top = Math.min(...otherSide.map(block => block.top));
  const bottom = Math.max(...otherSide.map(block => block.bottom));
  return side
    .flatMap(block => block.lines)
    .filter(line => line.baseline >= top && line.baseline - line.fontSize <= bottom).length;
}

function countSideChanges({ left, right }: Columns): number {
  const leftBlocks = new Set(left);
  const sides = [...left, ...right]
    .sort((first, second) => first.drawingIndex - second.drawingIndex)
    .map(block => leftBlocks.has(block));
  return sides.filter((side, index) => index > 0 && side !== sides[index - 1]).length;
}

function countCharacters(blocks: TextBlock[]): number {
  return blocks.flatMap(block => block.lines).reduce((sum, line) => sum + line.text.length, 0);
}
