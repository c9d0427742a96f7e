import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import {
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
  SPRING,
  useThemedStyles,
  type Colors,
} from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);
  const selectedIndex = options.findIndex(option => option.value === value);
  const widthPercent = 100 / options.length;
  const leftPercent = useDerivedValue(() => withSpring(selectedIndex * widthPercent, SPRING.slide));
  const thumbStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, thumbStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="calloutStrong"
            color={option.value === value ? 'onPrimary' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    track: {
      height: SIZE.touchTarget,
      flexDirection: 'row',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.track,
    },
    thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xxs + 1 },
    thumb: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
    segment: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
    },
  });
}
