import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const nativeHaptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
