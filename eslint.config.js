const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only its own directory and the layers before it. */
const LAYERS = [
  ['src/rhythm', 'src/theme'],
  ['src/training', 'src/setlist'],
  ['src/audio', 'src/i18n'],
  ['src/storage'],
  ['src/state', 'src/components'],
  ['src/screens', 'src/platform'],
  ['app'],
];
const REACT_FREE_FILES = ['src/{rhythm,training,setlist,audio,storage}/**'];
const SHIPPED_FILES = ['index.ts', '{app,modules,src}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  directories.map((target) => ({
    target,
    from: [...new Set([...LAYERS.slice(layerIndex).flat(), 'src/platform'])].filter(
      (directory) => directory !== target,
    ),
  })),
);
const toolingZone = {
  target: ['index.ts', 'app', 'modules', 'src'],
  from: ['bench', 'dev', 'e2e', 'scripts', 'test'],
};

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', '**/.expo']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
        },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: REACT_FREE_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
]);
