import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACING, useThemedStyles, type Colors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'aria-label' | 'children'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected = false, style, ...props }: ChipProps) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size="small" color={color} />}
      <AppText variant="calloutStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    chip: {
      minHeight: SIZE.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs + 2,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1, minWidth: 0 },
  });
}
