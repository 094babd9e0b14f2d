import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports run one way: routes, screens, queries, then api, storage and device. */
const mayNotImport = (folders, higher) => ({
  files: folders.map((folder) => `frontend/${folder}/**`),
  rules: { 'no-restricted-imports': ['error', { patterns: higher.map((folder) => `@/${folder}/*`) }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  {
    files: ['frontend/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: [...TESTS, 'frontend/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  mayNotImport(['screens'], ['app', 'api']),
  mayNotImport(['queries', 'components'], ['app', 'screens']),
  mayNotImport(['api', 'storage', 'device'], ['app', 'screens', 'queries', 'components']),
]);
