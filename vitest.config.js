import { defineConfig } from 'vitest/config';

const MULTIPROCESS_TESTS = [
  'apps/server/test/{production,fault-simulation}/*.test.ts',
  'apps/mobile/test/scripts/*.test.ts',
];

const DATABASE_OPTIONS = {
  globalSetup: 'apps/server/test/support/global-setup.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 30_000 } },
};

// The worker limits keep a run within PostgreSQL's default of 100 connections.
export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/test/**/*.test.ts'] } },
      {
        test: {
          ...DATABASE_OPTIONS,
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          exclude: MULTIPROCESS_TESTS,
          maxWorkers: 3,
          sequence: { groupOrder: 1 },
        },
      },
      {
        test: {
          ...DATABASE_OPTIONS,
          name: 'multiprocess',
          include: MULTIPROCESS_TESTS,
          maxWorkers: 1,
          sequence: { groupOrder: 2 },
        },
      },
    ],
  },
});
