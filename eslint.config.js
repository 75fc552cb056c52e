const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only those after it.
const LAYERS = ['screens', 'components', 'hooks', 'store', 'services'];
const LEAF_DIRECTORIES = ['theme', 'i18n', 'types', 'utils'];

function resolveSourcePaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const restrictedImportZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts', './server'] },
  {
    target: resolveSourcePaths(['navigation', 'screens', 'components']),
    from: ['./src/store', './src/hooks/useStores.ts'],
    message: 'Use the hook of that store, such as useSession.',
  },
  { target: resolveSourcePaths(LAYERS), from: './src/navigation' },
  {
    target: resolveSourcePaths(LEAF_DIRECTORIES),
    from: resolveSourcePaths(['navigation', ...LAYERS]),
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: resolveSourcePaths(LAYERS.slice(0, index + 1)),
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server/.venv', 'server/var']),
  expoConfig,
  { rules: { 'import/no-restricted-paths': ['error', { zones: restrictedImportZones }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
]);
