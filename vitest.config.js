import { defineConfig } from 'vitest/config';

// Generous, because nothing here tests speed: that belongs to the benchmark.
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...patience,
          name: 'core',
          include: ['packages/*/src/**/*.test.ts'],
          isolate: false,
        },
      },
      {
        test: {
          ...patience,
          name: 'server',
          css: true,
          include: ['apps/server/src/**/*.test.{ts,tsx}'],
          isolate: false,
        },
      },
      {
        test: {
          testTimeout: 300_000,
          hookTimeout: 120_000,
          name: 'e2e',
          css: true,
          include: ['e2e/**/*.test.ts'],
          fileParallelism: false,
        },
      },
    ],
  },
});
