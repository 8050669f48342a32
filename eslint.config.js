const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** What each folder of src/ may import besides itself. */
const LAYERS = {
  data: [],
  theme: [],
  lib: ['data'],
  store: ['lib', 'data'],
  hooks: ['theme', 'store', 'lib', 'data'],
  'components/ui': ['theme'],
  components: ['hooks', 'theme', 'store', 'lib', 'data'],
  screens: ['components', 'hooks', 'theme', 'store', 'lib', 'data', 'navigation/types.ts'],
  navigation: ['screens', 'components/ui', 'hooks', 'theme'],
  host: ['store']
};

const SOURCE = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.*'];

const NETWORK_APIS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
  'sendBeacon'
];
const OFFLINE = 'The app makes no network calls.';

/** Node and browsers have these, so no test would notice. tsconfig.json keeps out all that is newer. */
const NOT_ON_HERMES = {
  globals: [{ name: 'Iterator' }],
  properties: [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' }
  ]
};
const lackedByHermes = (api) => ({ ...api, message: "The phones' engine, Hermes, lacks it." });

const STORAGE = {
  name: '@react-native-async-storage/async-storage',
  message: 'Go through the queue in store/storage.'
};
const RESTRICTED_IMPORTS = [
  { name: 'expo/fetch', message: OFFLINE },
  ...['lucide-react-native', '@expo-google-fonts/inter', 'date-fns'].map((name) => ({
    name,
    message: 'Import the one part: the package root bundles them all.'
  }))
];

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type']
    }
  },
  {
    files: ['*.js', '{bench,engines,scripts,testing}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } }
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(LAYERS).map(([layer, allowed]) => ({
            target: `./src/${layer}`,
            from: './src',
            except: [layer, ...allowed].map((path) => `./${path}`)
          }))
        }
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map((name) => ({ name, message: OFFLINE })),
        ...NOT_ON_HERMES.globals.map(lackedByHermes)
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_APIS.map((property) => ({ property, message: OFFLINE })),
        ...NOT_ON_HERMES.properties.map(lackedByHermes)
      ],
      'no-restricted-imports': ['error', { paths: [...RESTRICTED_IMPORTS, STORAGE] }]
    }
  },
  {
    files: ['src/store/storage.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }] }
  },
  {
    files: ['src/{lib,data}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [...RESTRICTED_IMPORTS, STORAGE],
          patterns: [{ regex: '^(react|expo|zustand)', message: 'The rules are pure functions.' }]
        }
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The rules have no clock: take the time as an argument.'
        }
      ]
    }
  }
]);
