import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

// A folder may import only those in earlier layers.
const serverLayers = [
  ['db'],
  ['http'],
  ['writes'],
  ['people'],
  ['org'],
  ['auth'],
  ['leave'],
  ['guard'],
  ['team'],
  ['approvals', 'profile'],
  ['admin', 'setup'],
  ['commands'],
];

const tests = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** Keeps the files from importing what the pattern matches. */
const mayNotImport = (files, regex, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const serverOrder = serverLayers.flatMap((layer, index) =>
  layer.flatMap((folder) => {
    const later = serverLayers
      .slice(index)
      .flat()
      .filter((other) => other !== folder);
    if (later.length === 0) return [];
    return mayNotImport(
      [`server/src/${folder}/**`],
      `^(\\.\\./)+(${later.join('|')})/`,
      'Imports run one way. Move what spans subjects into a later layer.',
    );
  }),
);

const importOrder = [
  ...serverOrder,
  mayNotImport(
    ['server/src/db/migrations/**'],
    '^(@employee-leave/|\\.\\./(?!(engine|tables)$))',
    'A migration must do the same for ever, so it imports no live code.',
  ),
  mayNotImport(['mobile/{components,hooks,utils}/**'], '^@/app/', 'Screens come last.'),
  mayNotImport(
    ['mobile/hooks/auth/**'],
    '^(@/app|@/hooks/api|\\.\\./api)/',
    'hooks/api builds on hooks/auth.',
  ),
];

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
  importOrder,
]);
