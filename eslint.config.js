const expo = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const { defineConfig } = require('eslint/config');

// A layer may import only from the layers after it.
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/providers',
  'src/atoms',
  'src/operations',
  'src/storage',
  'src/device',
  'src/utils',
  'src/lib'
];
const zones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'tests', 'e2e', 'scripts', 'bench'],
  message: 'Imports point only down the list of layers.'
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' }
].map((use) => ({ ...use, message: 'Hermes lacks this.' }));

const CLOCK_READS = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.object.name='DateTime'][callee.property.name=/^(now|local)$/]"
].map((selector) => ({ selector, message: 'Read the time from the injected clock.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', '.cache', 'test-results'] },
  expo,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'simple-import-sort/imports': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off'
    }
  },
  {
    files: ['{app,src,scripts,bench,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error'
    }
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...CLOCK_READS]
    }
  },
  { files: ['src/device/clock/*'], rules: { 'no-restricted-syntax': 'off' } },
  { files: ['src/device/log.ts'], rules: { 'no-console': 'off' } },
  { files: ['*.js', 'plugins/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } }
]);
