import { useController, useFormContext, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { LIMITS } from '../../generated';
import type { EntryFormValues } from './formValues';

type TextPath = FieldPathByValue<EntryFormValues, string | null | undefined>;

interface FormTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: TextPath;
  /** The field that the keyboard's return key moves to. */
  nextName?: TextPath;
  isOptional?: boolean;
  /** The first field of a form takes the focus when it is empty. */
  isFirst?: boolean;
}

export const URL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  inputMode: 'url',
  maxCharacterCount: LIMITS.textLength.url,
} as const;

export function FormTextField({
  name,
  nextName,
  isOptional,
  isFirst = false,
  label,
  onChangeText,
  ...props
}: FormTextFieldProps) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<EntryFormValues>();
  const { field, fieldState } = useController<EntryFormValues, TextPath>({ name });
  return (
    <TextField
      ref={field.ref}
      label={isOptional ? t('common.optional', { label }) : label}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      maxCharacterCount={LIMITS.textLength.line}
      autoFocus={isFirst && !field.value}
      autoCapitalize="words"
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      {...(nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...props}
    />
  );
}
