import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/DialogProvider';
import { selectUnsyncedChangeCount } from '../../store/cvSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { useNavigationLock } from './useNavigationLock';

export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsyncedCount = useAppSelector(selectUnsyncedChangeCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  // A CV saved while the server is slow to answer would be erased without a warning.
  useNavigationLock(isSigningOut);

  async function confirmSignOut() {
    const isConfirmed = await confirm(
      unsyncedCount > 0
        ? {
            title: t('settings.signOut.unsyncedTitle'),
            message: t('settings.signOut.unsyncedMessage', { count: unsyncedCount }),
            confirmLabel: t('settings.signOut.unsyncedAction'),
            isDestructive: true,
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          },
    );
    if (isConfirmed) {
      setIsSigningOut(true);
      await dispatch(signOut());
    }
  }

  return { isSigningOut, confirmSignOut };
}
