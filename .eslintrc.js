// Highest layer first. A layer imports only from itself and the layers below.
const layers = [
  ['dev'],
  ['app'],
  ['views'],
  ['components'],
  ['documents'],
  ['helpers', 'i18n'],
  ['store'],
  ['device/phone'],
  ['device/ports'],
  ['content'],
  ['domain'],
];

const toPaths = directories => directories.map(directory => `./${directory}`);

const layerZones = layers.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(layers.slice(0, index + 1).flat()),
  message: 'Imports point down the layer list in .eslintrc.js.',
}));

const adapterZone = {
  target: toPaths(layers.flat().filter(layer => layer !== 'device/phone')),
  from: './device/phone',
  message: 'Only index.js imports the phone adapters.',
};

const testSupportZone = {
  target: toPaths([...layers.flat(), 'index.js']),
  from: toPaths(['testing', 'e2e', 'bench']),
  message: 'Source does not import test or benchmark code.',
};

const entryZone = {
  target: './index.js',
  from: './dev',
  message: 'The release entry does not import dev/.',
};

const nativeOnlyPackages = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-navigation',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
  'react-native-zip-archive',
].map(name => ({name, message: 'Use the port in device/ports.'}));

const subpathOnlyPackages = ['react-native-ui-lib', 'date-fns'].map(name => ({
  name,
  message: `Import by subpath: ${name}/<module>.`,
}));

const networkImports = {
  name: 'react-native-svg',
  importNames: ['SvgUri', 'SvgFromUri'],
  message: 'These components call fetch.',
};

const missingInHermes = 'Hermes does not implement this.';
const offlineOnly = 'The app makes no network calls.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'test-results', '!.*.js'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/extensions': ['.ts', '.tsx', '.js'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, adapterZone, testSupportZone, entryZone]},
    ],
    'no-restricted-imports': [
      'error',
      {paths: [...nativeOnlyPackages, ...subpathOnlyPackages, networkImports]},
    ],
    'no-restricted-globals': [
      'error',
      ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
        name,
        message: missingInHermes,
      })),
      ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
        name,
        message: offlineOnly,
      })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        {property: 'toSorted'},
        {property: 'formatToParts'},
        {object: 'Object', property: 'groupBy'},
        {object: 'Map', property: 'groupBy'},
        {object: 'Intl', property: 'DisplayNames'},
        {object: 'Intl', property: 'ListFormat'},
        {object: 'Intl', property: 'Locale'},
        {object: 'Intl', property: 'RelativeTimeFormat'},
        {object: 'Intl', property: 'Segmenter'},
      ].map(restriction => ({...restriction, message: missingInHermes})),
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['device/phone/**'],
      rules: {'no-restricted-imports': ['error', {paths: subpathOnlyPackages}]},
    },
    {
      // This code runs in Node or a browser, never in Hermes.
      files: ['{dev,e2e,bench,scripts,testing}/**', '*.test.js'],
      env: {node: true, browser: true, es2022: true},
      rules: {
        'no-restricted-globals': 'off',
        'no-restricted-properties': 'off',
      },
    },
    {
      files: ['testing/**', '*.test.js'],
      env: {jest: true},
      rules: {
        'import/no-restricted-paths': 'off',
        'no-restricted-imports': 'off',
      },
    },
  ],
};
