import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { ICON_SIZE, useColors, type ColorRole } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorRole;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 'regular', color = 'text' }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[color]} />;
}
