import { defaultExclude, defineConfig } from 'vitest/config';

const databaseOptions = {
  globalSetup: 'tests/api/support/global-setup.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 10_000, interval: 20 } },
};

/** These replace globals that libraries cache. */
const ISOLATED_UNIT_TESTS = [
  'apps/mobile/src/intl-polyfills.test.ts',
  'packages/api-client/src/**/*.test.ts',
];

export default defineConfig({
  // Test files are outside tsconfig.json, and the API's classes need decorator metadata.
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    // Each API worker holds about 10 connections per process, of PostgreSQL's default 100.
    maxWorkers: 3,
    isolate: false,
    testTimeout: 30_000,
    // Fewer garbage collections.
    execArgv: ['--max-semi-space-size=64'],
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{apps,packages}/*/{src,plugins}/**/*.test.ts', 'dev/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_UNIT_TESTS],
        },
      },
      {
        extends: true,
        test: { name: 'unit-isolated', isolate: true, include: ISOLATED_UNIT_TESTS },
      },
      {
        extends: true,
        test: { ...databaseOptions, name: 'api', include: ['tests/api/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['tests/faults/**/*.test.ts'],
          globalSetup: [databaseOptions.globalSetup, 'tests/faults/support/global-setup.ts'],
          testTimeout: 120_000,
          hookTimeout: 60_000,
          // Recovery includes real backoff delays and the expiry of a killed worker's lease.
          expect: { poll: { timeout: 45_000, interval: 50 } },
        },
      },
      {
        extends: true,
        test: { ...databaseOptions, name: 'services', include: ['tests/services/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { ...databaseOptions, name: 'build', include: ['tests/build/**/*.test.ts'] },
      },
    ],
  },
});
