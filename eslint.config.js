const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP = 'apps/mobile';
const TEST_FILES = ['**/*.test.*', `${APP}/testing/**`, 'test/e2e/**', 'test/screenshots/**'];

// From highest to lowest. A layer imports only from itself and from the layers after it.
const APP_LAYERS = [
  ['app'],
  ['components', 'hooks', 'providers'],
  ['stores'],
  ['services'],
  ['utils'],
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `${APP}/${directory}`),
  from: APP_LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `${APP}/${directory}`),
  message: 'Imports flow routes -> components and hooks -> stores -> services -> utils.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.*',
    'server',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    // tsc resolves names and members, and is much faster at it.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: APP,
              from: ['dev', 'test', `${APP}/testing`],
              message: 'The app receives stand-ins through <App services>.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted; sort a copy.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks Intl.PluralRules.' },
        { object: 'Alert', property: 'alert', message: 'Use ConfirmDialog.' },
      ],
    },
  },
  {
    files: [`${APP}/utils/**/*.ts`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|axios|node:)',
              message: 'utils/ is pure: no React, Expo or I/O.',
            },
          ],
        },
      ],
    },
  },
]);
