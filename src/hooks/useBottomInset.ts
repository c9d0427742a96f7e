import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme';

/** The distance of bottom controls from the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}
