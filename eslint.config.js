const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer imports only from the layers after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'context'],
  ['services'],
  ['theme', 'utils'],
];
const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));
const productionZone = {
  target: ['./src', './App.tsx', './index.ts'],
  from: ['./dev', './e2e', './test', './server'],
};

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'playwright-report', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [productionZone, ...layerZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  // React Navigation's getComponent and jest.mock factories load modules with require.
  {
    files: ['src/navigation/*.{ts,tsx}', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
