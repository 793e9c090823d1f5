const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Imports point down this list, never up. */
const LAYERS = ['app', 'features', 'components', 'hooks', 'state', 'services', 'data', 'i18n', 'domain'];
const folders = (names) => names.map((name) => `./src/${name}`);
const TESTS = ['**/__tests__/**', 'src/testing/**', 'e2e/**', 'bench/**'];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo'] },
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['{src,server}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./src/${layer}`,
              from: folders(LAYERS.slice(0, index + 1)),
            })),
            { target: './src/components', from: './src/state', message: 'Shared controls know no store.' },
            {
              target: folders(['app', 'features', 'components', 'hooks']),
              from: ['./src/data', './src/state/database.ts'],
              message: 'Screens reach data only through the stores.',
            },
            { target: './src', from: ['./server', './src/testing'] },
            { target: './server', from: './src', except: ['./domain'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'zustand'] }] },
  },
  {
    files: ['*.js', '{scripts,plugins,server}/**', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  // Playwright's fixtures have a `use` of their own.
  { files: ['e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
