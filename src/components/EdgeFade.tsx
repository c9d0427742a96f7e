import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface EdgeFadeProps {
  /** The side of the parent on which the fade hangs, outside its bounds. */
  side: 'top' | 'bottom';
  height: number;
  color: string;
}

/** Lets scrolling content dissolve into a bar instead of being cut off by it. */
export function EdgeFade({ side, height, color }: EdgeFadeProps) {
  const gradientId = useId();
  const topOpacity = side === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={[styles.fade, { height, [side]: -height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={topOpacity} />
            <Stop offset="1" stopColor={color} stopOpacity={1 - topOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
