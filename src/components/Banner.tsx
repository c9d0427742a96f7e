import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING, TONE_ROLES, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'neutral', action }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = TONE_ROLES[tone];
  useAnnouncement(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size="medium" color={foreground} />
      <View style={styles.body}>
        <AppText variant="callout" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText variant="calloutStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
  },
  body: { flex: 1 },
  // A full touch target that takes only one line of room.
  action: {
    paddingVertical: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
