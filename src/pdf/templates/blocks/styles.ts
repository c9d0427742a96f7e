import type { FontId } from '../../fonts/font';
import type { TextStyle } from '../../layout/text';
import type { SectionId } from '../template';

export const INK = '#1F2328';
export const MUTED = '#57606A';
export const HAIRLINE = '#D5D9DE';
export const WHITE = '#FFFFFF';

/** The widest letter spacing that extracts as whole words. */
export const WIDE_TRACKING = 0.07;

export const STANDARD_SECTIONS: SectionId[] = [
  'summary',
  'experience',
  'education',
  'skills',
  'projects',
  'languages',
  'links',
  'references',
];
export const SKILLS_FIRST_SECTIONS: SectionId[] = [
  'summary',
  'skills',
  'experience',
  'projects',
  'education',
  'languages',
  'links',
  'references',
];
/** Beside `SIDEBAR_SECTIONS`. Prose stays out of the sidebar, which is too narrow for it. */
export const MAIN_SECTIONS: SectionId[] = ['summary', 'experience', 'projects', 'references'];
export const SIDEBAR_SECTIONS: SectionId[] = ['skills', 'languages', 'education', 'links'];

/** `size` and `lineHeight` are in points, `letterSpacing` in ems. */
export function createStyle(
  font: FontId,
  size: number,
  lineHeight: number,
  color = INK,
  letterSpacing = 0,
): TextStyle {
  return { font, size, lineHeight, color, letterSpacing };
}
