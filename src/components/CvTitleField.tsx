import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { ValidationError } from '../cv/validation';
import { LIMITS } from '../generated';
import { useFieldErrorMessage } from '../hooks/useFieldErrorMessage';
import { TextField } from './TextField';

interface CvTitleFieldProps {
  ref?: Ref<TextInput>;
  value: string;
  error: ValidationError | undefined;
  onChangeText: (text: string) => void;
}

export function CvTitleField({ error, ...props }: CvTitleFieldProps) {
  const { t } = useTranslation();
  const getErrorMessage = useFieldErrorMessage();
  return (
    <TextField
      variant="box"
      label={t('common.cvTitle')}
      placeholder={t('common.cvTitlePlaceholder')}
      error={getErrorMessage(error)}
      maxCharacterCount={LIMITS.textLength.title}
      enterKeyHint="done"
      {...props}
    />
  );
}
