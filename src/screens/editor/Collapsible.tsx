import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACING, SPRING } from '../../theme';

interface CollapsibleProps {
  isExpanded: boolean;
  /** Mounted only while any of it is visible, so that a closed section costs nothing. */
  children: ReactNode;
}

export function Collapsible({ isExpanded, children }: CollapsibleProps) {
  const [isMounted, setIsMounted] = useState(isExpanded);
  const progress = useSharedValue(isExpanded ? 1 : 0);
  const contentHeight = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: progress.get() * contentHeight.get() }));

  if (isExpanded && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    progress.set(
      withSpring(isExpanded ? 1 : 0, SPRING.slide, isFinished => {
        if (isFinished && !isExpanded) {
          scheduleOnRN(setIsMounted, false);
        }
      }),
    );
  }, [isExpanded, progress]);

  // A hidden screen measures 0, which would collapse the card and lose the scroll position.
  function handleContentLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) {
      contentHeight.set(layout.height);
    }
  }

  return (
    <Animated.View style={[styles.frame, heightStyle]}>
      {isMounted && (
        <View style={styles.content} onLayout={handleContentLayout}>
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Extends over the card's side padding, so that a dragged row is not clipped there.
  frame: { overflow: 'hidden', marginHorizontal: -SPACING.lg },
  content: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
});
