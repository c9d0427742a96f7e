import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useThemedStyles, type Colors } from '../theme';
import { Backdrop } from './Backdrop';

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
    <Backdrop testID="sheet-backdrop" onPress={handlePress}>
      <Animated.View style={[styles.scrim, fadeStyle]} />
    </Backdrop>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.backdrop },
  });
}
