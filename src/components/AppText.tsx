import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY, useColors, type ColorRole, type TextVariant } from '../theme';

/** The cap on the system text size. A fixed bar lowers it, so that it leaves room for the content. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE.content);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const isTitle = variant === 'title' || variant === 'largeTitle';
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    isTitle ? MAX_FONT_SCALE.title : MAX_FONT_SCALE.content,
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
