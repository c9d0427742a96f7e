import { isSameRow } from './lines.js';
import type { TextBlock } from './types.js';

/** How many blocks of a full-width section can precede its first line that crosses the gutter. */
const MAX_LEADING_BLOCK_COUNT = 5;
const MAX_SIDE_CHANGE_COUNT = 3;
// In points. A larger gap between sections is a page break.
const MAX_SECTION_GAP = 48;
const MAX_HEADER_HEIGHT = 120;

/** Returns the vertical stretches of `blocks`, sorted from the top, that `gutterX` may divide. */
export function findBands(blocks: TextBlock[], gutterX: number): TextBlock[][] {
  const bands: TextBlock[][] = [];
  let band: TextBlock[] = [];
  for (const block of blocks) {
    if (block.left < gutterX && block.right > gutterX) {
      bands.push(removeNextSection(band, block));
      band = [];
    } else if (isHeadingBelowColumns(block, band, gutterX)) {
      bands.push(band);
      band = [block];
    } else {
      band.push(block);
    }
  }
  return [...bands, band].map(found => removePreviousSection(found, gutterX));
}

/** A table is drawn row by row, so its drawing order keeps crossing the gutter. */
export function isDrawnByColumn(blocks: TextBlock[], gutterX: number): boolean {
  const sides = [...blocks]
    .sort((first, second) => first.drawingIndex - second.drawingIndex)
    .map(block => block.left < gutterX);
  const changes = sides.filter((side, index) => index > 0 && side !== sides[index - 1]);
  return changes.length <= MAX_SIDE_CHANGE_COUNT;
}

/** A heading that is drawn after the left and then the right column, just below both, ends them. */
function isHeadingBelowColumns(block: TextBlock, band: TextBlock[], gutterX: number): boolean {
  if (!block.isHeading || block.left >= gutterX) {
    return false;
  }
  const gap = block.top - Math.max(...band.map(({ bottom }) => bottom));
  const previous = band.find(({ drawingIndex }) => drawingIndex === block.drawingIndex - 1);
  return (
    gap > 0 &&
    gap <= MAX_SECTION_GAP &&
    previous !== undefined &&
    previous.left >= gutterX &&
    isDrawnByColumn(band, gutterX)
  );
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

/** What lies above the heading at which the columns start spans the page. */
function removePreviousSection(band: TextBlock[], gutterX: number): TextBlock[] {
  const heading = findPairedHeading(band, gutterX) ?? findHeadingBelowHeader(band);
  return heading ? band.slice(getBlocksAbove(heading, band).length) : band;
}

function getBlocksAbove(heading: TextBlock, band: TextBlock[]): TextBlock[] {
  return band.slice(
    0,
    band.findIndex(block => block.bottom > heading.top),
  );
}

/** The left one of two headings side by side, unless it merely happens to align with the other. */
function findPairedHeading(band: TextBlock[], gutterX: number): TextBlock | undefined {
  const rightHeading = band.find(block => block.isHeading && block.left >= gutterX);
  return (
    rightHeading &&
    band.find(
      heading =>
        heading.isHeading &&
        heading.left < gutterX &&
        isSameRow(heading.firstLine, rightHeading.firstLine) &&
        getBlocksAbove(heading, band).every(block => block.drawingIndex < heading.drawingIndex),
    )
  );
}

/** The first heading, if only a name and contact details can be above it. */
function findHeadingBelowHeader(band: TextBlock[]): TextBlock | undefined {
  const heading = band.find(block => block.isHeading);
  const isBelowHeader =
    heading &&
    getBlocksAbove(heading, band).every(
      block => heading.top - block.top <= MAX_HEADER_HEIGHT && !block.hasYear,
    );
  return isBelowHeader ? heading : undefined;
}
