import { Pressable, StyleSheet, type PressableProps } from 'react-native';

/**
 * The area around a sheet or dialog, which a tap closes. It is hidden from screen readers, which
 * would activate it with a tap at its centre, often on the overlay.
 */
export function Backdrop(props: Pick<PressableProps, 'children' | 'onPress' | 'testID'>) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
