import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

/** While `isLocked`, neither a back button nor a back gesture leaves the screen. */
export function useNavigationLock(isLocked: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(isLocked, () => {});

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isLocked });
  }, [navigation, isLocked]);
}
