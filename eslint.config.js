const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const forbidImports = (target, sources) => ({ target, from: sources });
const REACT_LAYERS = ['src/screens', 'src/navigation', 'src/components', 'src/hooks'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/api', 'test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports(['src', 'index.js'], ['dev', 'test', 'e2e', 'bench']),
            forbidImports(['src/components', 'src/hooks'], ['src/screens']),
            forbidImports('src/context', REACT_LAYERS),
            forbidImports(['src/services', 'src/domain'], [...REACT_LAYERS, 'src/context']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['test/**', 'e2e/**', 'bench/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
]);
