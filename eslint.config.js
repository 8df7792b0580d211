const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** From top to bottom: a layer imports only from those below it. */
const layers = [
  'app',
  'src/components',
  'src/hooks',
  'src/jobs',
  'src/store',
  'src/services',
  'src/data',
  'src/domain',
];

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  { target: ['src/theme', 'src/config'], from: layers },
  { target: 'src/components/ui', from: 'src', except: ['./components/ui', './theme'] },
];

module.exports = defineConfig([
  { ignores: ['.expo', 'dist', 'dist-phones', 'android', 'ios', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { extensions: ['.ts', '.tsx', '.js', '.d.ts'] } },
    },
  },
  // In the source the compiler checks what libraries export, in a fraction of the time.
  { files: ['**/*.{ts,tsx}'], settings: { 'import/ignore': ['node_modules'] } },
  {
    files: ['app/**', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'zustand'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind=let]',
          message: 'The domain keeps no state.',
        },
      ],
    },
  },
  {
    files: ['src/tests/**', 'e2e/**', 'bench/**', 'plugins/**', 'scripts/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, phone: 'readonly' } },
  },
]);
