import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**', '*.config.ts'];

/** Keeps the layers apart: `files` may not import from `folders`, nor what `patterns` match. */
const forbid = (files, folders, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^(\\.\\./)+(${['dev', 'test', 'bench', ...folders].join('|')})/` },
          ...patterns,
        ],
      },
    ],
  },
});

/** From `depth` folders inside `features`, as many steps up lead to the other features. */
const featuresApart = (depth) =>
  forbid(
    [`app/src/features/${'*/'.repeat(depth)}*.{ts,tsx}`],
    ['server', 'navigation', 'features'],
    {
      regex: `^(\\.\\./){${depth}}[^.]`,
      message: 'Features reach each other by route. What two of them share belongs in components.',
    },
  );

export default defineConfig(
  globalIgnores([
    '**/dist',
    'app/dist-renderer',
    '**/.*',
    'app/public/vendor',
    'app/android',
    'app/ios',
    'test-results',
  ]),
  {
    files: ['app/**'],
    extends: [expo],
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  typescript.configs.recommended,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  forbid(['domain/src/**'], ['app', 'server']),
  forbid(['server/src/**'], ['app']),
  forbid(['app/src/**'], ['server']),
  [1, 2, 3].map(featuresApart),
  forbid(['app/src/components/**'], ['server', 'navigation', 'features']),
  forbid(['app/src/{data,ui,i18n}/**'], ['server', 'navigation', 'features', 'components']),
  forbid(['app/src/platform/**'], ['server', 'navigation', 'features', 'components', 'data', 'ui']),
);
