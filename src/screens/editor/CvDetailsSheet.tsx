import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CvTitleField } from '../../components/CvTitleField';
import { LanguageControl } from '../../components/LanguageControl';
import { Sheet } from '../../components/Sheet';
import { normalizeLine } from '../../cv/normalization';
import { findTitleError } from '../../cv/validation';
import { useServices } from '../../hooks/useServices';
import { selectDraftCv } from '../../store/draftSelectors';
import { draftEdited } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';

interface CvDetailsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CvDetailsSheet({ isOpen, onClose }: CvDetailsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('editor.details')} isOpen={isOpen} onClose={onClose}>
      <CvDetailsForm onDone={onClose} />
    </Sheet>
  );
}

function CvDetailsForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const cv = useAppSelector(selectDraftCv);
  const [title, setTitle] = useState(cv.title);
  const [language, setLanguage] = useState(cv.language);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const titleError = findTitleError(title);

  function submitForm() {
    if (titleError) {
      haptics.playEffect('error');
      setHasSubmitted(true);
    } else {
      dispatch(draftEdited({ cv: { title: normalizeLine(title), language } }));
      onDone();
    }
  }

  return (
    <>
      <CvTitleField
        value={title}
        error={hasSubmitted ? titleError : undefined}
        onChangeText={setTitle}
      />
      <LanguageControl label={t('common.cvLanguage')} value={language} onChange={setLanguage} />
      <AppText variant="secondary" color="mutedText" style={styles.note}>
        {t('editor.languageNote')}
      </AppText>
      <Button label={t('common.done')} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});
