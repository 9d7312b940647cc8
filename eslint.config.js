import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const APP_DIRECTORY = 'apps/mobile';
const PRODUCTION_FILES = [`${APP_DIRECTORY}/**/*.{ts,tsx}`, 'packages/*/src/**/*.ts'];
const NON_PRODUCTION_FILES = ['**/*.test.{ts,tsx}', '**/test/**', '**/dev/**'];

/** A module may import its own layer and the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['lib/runtime.ts'],
  ['lib/actions'],
  ['lib/sync', 'lib/reminders'],
  ['lib/photos'],
  ['lib/store', 'lib/storage', 'lib/api'],
].map((layer) => layer.map((modulePath) => `${APP_DIRECTORY}/${modulePath}`));

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message:
      'Imports run one way: app, components, runtime, actions, sync and reminders, store, storage and api.',
  })),
  { target: 'packages', from: 'apps', message: 'Packages must not depend on the app.' },
  {
    target: ['apps', 'packages'],
    from: 'server',
    message: 'The app and the server share only openapi.json.',
  },
];

const HERMES_MESSAGE = 'Hermes lacks this API on iOS or Android, although Node and browsers have it.';
const MISSING_INTL_PROPERTIES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const MISSING_METHODS = ['formatRange', 'formatToParts', 'toSorted'];
const MISSING_NUMBER_FORMAT_OPTIONS = ['compactDisplay', 'notation', 'signDisplay'];

export default defineConfig(
  // The server has its own ESLint configuration.
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', `${APP_DIRECTORY}/lib/api/generated`]),
  expoConfig,
  {
    // Parsing every dependency's exports is slow, and the type checker already verifies them.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: PRODUCTION_FILES,
    ignores: NON_PRODUCTION_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      'no-restricted-imports': [
        'error',
        {
          paths: ['@expo/vector-icons', '@expo/vector-icons/Ionicons'].map((name) => ({
            name,
            message: 'This import bundles whole icon fonts. Use Icon from components/ui.',
          })),
          patterns: [
            { regex: '^\\..*/(dev|test)(/|$)', message: 'Production code must not import dev/ or test/.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_PROPERTIES.map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_NUMBER_FORMAT_OPTIONS.map((option) => ({
          selector: `ObjectExpression > Property[key.name="${option}"]`,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` callback is not React's hook.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
);
