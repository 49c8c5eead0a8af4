const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'domain'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.{spec,screenshots,benchmark}.ts'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: ['dev', 'e2e', ...LAYERS.slice(0, index)].map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dev/dist', '**/.expo', 'types/api.ts']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and each rule parses every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // A browser draws such text, so the preview hides the fault.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name='View'] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'React Native cannot render text directly inside a View. Use AppText.',
        },
      ],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
]);
