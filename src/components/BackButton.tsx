import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CircleButton } from './CircleButton';

const ICONS = { back: 'chevron-back', close: 'close', collapse: 'chevron-down' } as const;

interface BackButtonProps {
  /** `back` for a screen that slides in from the side, the others for one from the bottom. */
  kind?: keyof typeof ICONS;
  /** Defaults to leaving the screen. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function BackButton({ kind = 'back', onPress, isDisabled }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CircleButton
      icon={ICONS[kind]}
      label={t(kind === 'back' ? 'common.back' : 'common.close')}
      isDisabled={isDisabled}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
