import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

/** From top to bottom. A layer imports only the layers below it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'lib', 'constants', 'locales'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const toolingImports = {
  regex: '^(@/|@traklin/|\\./|(\\.\\./)+)(dev|test|bench)/',
  message: 'Source must not import dev/, test/ or bench/.',
};
const serverImports = {
  regex: '^(@traklin/server|node:)',
  message: 'This code runs on the phone.',
};
const appImports = { regex: '^@/', message: 'Workspaces must not import the app.' };
const nativeImports = {
  group: [
    '@/lib/device/native/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sentry/*',
    'expo-file-system',
    'expo-intent-launcher',
    'expo-local-authentication',
    'expo-print',
    'expo-screen-capture',
    'expo-secure-store',
    'expo-sharing',
    'react-native-incall-manager',
    'react-native-webrtc',
    'react-native-webview',
  ],
  allowTypeImports: true,
  message: 'Use the Device that the entry point passes in.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function listLayerRestrictions(layer) {
  const upperLayers = ['start', ...LAYERS.slice(0, LAYERS.indexOf(layer))];
  const upwardImports = {
    regex: `^(@/|(\\.\\./)+)(${upperLayers.join('|')})(/|$)`,
    message: `${layer}/ may import only the layers below it.`,
  };
  return [upwardImports, toolingImports, serverImports];
}

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_GLOBALS = ['structuredClone', 'crypto', 'Buffer', 'document', 'localStorage'];
const WEBRTC_GLOBALS = [
  'MediaStream',
  'RTCIceCandidate',
  'RTCPeerConnection',
  'RTCSessionDescription',
];
const MISSING_METHODS = [
  'toSorted',
  'isWellFormed',
  'toWellFormed',
  'formatRange',
  'throwIfAborted',
];
const MISSING_STATICS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['withResolvers'],
};

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[...MISSING_GLOBALS, ...WEBRTC_GLOBALS].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'localeCompare', message: 'This is slow in Hermes. Use compareNames.' },
    ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
    ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
  ],
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'expo-env.d.ts']),
  expoConfig,
  {
    // TypeScript checks the same, and these rules parse every imported library.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // These rules are for code in which Metro inlines environment variables.
    files: ['bench/**', 'dev/**', 'server/**', 'test/**'],
    ignores: ['dev/browser/**', 'dev/phone/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },

  restrictImports(['index.ts', 'start.tsx'], [toolingImports, serverImports]),
  ...LAYERS.map((layer) =>
    restrictImports([`${layer}/**/*.{ts,tsx}`], [...listLayerRestrictions(layer), nativeImports]),
  ),
  restrictImports(['lib/device/native/**/*.{ts,tsx}'], listLayerRestrictions('lib')),
  restrictImports(['domain/**/*.ts'], [appImports, toolingImports, serverImports]),
  restrictImports(['server/**/*.ts'], [appImports, toolingImports]),

  {
    files: [...LAYERS, 'domain'].map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: hermesRules,
  },
]);
