import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{shared,backend,content,eval,scripts}/**/*.test.ts'],
    setupFiles: ['shared/test/seed.ts'],
    testTimeout: 30_000,
  },
});
