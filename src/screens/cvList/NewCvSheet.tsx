import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { CvTitleField } from '../../components/CvTitleField';
import { LanguageControl } from '../../components/LanguageControl';
import { Sheet } from '../../components/Sheet';
import { normalizeLine } from '../../cv/normalization';
import { findTitleError } from '../../cv/validation';
import { type Language } from '../../generated';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { SPACING } from '../../theme';
import { StartModePicker, type StartMode } from './StartModePicker';

export interface NewCv {
  title: string;
  language: Language;
  startMode: StartMode;
}

interface NewCvSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onCreate: (newCv: NewCv) => void;
}

export function NewCvSheet({ isOpen, onClose, onCreate }: NewCvSheetProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // Outlives the form, so that a sheet dragged down by accident reopens with the typed title.
  const typedTitleRef = useRef('');

  // Under reduced motion the sheet reports that it is open one frame before it is drawn there.
  function focusTitle() {
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  function handleSubmit(newCv: NewCv) {
    // The button can still be pressed while the sheet slides away.
    if (isOpen) {
      typedTitleRef.current = '';
      onCreate(newCv);
    }
  }

  return (
    <Sheet title={t('cvList.newCv')} isOpen={isOpen} onClose={onClose} onOpened={focusTitle}>
      <NewCvForm inputRef={inputRef} typedTitleRef={typedTitleRef} onSubmit={handleSubmit} />
    </Sheet>
  );
}

interface NewCvFormProps {
  inputRef: RefObject<TextInput | null>;
  typedTitleRef: RefObject<string>;
  onSubmit: (newCv: NewCv) => void;
}

function NewCvForm({ inputRef, typedTitleRef, onSubmit }: NewCvFormProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [title, setTitle] = useState(typedTitleRef.current);
  const [language, setLanguage] = useState(useLanguage());
  const [chosenMode, setChosenMode] = useState<StartMode>('blank');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const startMode = isOnline ? chosenMode : 'blank';
  const titleError = findTitleError(title);

  function changeTitle(text: string) {
    typedTitleRef.current = text;
    setTitle(text);
  }

  function submitForm() {
    if (titleError) {
      haptics.playEffect('error');
      setHasSubmitted(true);
      inputRef.current?.focus();
    } else {
      onSubmit({ title: normalizeLine(title), language, startMode });
    }
  }

  return (
    <>
      <CvTitleField
        ref={inputRef}
        value={title}
        error={hasSubmitted ? titleError : undefined}
        onChangeText={changeTitle}
      />
      <LanguageControl label={t('common.cvLanguage')} value={language} onChange={setLanguage} />
      <StartModePicker value={startMode} isOnline={isOnline} onChange={setChosenMode} />
      <Button label={t('cvList.newCvSheet.create')} onPress={submitForm} style={styles.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: SPACING.xs },
});
