import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  MAX_FONT_SCALE,
  OPACITY,
  RADIUS,
  SIZE,
  SPACING,
  useColors,
  useThemedStyles,
  type ColorRole,
  type Colors,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringTouchable } from './SpringTouchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerOutline' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onDanger',
  dangerOutline: 'danger',
  plain: 'text',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For headers, banners and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const labelColor = LABEL_COLORS[variant];
  return (
    <SpringTouchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      // Android otherwise dims the label and the background separately, which lowers the contrast.
      needsOffscreenAlphaCompositing={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 'medium' : 'regular'} color={labelColor} />
      )}
      <AppText
        variant={isCompact ? 'calloutStrong' : 'bodyStrong'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.bar : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringTouchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: {
      minHeight: SIZE.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.pill,
    },
    compact: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: colors.danger },
    dangerOutline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    plain: { minHeight: SIZE.touchTarget },
    disabled: { opacity: OPACITY.disabled },
    label: { flexShrink: 1 },
  });
}
