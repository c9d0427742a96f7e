import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, useColors } from '../theme';

const PULSE = { opacity: 0.45, durationMs: 900 };

interface SkeletonProps {
  width: DimensionValue;
  height?: DimensionValue;
}

/** A pulsing block that holds the geometry of content that is loading. */
export function Skeleton({ width, height = 13 }: SkeletonProps) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE.opacity, { duration: PULSE.durationMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: RADIUS.page, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}
