import { defineConfig } from 'vitest/config';

// Files under server/test/postgres need what only a real Postgres has, such as true concurrency.
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export default defineConfig({
  cacheDir: '.cache/vite',
  test: {
    // A worker then loads the server, and compiles Postgres, once rather than for each file.
    isolate: false,
    silent: 'passed-only',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    setupFiles: ['test/support/seed-properties.ts'],
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: onPostgres ? [] : ['server/test/postgres/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'native',
          include: ['test/native/*.test.ts'],
          globalSetup: 'test/native/prebuild.ts',
        },
      },
    ],
  },
});
