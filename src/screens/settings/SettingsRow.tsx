import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useColors } from '../../theme';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function SettingsRow({
  icon,
  title,
  onPress,
  isDestructive = false,
  isBusy = false,
}: SettingsRowProps) {
  const colors = useColors();
  return (
    <Row
      title={title}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<Icon name={icon} color={isDestructive ? 'danger' : 'mutedText'} />}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon name="chevron-forward" size="medium" color="mutedText" />
        )
      }
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    />
  );
}
