export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const GUTTER = SPACING.lg;

export const RADIUS = { page: 6, field: 14, tile: 12, card: 22, sheet: 32, pill: 999 };

export const SIZE = {
  touchTarget: 44,
  headerButton: 48,
  button: 54,
  maxContentWidth: 720,
  /** Of a centred title and message. */
  maxMessageWidth: 320,
};

export const ICON_SIZE = { small: 14, medium: 18, regular: 22, large: 28 };

export const OPACITY = { pressed: 0.7, disabled: 0.4 };

export const SHADOW = {
  card: '0 1px 6px rgba(0, 0, 0, 0.04)',
  control: '0 1px 12px rgba(0, 0, 0, 0.08)',
  page: '0 2px 10px rgba(0, 0, 0, 0.14)',
  floating: '0 4px 20px rgba(0, 0, 0, 0.16)',
};
