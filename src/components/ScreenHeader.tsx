import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../theme';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A left-aligned large title, for the root screen. */
  isLarge?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isLarge = false,
  leading,
  trailing,
}: ScreenHeaderProps) {
  const textProps = { numberOfLines: 1, align: isLarge ? 'left' : 'center' } as const;
  return (
    <View style={styles.row}>
      {!isLarge && <View style={styles.leading}>{leading}</View>}
      <View style={styles.title}>
        <AppText role="heading" variant={isLarge ? 'largeTitle' : 'header'} {...textProps}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="mutedText" {...textProps}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: SIZE.headerButton, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  leading: { minWidth: SIZE.headerButton },
  title: { flex: 1 },
  trailing: { minWidth: SIZE.headerButton, alignItems: 'flex-end' },
});
