import type { Appearance, Language } from '../../generated';

export interface Device {
  /** The supported language that best matches the system settings. */
  getPreferredLanguage(): Language;
  /** Makes system surfaces, such as the keyboard and the share sheet, follow the app's theme. */
  setAppearance(appearance: Appearance): void;
  openAppSettings(): Promise<void>;
  /** Opens the app store's page for managing subscriptions. */
  openSubscriptionSettings(): Promise<void>;
  /** Calls `listener` each time the app returns to the foreground. Returns an unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}
