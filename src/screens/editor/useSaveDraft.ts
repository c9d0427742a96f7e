import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToast } from '../../components/ToastProvider';
import { findInvalidTextField } from '../../cv/validation';
import { LIMITS } from '../../generated';
import { useAlert } from '../../hooks/useAlert';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { selectSyncStatus } from '../../store/cvSelectors';
import { saveDraft } from '../../store/cvThunks';
import { selectDraftCv } from '../../store/draftSelectors';
import { typingEnded } from '../../store/draftSlice';
import { useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/types';

function selectHasDraftConflict(state: RootState): boolean {
  return state.draft !== null && selectSyncStatus(state, state.draft.cvId) === 'conflict';
}

/** Returns the Save action: it leads to the first invalid field, or saves and reports the result. */
export function useSaveDraft(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const store = useAppStore();
  const { haptics } = useServices();
  const showAlert = useAlert();
  const showToast = useToast();

  return async () => {
    store.dispatch(typingEnded());
    const invalidField = findInvalidTextField(selectDraftCv(store.getState()));
    if (invalidField !== undefined) {
      haptics.playEffect('error');
      navigation.setParams({ focusField: invalidField });
      return;
    }
    Keyboard.dismiss();
    const result = await store.dispatch(saveDraft());
    haptics.playEffect(result === 'saved' ? 'success' : 'error');
    if (result === 'saved') {
      // An unresolved conflict opens its sheet again, and the toast would cover the question.
      if (!selectHasDraftConflict(store.getState())) {
        showToast({ message: t('editor.saved') });
      }
      return;
    }
    await showAlert(
      t('editor.saveFailed.title'),
      t(`editor.saveFailed.${result}`, { limit: LIMITS.cvCount }),
    );
  };
}
