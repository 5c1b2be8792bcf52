import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    'mobile/android',
    'mobile/ios',
    'test-results',
    'playwright-report',
  ]),
  { files: ['**/*.{js,ts,tsx}'], ignores: ['mobile/**'], extends: [typescript.configs.strict] },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
]);
