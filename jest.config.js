const NODE_DIRECTORIES = ['api', 'cv', 'pdf', 'storage', 'store'];

// Packages that ship ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/__tests__'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

module.exports = {
  // With a cold cache, the first screen test pays for transforming the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_DIRECTORIES.map(name => `<rootDir>/__tests__/${name}/**/*.test.ts`),
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      // Time passes only while a test waits, so the machine's speed cannot change a result.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
      },
      resolver: '<rootDir>/__tests__/support/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/jest/setup.js'],
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [`/__tests__/(${NODE_DIRECTORIES.join('|')})/.*\\.ts$`],
    },
  ],
};
