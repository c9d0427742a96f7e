import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '../../components/TextField';
import type { TextField as CvTextField } from '../../cv/sections';
import { findTextFieldError } from '../../cv/validation';
import { useFieldErrorMessage } from '../../hooks/useFieldErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import { selectDraftCv } from '../../store/draftSelectors';
import { fieldTyped, typingEnded } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Long enough for the section to expand and the screen to settle, so the scroll finds the field. */
const FOCUS_DELAY_MS = 350;

interface DraftFieldProps extends Omit<TextFieldProps, 'label' | 'value' | 'ref'> {
  field: CvTextField;
  inputRef: RefObject<TextInput | null>;
  /** Set when Save or Share was stopped by this field. */
  isFocusRequested: boolean;
}

/** A text field that types straight into the draft. */
export function DraftField({ field, inputRef, isFocusRequested, ...props }: DraftFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const dispatch = useAppDispatch();
  const getErrorMessage = useFieldErrorMessage();
  const value = useAppSelector(state => selectDraftCv(state)[field]);
  const isTyping = useAppSelector(state => state.draft?.typingField === field);
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    if (!isFocusRequested) {
      return undefined;
    }
    setWasRequested(true);
    const timer = setTimeout(() => {
      inputRef.current?.focus();
      navigation.setParams({ focusField: undefined });
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isFocusRequested, navigation]);

  // Not `Keyboard.dismiss`, which would also blur a field that the next screen has just focused.
  useFocusEffect(useCallback(() => () => inputRef.current?.blur(), [inputRef]));

  function findError(): string | undefined {
    if (isTyping) {
      return undefined;
    }
    const isNameMissing = field === 'fullName' && value === '' && wasRequested;
    return isNameMissing
      ? t('editor.nameRequired')
      : getErrorMessage(findTextFieldError(field, value));
  }

  return (
    <TextField
      ref={inputRef}
      label={t(`common.fields.${field}`)}
      value={value ?? ''}
      error={findError()}
      onChangeText={text => dispatch(fieldTyped({ field, text }))}
      onBlur={() => dispatch(typingEnded())}
      {...props}
    />
  );
}
