const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const notOnHermes = 'Hermes does not have it.';

module.exports = typescript.config(
  { ignores: ['dist', '.cache', 'data', 'android', 'ios'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.test.*', 'test/**', 'e2e/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['e2e/**', 'bench/**', 'scripts/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/{app,model}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: notOnHermes },
        { object: 'Intl', property: 'RelativeTimeFormat', message: notOnHermes },
        { object: 'Intl', property: 'DisplayNames', message: notOnHermes },
        { object: 'Intl', property: 'ListFormat', message: notOnHermes },
        { property: 'toSorted', message: notOnHermes },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: notOnHermes },
        {
          selector: 'ImportDeclaration[source.value="zod"][importKind="value"] > ImportSpecifier[imported.name="z"]',
          message: 'Write `import * as z`: the named import keeps all of zod in the web build.',
        },
      ],
    },
  },
);
