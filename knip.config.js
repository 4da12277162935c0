export default {
  workspaces: {
    '.': { entry: ['bench/*/main.ts', 'bench/screens/*.ts', 'scripts/ci/*.{js,ts}'] },
    'apps/mobile': {
      // Metro chooses between these twins, which no import names.
      entry: ['src/**/*.{native,web}.{ts,tsx}'],
    },
    'apps/server': { entry: ['src/main.ts', 'src/adapters/recognition/recognition-process.ts'] },
    // moment-timezone runs on moment. Naming it here sets its version.
    'packages/core': { ignoreDependencies: ['moment'] },
  },
};
