import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE, RADIUS, SPACING, TONE_ROLES, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const colors = useColors();
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size="small" color={foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs + 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
