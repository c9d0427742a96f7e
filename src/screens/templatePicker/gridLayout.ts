import { GUTTER, SIZE, SPACING } from '../../theme';

export const COLUMN_GAP = SPACING.lg;

const MIN_COLUMN_COUNT = 2;
const MIN_CELL_WIDTH = 160;

/** The width at which whole columns fill the grid. `screenWidth` excludes the safe area's side insets. */
export function getCellWidth(screenWidth: number): number {
  const gridWidth = Math.min(screenWidth, SIZE.maxContentWidth) - 2 * GUTTER;
  const fittingCount = Math.floor((gridWidth + COLUMN_GAP) / (MIN_CELL_WIDTH + COLUMN_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  return Math.floor((gridWidth + COLUMN_GAP) / columnCount - COLUMN_GAP);
}
