export default {
  workspaces: {
    '.': { entry: ['bench/*/main.ts', 'bench/screens/*.ts', 'scripts/ci/*.{js,ts}'] },
    'apps/mobile': {
      // Metro chooses between these twins, which no import names.
      entry: ['src/**/*.{native,web}.{ts,tsx}', 'phone/testing/node/*.cjs'],
    },
    'apps/server': {
      // Workers and child processes start from these, which no import names.
      entry: [
        'src/{main,worker}.ts',
        'src/modules/*/jobs.ts',
        'src/adapters/heavy-work/from-source.js',
        'src/adapters/recognition/recognition-process.ts',
        'src/testing/trial-worker.ts',
      ],
    },
    // moment-timezone runs on moment. Naming it here sets its version.
    'packages/core': { ignoreDependencies: ['moment'] },
  },
};
