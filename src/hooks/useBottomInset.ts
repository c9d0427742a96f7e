import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../theme';

/** The distance of bottom controls from the screen's edge, with a gap above the system bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, GUTTER);
}
