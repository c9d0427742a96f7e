import type { FontId } from './font';
import type { FontPack } from './fontPack';

const MIN_BOLD_WEIGHT = 600;

/** A character is supported when one of these has it. Inter supplies arrows and other symbols. */
export const LAST_RESORT_FONT_IDS = ['NotoSans-Regular', 'Inter-Regular'] as const;

/** The fonts to try, in order, for text that the face of `pack` cannot draw. */
export function getFallbackFontIds({ isSerif, weight }: FontPack): FontId[] {
  if (weight >= MIN_BOLD_WEIGHT) {
    return [isSerif ? 'NotoSerif-SemiBold' : 'NotoSans-SemiBold', ...LAST_RESORT_FONT_IDS];
  }
  return isSerif ? ['NotoSerif-Light', ...LAST_RESORT_FONT_IDS] : [...LAST_RESORT_FONT_IDS];
}
