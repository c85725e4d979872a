import { defineConfig } from 'vitest/config';

const UNIT_TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    // The default leaves one core idle, and these tests often wait for PostgreSQL or Chromium.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,dev,bench}/**/__tests__/**/*.test.ts'],
          exclude: ['apps/server/**', '**/node_modules/**'],
          ...UNIT_TIMEOUTS,
        },
      },
      // These two mock no module, so a worker imports the server once for all of its files.
      {
        test: {
          name: 'server',
          include: ['apps/server/**/__tests__/**/*.test.ts'],
          isolate: false,
          ...UNIT_TIMEOUTS,
        },
      },
      {
        test: {
          name: 'product',
          include: ['test/**/*.test.ts'],
          isolate: false,
          globalSetup: ['test/support/global-setup.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
