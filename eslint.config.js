import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**', 'apps/mobile/test/**'];

const forbid = (message, ...group) => ({ group, message });
const above = (...folders) =>
  forbid(
    'Imports run one way: see docs/architecture.md.',
    ...folders.flatMap((name) => [`**/../${name}`, `**/../${name}/**`]),
    ...folders.flatMap((name) => [`@/${name}`, `@/${name}/**`]),
  );

const serverRules = [
  forbid('The server never imports the app.', '@finance-habit/mobile*'),
  forbid(
    'Production never imports the stand-in.',
    '**/testing',
    '**/testing/*',
  ),
];
const appRules = [
  forbid('The app never imports the server.', '@finance-habit/server*'),
  forbid('Features meet only through their index.', '@/features/*/*'),
  {
    group: ['@finance-habit/contract', 'zod'],
    allowTypeImports: true,
    message: 'Import only types: zod would add 540 KB to the app.',
  },
  {
    regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
    allowTypeImports: true,
    message: 'Import by path: the index ships everything.',
  },
];

const boundary = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
  },
});

export default defineConfig([
  { ignores: ['**/dist', '**/.cache', '**/.expo', '**/*.generated.*'] },
  expo,
  {
    // The type check finds these, at a fraction of the cost.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['packages/core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Today is an argument.' },
        { object: 'Math', property: 'random', message: 'Core is pure.' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in the theme.',
        },
      ],
    },
  },
  {
    // Only Metro inlines environment variables.
    ignores: ['apps/mobile/**'],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  {
    // The linking page is plain HTML rendered by Preact, which takes HTML's own attribute names.
    files: ['apps/server/**/*.tsx'],
    rules: { 'react/no-unknown-property': 'off' },
  },
  boundary(
    ['packages/core/**/*.ts'],
    [forbid('Core is pure.', 'node:*', 'react*', 'zod', '@finance-habit/*')],
  ),
  boundary(['apps/server/**/*.{ts,tsx}'], serverRules),
  boundary(
    ['apps/server/src/features/*/*.ts'],
    [
      ...serverRules,
      {
        regex: '^\\.\\./\\w+/',
        message: 'Features meet only through their index.',
      },
    ],
  ),
  boundary(
    ['apps/server/src/{pipeline,banks}/**/*.ts'],
    [...serverRules, above('features', 'http', 'cli')],
  ),
  boundary(
    ['apps/server/src/db/**/*.ts'],
    [...serverRules, above('features', 'http', 'cli', 'pipeline')],
  ),
  boundary(['apps/mobile/src/**/*.{ts,tsx}'], appRules),
  boundary(
    ['apps/mobile/src/{shared,store}/**/*.{ts,tsx}'],
    [...appRules, above('features')],
  ),
  boundary(
    ['apps/mobile/src/services/**/*.{ts,tsx}'],
    [...appRules, above('features', 'store', 'navigation')],
  ),
]);
