import { useMemo } from 'react';
import type { Colors } from './colors';
import { useColors } from './ThemeContext';

/** `createStyles` must be a module-level function, so that its identity is stable. */
export function useThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
