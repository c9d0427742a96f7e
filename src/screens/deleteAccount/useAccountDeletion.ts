import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/sessionThunks';
import { useNavigationLock } from '../settings/useNavigationLock';

/** Holds the user on the screen during the request. On success the whole navigator unmounts. */
export function useAccountDeletion() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const isDeleting = status === 'deleting';

  useNavigationLock(isDeleting);

  async function startDeletion() {
    Keyboard.dismiss();
    setStatus('deleting');
    if ((await dispatch(deleteAccount())) === 'failed') {
      haptics.playEffect('error');
      setStatus('failed');
    }
  }

  return { isDeleting, hasFailed: status === 'failed', startDeletion };
}
