import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import { readdirSync } from 'node:fs';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**', 'apps/mobile/test/**'];

/** Each folder may import only those after it, as docs/architecture.md says. */
const LAYERS = {
  'apps/server/src': [
    'cli',
    'workers',
    'features',
    'http',
    'pipeline',
    'db',
    'banks',
  ],
  'apps/mobile/src': ['navigation', 'features', 'shared', 'store', 'services'],
};

const zones = Object.entries(LAYERS).flatMap(([root, layers]) => {
  const features = readdirSync(new URL(`${root}/features`, import.meta.url), {
    withFileTypes: true,
  })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
  return [
    ...layers.slice(1).map((layer, at) => ({
      target: `${root}/${layer}`,
      from: layers.slice(0, at + 1).map((higher) => `${root}/${higher}`),
      message: 'Imports run one way: see docs/architecture.md.',
    })),
    ...features.map((name) => ({
      target: features
        .filter((other) => other !== name)
        .map((other) => `${root}/features/${other}`),
      from: `${root}/features/${name}`,
      except: ['./index.ts'],
      message: 'Features meet only through their index.',
    })),
  ];
});

const forbid = (message, ...group) => ({ group, message });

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
  boundary(
    ['packages/contract/**/*.ts'],
    [
      forbid(
        'The contract knows only core.',
        'node:*',
        'react*',
        '@finance-habit/server*',
        '@finance-habit/mobile*',
      ),
    ],
  ),
  boundary(['apps/server/**/*.{ts,tsx}'], serverRules),
  boundary(['apps/mobile/src/**/*.{ts,tsx}'], appRules),
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    settings: {
      'import/resolver': {
        typescript: { project: 'apps/mobile/tsconfig.json' },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
]);
