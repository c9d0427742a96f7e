import { findColumns } from './columns.js';
import { isSameRow } from './lines.js';
import type { TextBlock } from './types.js';

/** Returns rows of side-by-side blocks in reading order: each column whole, a table row by row. */
export function arrangeInRows(blocks: TextBlock[]): TextBlock[][] {
  const sortedBlocks = [...blocks].sort(
    (first, second) => first.firstLine.baseline - second.firstLine.baseline,
  );
  const columns = findColumns(sortedBlocks);
  if (!columns) {
    return groupByRow(sortedBlocks);
  }
  const columnBlocks = new Set([...columns.left, ...columns.right]);
  const startIndex = sortedBlocks.findIndex(block => columnBlocks.has(block));
  const above = sortedBlocks.slice(0, startIndex);
  const below = sortedBlocks.slice(startIndex + columnBlocks.size);
  return [above, columns.left, columns.right, below].flatMap(arrangeInRows);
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
