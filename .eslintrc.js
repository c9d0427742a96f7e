const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-app-auth',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-pdf',
  'react-native-share',
];

/** Top to bottom. A directory of src/ imports only from its own layer and the layers below. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks', 'theme'],
  ['store'],
  ['api', 'storage', 'pdf'],
  ['cv'],
];

const NATIVE_ADAPTERS = ['src/adapters/*/native*', 'src/adapters/createNativeServices.*'];

const layerZones = LAYERS.flatMap((layer, index) =>
  index === 0
    ? []
    : {
        target: layer.map(name => `src/${name}`),
        from: LAYERS.slice(0, index).flatMap(names => names.map(name => `src/${name}`)),
        message: 'Imports run one way; see LAYERS in .eslintrc.js.',
      },
);

const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: 'Only a native adapter imports a device library. Use the Services interface.',
};

// Node and Chromium have these APIs, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  ' > CallExpression.object[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!="Object"]';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'Iterator', 'Buffer'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    { name: 'URL', message: "React Native's URL does not validate. Use a regular expression." },
    { name: '__DEV__', message: 'Pass development behaviour in from an entry point in dev/.' },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      ...MISSING_INTL_CLASSES.map(property => ({ object: 'Intl', property })),
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { property: 'toSorted' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/server',
    '/src/generated',
    '/assets',
    '/captures',
    '/ios',
    '/android',
    'build',
  ],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } } },
  rules: {
    'func-style': ['error', 'declaration'],
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          {
            target: ['src', 'App.tsx', 'index.js'],
            from: ['dev', '__tests__', 'e2e', 'scripts', 'server'],
            message: 'Production code imports only production code.',
          },
          {
            target: ['src/!(adapters)/**', 'App.tsx', 'dev/*/**'],
            from: NATIVE_ADAPTERS,
            message: 'Only the phone entry points import native adapters.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      rules: { ...hermesRules, 'import/no-default-export': 'error' },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
      excludedFiles: NATIVE_ADAPTERS,
      rules: { 'no-restricted-imports': ['error', { patterns: [deviceLibraryPattern] }] },
    },
    {
      files: ['src/{cv,pdf}/**/*.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['react', 'react-*', '@react-*', 'node:*'],
                message: 'src/cv and src/pdf are pure TypeScript.',
              },
            ],
          },
        ],
      },
    },
    {
      // Playwright's `use` callback is not a React hook.
      files: ['e2e/**/*.ts'],
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
  ],
};
