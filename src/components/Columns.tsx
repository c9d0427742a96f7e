import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, useIsTextLarge } from '../theme';

/** Sets its children side by side at equal widths, or one below the other when the text is large. */
export function Columns({ children, style, ...props }: ViewProps) {
  const isStacked = useIsTextLarge();
  return (
    <View style={[styles.columns, !isStacked && styles.row, style]} {...props}>
      {Children.map(children, child => (
        <View style={!isStacked && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
