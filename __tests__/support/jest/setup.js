require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();
// Reanimated creates its frame callback registry in a timer, which Testing Library's import clears.
jest.runOnlyPendingTimers();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, so Reanimated and the bottom sheet warn for each list.
const MISSING_NATIVE_VIEW = /animatedRef is not initialized|find the scrollable node handle id/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!MISSING_NATIVE_VIEW.test(message)) {
    printWarning(message, ...details);
  }
};
