import { Appearance, AppState, Linking, Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import type { Language } from '../../generated';
import type { Device } from './types';

const LANGUAGES: Language[] = ['en', 'tr'];

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export const nativeDevice: Device = {
  getPreferredLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },

  openAppSettings: () => Linking.openSettings(),

  openSubscriptionSettings: () =>
    Linking.openURL(
      Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL,
    ),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
