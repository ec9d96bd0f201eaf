import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**', '*.config.ts'];

/** Keeps the layers apart: `files` may not import from `folders`. */
const forbid = (files, folders) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ regex: `^(\\.\\./)+(${['dev', 'test', 'bench', ...folders].join('|')})/` }] },
    ],
  },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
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
  forbid(['app/src/features/**'], ['server', 'navigation']),
  forbid(['app/src/components/**'], ['server', 'navigation', 'features']),
  forbid(['app/src/{data,ui,i18n}/**'], ['server', 'navigation', 'features', 'components']),
  forbid(['app/src/platform/**'], ['server', 'navigation', 'features', 'components', 'data', 'ui']),
);
