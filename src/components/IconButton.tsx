import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SIZE, type ColorRole } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A bare icon with a full touch target, for use inside a card or a bar. */
export function IconButton({ icon, label, onPress, color, isDisabled, style }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
