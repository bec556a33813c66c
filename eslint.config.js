const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NATIVE_ONLY_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@sentry/react-native',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-secure-store',
  'react-native-map-clustering',
  'react-native-maps',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/**/testing/**'];

function forbidImports(directory, sourceDirectories) {
  return { target: `./src/${directory}`, from: sourceDirectories.map((name) => `./src/${name}`) };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.local/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/types/api.generated.ts',
  ]),
  expoConfig,
  {
    // TypeScript already checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './src/testing'] },
            forbidImports('components', ['screens']),
            forbidImports('stores', ['screens', 'components']),
            forbidImports('hooks', ['screens', 'components', 'stores']),
            forbidImports('services', ['screens', 'components', 'stores', 'hooks']),
            forbidImports('adapters', ['screens', 'stores', 'services']),
            forbidImports('domain', [
              'screens',
              'components',
              'stores',
              'hooks',
              'services',
              'adapters',
            ]),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...NATIVE_ONLY_MODULES.map((name) => ({ name, message: 'Use its adapter.' })),
            {
              name: 'react-native',
              importNames: ['Alert', 'AppState', 'Linking'],
              message: 'Use a sheet or an adapter.',
            },
          ],
        },
      ],
    },
  },
]);
