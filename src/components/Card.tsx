import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SPACING, useColors, type Colors } from '../theme';

/** The card's look, for a card that is itself pressable or animated. */
export function createCardStyle(colors: Colors): ViewStyle {
  return {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  };
}

/** Has side padding only: rows and fields bring their own height. */
export function Card({ style, ...props }: ViewProps) {
  return <View style={[createCardStyle(useColors()), style]} {...props} />;
}

export function Divider() {
  const colors = useColors();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }} />;
}

/** A card with a divider between each two children. */
export function DividedCard({ children, ...props }: ViewProps) {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
