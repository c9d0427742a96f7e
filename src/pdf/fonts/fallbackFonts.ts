import type { Font, FontId } from './font';

const MIN_BOLD_WEIGHT = 600;
/** Semi-bold by name, but no darker than the regular weight of other families. */
const THIN_STROKED_FONT_ID: FontId = 'CormorantGaramond-SemiBold';

/** A character is supported when one of these has it. Inter supplies arrows and other symbols. */
export const LAST_RESORT_FONT_IDS = ['NotoSans-Regular', 'Inter-Regular'] as const;

/** The fonts to try, in order, for text that a face cannot draw. */
export function getFallbackFontIds({ id, pack: { isSerif, weight } }: Font): FontId[] {
  if (weight >= MIN_BOLD_WEIGHT && id !== THIN_STROKED_FONT_ID) {
    return [isSerif ? 'NotoSerif-SemiBold' : 'NotoSans-SemiBold', ...LAST_RESORT_FONT_IDS];
  }
  return isSerif ? ['NotoSerif-Light', ...LAST_RESORT_FONT_IDS] : [...LAST_RESORT_FONT_IDS];
}
