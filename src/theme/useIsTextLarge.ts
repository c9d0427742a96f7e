import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './typography';

/** In points at the default text size: two columns of text need this much window width. */
const MIN_TWO_COLUMN_WIDTH = 260;

/** Whether the system text size is so large for this window that a layout must use one column. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE.content) < MIN_TWO_COLUMN_WIDTH;
}
