import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  calloutStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  callout: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/**
 * Caps on the system text size. `title` keeps a long word of the two title styles on one line, and
 * `bar` is for headers, footers and toolbars, which do not scroll.
 */
export const MAX_FONT_SCALE = { content: 2, title: 1.5, bar: 1.25 };
