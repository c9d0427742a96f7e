import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../theme';
import type { TouchableProps } from './Touchable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringTouchableProps extends TouchableProps {
  pressedScale?: number;
}

/** A button or card that scales with a spring while pressed. */
export function SpringTouchable({ pressedScale = 0.97, style, ...props }: SpringTouchableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING.press))}
      onPressOut={() => scale.set(withSpring(1, SPRING.release))}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
