const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = [
  '**/__tests__/**',
  'test/**',
  'dev/screenshots/**',
  'dev/benchmarks/screens/**',
];

const DEVICE_PACKAGES = [
  '@maplibre/maplibre-react-native',
  'expo-audio',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-local-authentication',
  'expo-localization',
  'expo-location',
  'expo-media-library',
  'expo-print',
  'expo-screen-capture',
  'expo-sharing',
  'expo-sqlite',
  'expo-task-manager',
  'expo-video',
  'expo-video-thumbnails',
  'react-native-view-shot',
];
const UI_PACKAGES = ['react', 'react-native*', 'expo', 'expo-*', '@expo/*', 'zustand$'];

/** Forbids `files` to import from the project's `directories` or from `packages`. */
function restrictImports(files, directories, packages = []) {
  const packagePattern = packages.map((name) => name.replace('*', '.*')).join('|');
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+|\\./)(${directories.join('|')})/`,
      message: 'This import crosses a layer boundary; see docs/architecture.md.',
    },
    { regex: '^node:', message: 'Product code runs on Hermes, which has no Node modules.' },
  ];
  if (packages.length > 0) {
    patterns.push({
      regex: `^(${packagePattern})(/|$)`,
      message: 'This package belongs to another layer; see docs/architecture.md.',
    });
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'output', 'ios', 'android']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      // Otherwise `@/` counts as external inside the dev workspaces.
      'import/internal-regex': '^@/',
    },
    rules: {
      'no-empty': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and the plugin parses every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  restrictImports(
    ['lib/**'],
    ['app', 'components', 'adapters', 'modules', 'dev', 'test'],
    [...UI_PACKAGES, ...DEVICE_PACKAGES],
  ),
  restrictImports(
    ['components/**'],
    ['app', 'adapters', 'modules', 'dev', 'test'],
    DEVICE_PACKAGES,
  ),
  restrictImports(['app/**'], ['lib', 'adapters', 'modules', 'dev', 'test'], DEVICE_PACKAGES),
  restrictImports(['adapters/**', 'modules/**'], ['app', 'components', 'dev', 'test']),
  restrictImports(['index.ts'], ['dev', 'test']),
]);
