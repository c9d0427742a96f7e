import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import {
  selectDraftCv,
  selectHasUnsavedChanges,
  selectIsDraftOpen,
} from '../../store/draftSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';

/** Asks before any way out of the Editor loses changes, and leaves when the draft is gone. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirmDiscard = useConfirmDiscard();
  const isDraftOpen = useAppSelector(selectIsDraftOpen);

  usePreventRemove(useAppSelector(selectHasUnsavedChanges), async ({ data }) => {
    const { title } = selectDraftCv(store.getState());
    if (await confirmDiscard(t('editor.discardMessage', { title }))) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (!isDraftOpen && navigation.canGoBack()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isDraftOpen, navigation]);

  return null;
}
