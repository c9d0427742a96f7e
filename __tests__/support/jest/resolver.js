const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Their CommonJS builds break the worklets plugin, so load the source that Metro loads.
const SOURCE_PACKAGES = /^(@gorhom\/bottom-sheet|react-native-(gesture-handler|sortables))(\/|$)/;

function selectSourceEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] ?? manifest.main };
}

module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveForReactNative(path, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: SOURCE_PACKAGES.test(request) ? selectSourceEntry : undefined,
      }),
  });
