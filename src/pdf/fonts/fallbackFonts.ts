import type { Font, FontId } from './font';

const MIN_BOLD_WEIGHT = 600;
/** Semi-bold by name, but no darker than the regular weight of other families. */
const THIN_STROKED_FONT_ID: FontId = 'CormorantGaramond-SemiBold';

/** A character is supported when one of these has it. Inter supplies arrows and other symbols. */
export const LAST_RESORT_FONT_IDS = ['NotoSans-Regular', 'Inter-Regular'] as const;

/** In each list a Latin face, which adds less to the file, precedes one with more scripts. */
const FALLBACK_FONT_IDS: Record<'serif' | 'sans', Record<'regular' | 'bold', FontId[]>> = {
  serif: {
    regular: ['NotoSerif-Regular', 'NotoSerif-Light'],
    bold: ['NotoSerif-Bold', 'NotoSerif-SemiBold'],
  },
  sans: { regular: ['Inter-Regular'], bold: ['Inter-SemiBold', 'NotoSans-SemiBold'] },
};

/** The fonts to try, in order, for text that a face cannot draw. */
export function getFallbackFontIds({ id, pack }: Font): FontId[] {
  const isBold = pack.weight >= MIN_BOLD_WEIGHT && id !== THIN_STROKED_FONT_ID;
  const fontIds = FALLBACK_FONT_IDS[pack.isSerif ? 'serif' : 'sans'][isBold ? 'bold' : 'regular'];
  return [...fontIds, ...LAST_RESORT_FONT_IDS];
}
