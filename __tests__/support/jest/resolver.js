const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Their CommonJS builds break the worklets plugin, so load the source that Metro loads.
const SOURCE_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-gesture-handler',
  'react-native-sortables',
];

function selectSourceEntry(manifest) {
  return SOURCE_PACKAGES.includes(manifest.name)
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveForReactNative(path, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectSourceEntry,
      }),
  });
