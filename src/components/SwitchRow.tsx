import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { RADIUS, SHADOW, SPRING, useThemedStyles, type Colors } from '../theme';
import { Row } from './Row';

const TRACK = { width: 51, height: 31, padding: 2 };

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? TRACK.width - TRACK.height : 0, SPRING.slide) }],
  }));
  return (
    <Row
      title={label}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

function createStyles(colors: Colors) {
  const thumbSize = TRACK.height - 2 * TRACK.padding;
  return StyleSheet.create({
    track: { ...TRACK, borderRadius: RADIUS.pill, backgroundColor: colors.strongBorder },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: thumbSize,
      height: thumbSize,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.paper,
      boxShadow: SHADOW.control,
    },
    activeThumb: { backgroundColor: colors.onPrimary },
  });
}
