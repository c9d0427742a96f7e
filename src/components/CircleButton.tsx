import { StyleSheet } from 'react-native';
import { OPACITY, RADIUS, SHADOW, SIZE, useThemedStyles, type Colors } from '../theme';
import { Icon, type IconName } from './Icon';
import { SpringTouchable } from './SpringTouchable';

interface CircleButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function CircleButton({ icon, label, onPress, isDisabled = false }: CircleButtonProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <SpringTouchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={1.12}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
    </SpringTouchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    button: {
      width: SIZE.headerButton,
      height: SIZE.headerButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
      boxShadow: SHADOW.control,
    },
    disabled: { opacity: OPACITY.disabled },
  });
}
