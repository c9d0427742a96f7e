import type { Device } from '../../../src/adapters/device/types';
import { showSystemDialog } from './systemDialog';

function showSettingsScreen(title: string) {
  void showSystemDialog(title, close => (
    <>
      <p>A phone opens this system screen here.</p>
      <button onClick={() => close(null)}>Back to Sayfa</button>
    </>
  ));
}

export function createFakeDevice(): Device {
  return {
    getPreferredLanguage: () => (navigator.language.startsWith('tr') ? 'tr' : 'en'),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    openAppSettings: async () => showSettingsScreen('App settings'),
    openSubscriptionSettings: async () => showSettingsScreen('Subscription settings'),
    subscribeToForeground(listener) {
      function handleVisibilityChange() {
        if (document.visibilityState === 'visible') {
          listener();
        }
      }
      document.addEventListener('visibilitychange', handleVisibilityChange);
      return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
    },
  };
}
