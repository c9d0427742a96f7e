import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY, useColors, type ColorRole, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
