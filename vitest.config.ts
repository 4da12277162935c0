import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A worker has a database of its own, and may start the reader's processes.
    maxWorkers: '50%',
    projects: [
      { test: { name: 'core', root: 'packages/core', testTimeout: 120_000 } },
      { test: { name: 'server', root: 'apps/server', testTimeout: 120_000, hookTimeout: 120_000 } },
    ],
  },
});
