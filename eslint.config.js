const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers that are listed before it.
const LAYERS = [
  ['constants', 'lib'],
  ['services'],
  ['audio', 'db'],
  ['store'],
  ['hooks', 'components', 'modals', 'screens', 'navigation', 'App.tsx'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(index + 1).flat(),
  message: 'Imports point one way: screens, store, audio and db, services, lib.',
}));

const DEVICE_PACKAGES = {
  group: [
    'react-native-audio-api',
    'react-native-haptic-feedback',
    '@dr.pogodin/react-native-fs',
    'expo-audio',
    'expo-file-system',
    'expo-haptics',
    'expo-keep-awake',
    'expo-splash-screen',
    'expo-sqlite',
    'expo-system-ui',
  ],
  message: 'Device libraries are imported only by src/device.',
};

const UI_PACKAGES = {
  regex: '^(react|react-native|react-native-reanimated|expo.*)$',
  message: 'This layer must not depend on React or React Native.',
};

const BARREL_PACKAGES = {
  regex: '^(date-fns|lucide-react-native|@expo-google-fonts/rubik)$',
  allowTypeImports: true,
  message: 'Import the submodule: Metro bundles everything that the package root exports.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // TypeScript checks these, and the rules parse every dependency to do so again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
            { target: LAYERS.flat(), from: './src/device', message: 'Only an entry imports it.' },
            { target: './src/device', from: LAYERS.slice(2).flat() },
            { target: './src/audio', from: './src/db' },
            { target: './src/db', from: './src/audio' },
            {
              target: './src/store/**/*Store.ts',
              from: './src/store/**/*Store.ts',
              message: 'Stores share state through StoreContext.',
            },
          ],
        },
      ],
    },
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/**'],
    rules: restrictImports(DEVICE_PACKAGES, BARREL_PACKAGES),
  },
  {
    files: ['src/{constants,lib,services,audio,db,store}/**/*.ts'],
    rules: restrictImports(DEVICE_PACKAGES, BARREL_PACKAGES, UI_PACKAGES),
  },
]);
