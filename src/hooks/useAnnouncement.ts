import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A message that changes with each keystroke is read once, after the typing pauses. */
const ANNOUNCEMENT_DELAY_MS = 500;

function announceMessage(message: string) {
  if (Platform.OS === 'ios') {
    // Without the queue, the errors of one form would interrupt each other.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Has a screen reader read `message` when it appears or changes, unless another screen is on top.
 * `aria-live` cannot do it: iOS has no live regions, and Android flattens the view that carries it.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message === undefined) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (navigation?.isFocused() ?? true) {
        announceMessage(message);
      }
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message, navigation]);
}
