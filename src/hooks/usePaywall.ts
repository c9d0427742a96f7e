import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectIsPro } from '../store/accountSelectors';
import { useAppStore } from '../store/hooks';

type PaywallReason = ReactNavigation.RootParamList['Paywall']['reason'];

/**
 * Returns a function that opens the Paywall and resolves when it has closed: to `true` when the
 * user is Pro and back on the calling screen, which then continues its action.
 */
export function usePaywall(): (reason: PaywallReason) => Promise<boolean> {
  const navigation = useNavigation();
  const store = useAppStore();
  return useCallback(
    reason =>
      new Promise(resolve => {
        const unsubscribe = navigation.addListener('state', () => {
          if (!navigation.getState()?.routes.some(route => route.name === 'Paywall')) {
            unsubscribe();
            resolve(navigation.isFocused() && selectIsPro(store.getState(), Date.now()));
          }
        });
        navigation.navigate('Paywall', { reason });
      }),
    [navigation, store],
  );
}
