import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', root: 'packages/core', testTimeout: 30_000 } },
      { test: { name: 'server', root: 'apps/server', testTimeout: 60_000, hookTimeout: 120_000 } },
    ],
  },
});
