import { defineConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_DATABASE_URL;

/** The server's tests run once for each database, which they find in DATABASE_UNDER_TEST. */
function serverTests(name: string, databaseUrl: string) {
  return {
    test: {
      name,
      include: ['server/**/*.test.ts'],
      env: { DATABASE_UNDER_TEST: databaseUrl },
      testTimeout: 120_000,
      hookTimeout: 120_000,
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'scripts', include: ['scripts/**/*.test.ts'], testTimeout: 60_000 } },
      serverTests('sqlite', ''),
      ...(postgresUrl ? [serverTests('postgres', postgresUrl)] : []),
    ],
  },
});
