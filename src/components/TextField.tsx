import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ComponentType, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
  TYPOGRAPHY,
  useColors,
  useThemedStyles,
  type Colors,
} from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IsInSheetContext } from './Sheet';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The share of `maxCharacterCount` from which the counter shows. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends InputProps {
  label: string;
  value: string;
  /** `row` sits inside a card; `box` stands alone, with its own outline. */
  variant?: 'row' | 'box';
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shows a counter near the limit. It does not cut the text, so a long paste loses nothing. */
  maxCharacterCount?: number;
}

export function TextField({
  label,
  variant = 'row',
  isLabelHidden = false,
  error,
  maxCharacterCount = Infinity,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = useContext(IsInSheetContext);
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  const isBox = variant === 'box';
  const characterCount = inputProps.value.length;
  return (
    <View style={isBox ? styles.boxField : styles.rowField}>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant={isBox ? 'secondaryStrong' : 'secondary'}
          color={isFocused ? 'text' : 'mutedText'}
          style={isBox ? styles.boxLabel : styles.rowLabel}
        >
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        placeholderTextColor={colors.mutedText}
        scrollEnabled={inputProps.multiline ? false : undefined}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isBox ? styles.boxInput : styles.rowInput,
          isBox && isInSheet && styles.sheetBoxInput,
          isBox && isFocused && styles.focusedBoxInput,
          isBox && error !== undefined && styles.invalidBoxInput,
          style,
        ]}
        {...inputProps}
      />
      {(error !== undefined || characterCount > maxCharacterCount * COUNTER_THRESHOLD) && (
        <View style={isBox ? styles.boxFootnote : styles.rowFootnote}>
          {error !== undefined ? (
            <FieldError message={error} />
          ) : (
            <AppText
              variant="caption"
              color={characterCount > maxCharacterCount ? 'danger' : 'mutedText'}
              align="right"
            >
              {characterCount} / {maxCharacterCount}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    input: { minHeight: SIZE.touchTarget, fontSize: TYPOGRAPHY.body.fontSize, color: colors.text },
    multilineInput: { lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
    rowField: { paddingVertical: SPACING.xxs },
    // The label overlaps the input's top padding, so that the input stays a full touch target.
    rowLabel: { marginTop: SPACING.sm, marginBottom: -SPACING.sm, pointerEvents: 'none' },
    rowInput: { paddingHorizontal: 0, paddingTop: SPACING.md, paddingBottom: SPACING.md },
    rowFootnote: { paddingBottom: SPACING.sm },
    boxField: { gap: SPACING.sm },
    boxLabel: { paddingHorizontal: SPACING.xs },
    boxInput: {
      minHeight: SIZE.headerButton,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: colors.strongBorder,
      backgroundColor: colors.surface,
    },
    sheetBoxInput: { borderColor: colors.border, backgroundColor: colors.mutedSurface },
    focusedBoxInput: { borderColor: colors.primary },
    invalidBoxInput: { borderColor: colors.danger },
    boxFootnote: { paddingHorizontal: SPACING.xs },
  });
}
