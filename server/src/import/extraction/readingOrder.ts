import { findColumns } from './columns.js';
import { isSameRow } from './lines.js';
import type { TextBlock } from './types.js';

/** Returns rows of side-by-side blocks in reading order: each column whole, a table row by row. */
export function arrangeInRows(blocks: TextBlock[]): TextBlock[][] {
  const sortedBlocks = sortFromTop(blocks);
  const columns = findColumns(sortedBlocks);
  if (!columns) {
    return groupByRow(sortFromTop(alignCenteredCells(sortedBlocks)));
  }
  const columnBlocks = new Set([...columns.left, ...columns.right]);
  const startIndex = sortedBlocks.findIndex(block => columnBlocks.has(block));
  const above = sortedBlocks.slice(0, startIndex);
  const below = sortedBlocks.slice(startIndex + columnBlocks.size);
  return [above, columns.left, columns.right, below].flatMap(arrangeInRows);
}

function sortFromTop(blocks: TextBlock[]): TextBlock[] {
  return [...blocks].sort((first, second) => first.firstLine.baseline - second.firstLine.baseline);
}

/**
 * Moves a vertically centred cell, such as a date beside a whole job, up to the top of its row.
 * It is drawn after everything in the rows above and just before the cell on its right.
 */
function alignCenteredCells(blocks: TextBlock[]): TextBlock[] {
  const blocksByIndex = new Map(blocks.map(block => [block.drawingIndex, block]));
  return blocks.map(block => {
    const previous = blocksByIndex.get(block.drawingIndex - 1);
    const next = blocksByIndex.get(block.drawingIndex + 1);
    const isCentered =
      next !== undefined &&
      next.left >= block.right &&
      next.top < block.top &&
      (previous === undefined || previous.bottom <= next.top);
    return isCentered
      ? { ...block, firstLine: { ...block.firstLine, baseline: next.firstLine.baseline } }
      : block;
  });
}

function groupByRow(sortedBlocks: TextBlock[]): TextBlock[][] {
  const rows: TextBlock[][] = [];
  for (const block of sortedBlocks) {
    const row = rows.at(-1);
    if (row?.[0] && isSameRow(row[0].firstLine, block.firstLine)) {
      row.push(block);
    } else {
      rows.push([block]);
    }
  }
  return rows.map(row => row.sort((first, second) => first.left - second.left));
}
