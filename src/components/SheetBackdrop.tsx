import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useThemedStyles, type Colors } from '../theme';

interface SheetBackdropProps extends Pick<BottomSheetBackdropProps, 'animatedIndex'> {
  onPress: () => void;
}

/**
 * Dims the screen and takes its touches from the first frame. The library's backdrop lets them
 * through until the sheet has been laid out and has started to move.
 */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const styles = useThemedStyles(createStyles);
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  function handlePress() {
    // Also moves a sheet that is still opening, or that a drag caught while it was closing.
    sheet.close();
    onPress();
  }

  return (
    <Pressable
      testID="sheet-backdrop"
      // A screen reader would activate it with a tap at its centre, often on the sheet.
      aria-hidden
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPress={handlePress}
    >
      <Animated.View style={[styles.scrim, fadeStyle]} />
    </Pressable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.backdrop },
  });
}
