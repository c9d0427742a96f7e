import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING, type ColorRole, type TextVariant } from '../theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'aria-label' | 'children'> {
  title: string;
  subtitle?: string;
  /** Wraps the subtitle between its parts, as `DetailText` does. */
  hasSubtitleParts?: boolean;
  titleVariant?: TextVariant;
  titleColor?: ColorRole;
  /** Truncates the title and the subtitle. They wrap by default. */
  lineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to the title and the subtitle. */
  'aria-label'?: string;
}

/** A row of a card or a sheet. It is a button only when it has `onPress`. */
export function Row({
  title,
  subtitle = '',
  hasSubtitleParts = false,
  titleVariant = 'body',
  titleColor = 'text',
  lineCount,
  leading,
  trailing,
  style,
  ...touchableProps
}: RowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle !== '' && hasSubtitleParts && (
          <DetailText text={subtitle} numberOfLines={lineCount} />
        )}
        {subtitle !== '' && !hasSubtitleParts && (
          <AppText variant="secondary" color="mutedText" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
});
