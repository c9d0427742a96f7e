import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SIZE, SPACING, TONE_ROLES, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_CIRCLE_SIZE = 64;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn in place of an icon. */
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has no content: empty, offline or failed. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'neutral',
  illustration,
  children,
}: EmptyStateProps) {
  const colors = useColors();
  const { foreground, background } = TONE_ROLES[tone];
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size="large" color={foreground} />
        </View>
      )}
      <View style={styles.column}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={[styles.column, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  column: { width: '100%', maxWidth: SIZE.maxMessageWidth, gap: SPACING.sm },
  actions: { marginTop: SPACING.sm },
});
