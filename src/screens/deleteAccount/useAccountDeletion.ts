import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount } from '../../store/sessionThunks';

/** Holds the user on the screen during the request. On success the whole navigator unmounts. */
export function useAccountDeletion() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const isDeleting = status === 'deleting';

  usePreventRemove(isDeleting, () => {});

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isDeleting });
  }, [navigation, isDeleting]);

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
