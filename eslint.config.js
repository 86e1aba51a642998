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
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[property.name="toSorted"]',
          'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
        ].map((selector) => ({ selector, message: 'Not every Hermes release implements this.' })),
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
