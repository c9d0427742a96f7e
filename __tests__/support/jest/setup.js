require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated creates its frame callback registry in a timer, which must fire before a test
// switches to fake timers.
beforeAll(() => new Promise(resolve => setTimeout(resolve, 0)));
