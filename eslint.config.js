const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'providers',
  'stores',
  'widgets',
  'lib',
  'services',
  'constants',
  'types',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  // Native adapters are composed by the entry points and may import the widget layouts.
  target: layer === 'services' ? './src/services/*.ts' : `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const nativeAdapterZone = {
  target: LAYERS.filter((layer) => layer !== 'services').map((layer) => `./src/${layer}`),
  from: './src/services/native',
};

// Metro bundles everything that a package index exports. For zod that is 500 KB, mostly locales.
const PACKAGE_INDEXES = [
  'zod',
  'lodash',
  'date-fns',
  '@expo/vector-icons',
  '@hookform/resolvers/zod',
].map((name) => ({
  name,
  message: 'Import a subpath, such as zod/v3, lodash/chunk or @hookform/resolvers/standard-schema.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    files: ['*.js', '**/*.mjs', 'dev/*.js', 'plugins/**', 'scripts/**', 'test/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, nativeAdapterZone, { target: './src', from: ['./dev', './test'] }],
        },
      ],
      'no-restricted-imports': ['error', { paths: PACKAGE_INDEXES }],
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'document', 'window', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatRange'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: HERMES_MESSAGE,
        })),
        ...[
          'PluralRules',
          'ListFormat',
          'RelativeTimeFormat',
          'Segmenter',
          'Locale',
          'DisplayNames',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: PACKAGE_INDEXES, patterns: [{ regex: '^(react|expo|@expo)($|[-/])' }] },
      ],
    },
  },
]);
