export * from './colors';
export * from './layout';
export * from './motion';
export * from './ThemeContext';
export * from './typography';
export * from './useIsTextLarge';
export * from './useThemedStyles';
