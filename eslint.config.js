const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only the layers after it. Type-only imports are exempt.
const LAYERS = [
  'App',
  'store',
  'navigation',
  'screens',
  'features',
  'components',
  'api',
  'services',
  'hooks',
  'theme',
  'i18n',
  'lib',
];

const layerRules = LAYERS.map((layer, index) => ({
  files: [`src/${layer}/**`, `src/${layer}.*`],
  ignores: ['**/*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@/(${LAYERS.slice(0, index).join('|')})(/|$)`,
            allowTypeImports: true,
            message: `${layer} imports lower layers only.`,
          },
          {
            regex: '^(\\.\\./){2}|^@test/',
            message: 'Import product code through @/. The product never imports dev/ or test/.',
          },
          { regex: '^date-fns$', message: 'Import each function by its own path: Metro bundles whole modules.' },
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/api/generated', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        },
      ],
      // tsc checks these, without parsing node_modules a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: {
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@(test)?/',
      'import/resolver': { typescript: true },
    },
  },
  layerRules,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**', '**/*.test.*'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright names a fixture's callback `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
