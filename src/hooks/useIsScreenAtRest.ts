import { useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

/** Whether the screen is focused and not in a transition, during which heavy drawing drops frames. */
export function useIsScreenAtRest(): boolean {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const isFocused = useIsFocused();
  const [isInTransition, setIsInTransition] = useState(false);

  useEffect(
    () => navigation.addListener('transitionStart', () => setIsInTransition(true)),
    [navigation],
  );
  useEffect(
    () => navigation.addListener('transitionEnd', () => setIsInTransition(false)),
    [navigation],
  );

  return isFocused && !isInTransition;
}
