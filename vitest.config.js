import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,scripts}/**/*.test.ts'],
    setupFiles: ['core/src/testing/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
