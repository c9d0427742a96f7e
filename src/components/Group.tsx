import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';

interface GroupProps {
  caption: string;
  /** Right of the caption: a count or a small action. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A caption over a card or a control. */
export function Group({ caption, accessory, children }: GroupProps) {
  return (
    <View style={styles.group}>
      <View style={styles.captionRow}>
        <AppText role="heading" variant="secondaryStrong" color="mutedText" style={styles.caption}>
          {caption}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingTop: SPACING.xs },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  caption: { flexShrink: 1 },
});
