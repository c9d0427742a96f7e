import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import {
  selectDraftCv,
  selectHasUnsavedChanges,
  selectIsDraftOpen,
  selectIsSaving,
} from '../../store/draftSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';

/** Asks before any way out of the Editor loses changes, and leaves when the draft is gone. */
export function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirmDiscard = useConfirmDiscard();
  const isDraftOpen = useAppSelector(selectIsDraftOpen);
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const isSaving = useAppSelector(selectIsSaving);
  const deferredAction = useRef<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaving) {
      deferredAction.current = data.action;
      return;
    }
    const { title } = selectDraftCv(store.getState());
    if (await confirmDiscard(t('editor.discardMessage', { title }))) {
      navigation.dispatch(data.action);
    }
  });

  // Leaving during a save waits for the write, and is cancelled if changes remain unsaved.
  useEffect(() => {
    const action = deferredAction.current;
    if (isSaving || action === null) {
      return;
    }
    deferredAction.current = null;
    if (!hasUnsavedChanges) {
      navigation.dispatch(action);
    }
  }, [isSaving, hasUnsavedChanges, navigation]);

  useEffect(() => {
    if (!isDraftOpen && navigation.canGoBack()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isDraftOpen, navigation]);

  return null;
}
