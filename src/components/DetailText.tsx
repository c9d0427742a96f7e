import { StyleSheet, useWindowDimensions, View, type TextProps } from 'react-native';
import { PART_SEPARATOR } from '../cv/entryText';
import { MAX_FONT_SCALE, type ColorRole } from '../theme';
import { AppText } from './AppText';

/** At the default text size. */
const SEPARATOR_WIDTH = 11;

interface DetailTextProps extends Pick<TextProps, 'numberOfLines' | 'style'> {
  /** The result of `joinParts`. `numberOfLines` and `style` apply to each part. */
  text: string;
  color?: ColorRole;
}

/** Secondary text that wraps between its parts, so that a date range stays on one line. */
export function DetailText({ text, color = 'mutedText', ...partProps }: DetailTextProps) {
  const { fontScale } = useWindowDimensions();
  const columnGap = SEPARATOR_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.content);
  return (
    <View style={[styles.parts, { columnGap }]}>
      {text.split(PART_SEPARATOR).map((part, index) => (
        <View key={index} style={styles.part}>
          {index > 0 && (
            <AppText
              variant="secondary"
              color={color}
              style={[styles.separator, { left: -columnGap }]}
            >
              {PART_SEPARATOR}
            </AppText>
          )}
          <AppText variant="secondary" color={color} {...partProps}>
            {part}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A separator is drawn in the gap before its part, so `overflow` hides one that starts a line.
  parts: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  part: { maxWidth: '100%' },
  separator: { position: 'absolute' },
});
