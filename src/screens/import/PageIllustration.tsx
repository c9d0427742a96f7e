import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SHADOW, SPACING, useThemedStyles, type Colors } from '../../theme';

const PAGE = { width: 112, height: 158 };
const SCAN_DURATION_MS = 1400;
/** Line widths of each section, as shares of the page. The first line is its heading. */
const SECTIONS = [
  ['34%', '100%', '92%', '64%'],
  ['42%', '96%', '100%', '48%'],
  ['28%', '80%'],
] as const;

/** A sketch of a CV page. While `isScanning`, a line sweeps over it. */
export function PageIllustration({ isScanning = false }: { isScanning?: boolean }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.header}>
        <View style={styles.photo} />
        <View style={styles.nameLines}>
          <View style={[styles.line, styles.name]} />
          <View style={[styles.line, styles.headline]} />
        </View>
      </View>
      {SECTIONS.map((widths, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          {widths.map((width, index) => (
            <View key={index} style={[styles.line, index === 0 && styles.heading, { width }]} />
          ))}
        </View>
      ))}
      {isScanning && <ScanLine />}
    </View>
  );
}

function ScanLine() {
  const styles = useThemedStyles(createStyles);
  const offset = useSharedValue(SPACING.md);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    const timing = { duration: SCAN_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    offset.set(withRepeat(withTiming(PAGE.height - SPACING.md, timing), -1, true));
  }, [offset]);

  return <Animated.View style={[styles.scanLine, offsetStyle]} />;
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    page: {
      ...PAGE,
      gap: SPACING.md,
      marginBottom: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADIUS.page,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOW.page,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    photo: {
      width: 24,
      height: 24,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.strongBorder,
    },
    nameLines: { flex: 1, gap: SPACING.xs },
    name: { height: 6, backgroundColor: colors.text },
    headline: { width: '66%' },
    section: { gap: SPACING.xs },
    heading: { height: 4, backgroundColor: colors.mutedText },
    line: { height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.border },
    scanLine: {
      position: 'absolute',
      top: 0,
      left: -SPACING.md,
      right: -SPACING.md,
      height: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.link,
      boxShadow: `0 0 12px ${colors.link}`,
    },
  });
}
