import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SpringTouchable } from '../../components/SpringTouchable';
import {
  MAX_FONT_SCALE,
  RADIUS,
  SHADOW,
  SIZE,
  SPACING,
  TYPOGRAPHY,
  useColors,
  useThemedStyles,
  type Colors,
} from '../../theme';

const VISIBLE_LINE_COUNT = 5;
const INPUT_PADDING = (SIZE.touchTarget - TYPOGRAPHY.body.lineHeight) / 2;

interface ComposerProps {
  inputRef: Ref<TextInput>;
  text: string;
  placeholder: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Given while a reply is pending, when the button stops the request instead. */
  onStop?: () => void;
}

export function Composer({
  inputRef,
  text,
  placeholder,
  canSend,
  onChangeText,
  onSend,
  onStop,
}: ComposerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const isDisabled = !onStop && !canSend;
  return (
    <View style={styles.composer}>
      <TextInput
        ref={inputRef}
        aria-label={t('assistant.message')}
        multiline
        value={text}
        placeholder={placeholder}
        placeholderTextColor={colors.mutedText}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <SpringTouchable
        aria-label={t(onStop ? 'assistant.stop' : 'assistant.send')}
        disabled={isDisabled}
        pressedScale={1.12}
        onPress={() => (onStop ?? onSend)()}
        style={[styles.button, isDisabled && styles.disabledButton]}
      >
        <Icon
          name={onStop ? 'stop' : 'arrow-up'}
          size={onStop ? 'medium' : 'regular'}
          color={isDisabled ? 'mutedText' : 'onPrimary'}
        />
      </SpringTouchable>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    composer: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      padding: SPACING.xs,
      borderRadius: SIZE.touchTarget / 2 + SPACING.xs,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: SHADOW.control,
    },
    input: {
      ...TYPOGRAPHY.body,
      flex: 1,
      minHeight: SIZE.touchTarget,
      maxHeight: TYPOGRAPHY.body.lineHeight * VISIBLE_LINE_COUNT + INPUT_PADDING * 2,
      paddingTop: INPUT_PADDING,
      paddingBottom: INPUT_PADDING,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.sm,
      color: colors.text,
    },
    button: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primary,
    },
    disabledButton: { backgroundColor: colors.track },
  });
}
