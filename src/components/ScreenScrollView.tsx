import { createContext, useContext, useImperativeHandle, type ComponentProps } from 'react';
import type { ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { useBottomInset } from '../hooks/useBottomInset';
import { SPACING } from '../theme';
import { COLUMN_STYLE } from './Screen';

/** Room between the caret and the keyboard, enough for the field's error message. */
const KEYBOARD_CLEARANCE = 56;

/** The content container of a screen's list. `floatingHeight` is that of `Screen.floating`. */
export function useContentStyle(floatingHeight = 0): ViewStyle {
  return {
    ...COLUMN_STYLE,
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: useBottomInset() + floatingHeight + SPACING.lg,
  };
}

const ScrollRefContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | undefined>(
  undefined,
);

/** The enclosing scroll view, which a drag scrolls when it nears an edge. */
export function useScreenScrollRef() {
  return useContext(ScrollRefContext);
}

interface ScreenScrollViewProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  floatingHeight?: number;
}

/** Scrolls a screen's content and keeps the focused field above the keyboard. */
export function ScreenScrollView({
  ref,
  floatingHeight,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const contentStyle = useContentStyle(floatingHeight);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  useImperativeHandle(ref, () => scrollRef.current!, [scrollRef]);
  return (
    <ScrollRefContext value={scrollRef}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        {...props}
      />
    </ScrollRefContext>
  );
}
