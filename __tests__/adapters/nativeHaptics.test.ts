import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from '../../src/adapters/haptics/nativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])("plays %s as %s, subject to the system's haptics setting", (effect, feedbackType) => {
  nativeHaptics.playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
