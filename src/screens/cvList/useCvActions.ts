import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { LIMITS } from '../../generated';
import { useAlert } from '../../hooks/useAlert';
import type { CvRecord } from '../../storage/cvRecord';
import { conflictReopened } from '../../store/conflictSheetSlice';
import { selectCvList } from '../../store/cvSelectors';
import { deleteCv, duplicateCv, openCv } from '../../store/cvThunks';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { createCopyTitle } from './copyTitle';

export interface CvActions {
  editCv(record: CvRecord): void;
  copyCv(record: CvRecord): Promise<void>;
  confirmDeletion(record: CvRecord): Promise<void>;
  reviewConflict(record: CvRecord): void;
  showLimitDialog(): Promise<void>;
}

/** The result is stable, so that a memoized card does not render again. */
export function useCvActions(): CvActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const showAlert = useAlert();
  const showToast = useToast();

  return useMemo(() => {
    function reviewConflict({ id }: CvRecord) {
      dispatch(conflictReopened(id));
    }

    function editCv(record: CvRecord) {
      // The user deleted this CV. It is listed only until the conflict is resolved.
      if (record.pendingMutation === 'delete') {
        reviewConflict(record);
        return;
      }
      dispatch(openCv(record.id));
      navigation.navigate('Editor');
    }

    function showLimitDialog() {
      return showAlert(
        t('cvList.limit.title', { limit: LIMITS.cvCount }),
        t('cvList.limit.message'),
      );
    }

    async function copyCv({ id, cv }: CvRecord) {
      const titles = selectCvList(store.getState()).map(record => record.cv.title);
      const result = await dispatch(
        duplicateCv(id, createCopyTitle(cv.title, t('cvList.copyWord'), titles)),
      );
      if (result === 'limitReached') {
        await showLimitDialog();
      } else if (result === 'storageFailed') {
        showToast({ message: t('cvList.storageFailed'), isError: true });
      } else {
        showToast({ message: t('cvList.duplicated') });
      }
    }

    async function confirmDeletion({ id, cv }: CvRecord) {
      const isConfirmed = await confirm({
        title: t('cvList.confirmDelete.title'),
        message: t('cvList.confirmDelete.message', { title: cv.title }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        // A deletion that meets a newer edit must ask, also after an earlier "Decide later".
        dispatch(conflictReopened(id));
        const result = await dispatch(deleteCv(id));
        showToast({ message: t(`cvList.${result}`), isError: result === 'storageFailed' });
      }
    }

    return { editCv, copyCv, confirmDeletion, reviewConflict, showLimitDialog };
  }, [t, navigation, dispatch, store, confirm, showAlert, showToast]);
}
