export default {
  ignoreBinaries: ['mount', 'umount'],
  workspaces: {
    '.': {
      entry: ['bench/*/main.ts', 'bench/screens/*.ts', 'scripts/ci/*.{js,ts}'],
      // The native projects are read with the very copies that generated them.
      ignoreDependencies: ['expo', '@expo/plist'],
    },
    'apps/mobile': {
      // Metro chooses between the twins and Jest loads its own parts, so no import names them.
      entry: [
        'src/**/*.{native,web}.{ts,tsx}',
        'phone/testing/node/*.cjs',
        'src/testing/version-1/record.mjs',
      ],
      // The phone tests must meet the very copies that Expo and nativewind bring.
      ignoreDependencies: ['expo-modules-core', 'react-native-css-interop'],
    },
    'apps/server': {
      // Workers and child processes start from these, which no import names.
      entry: [
        'src/{main,worker,database-thread}.ts',
        'src/modules/*/jobs.ts',
        'src/adapters/threads/from-source.js',
        'src/adapters/recognition/{model,recognition}-process.ts',
        'src/testing/{trial-worker.ts,version-1/record.js}',
      ],
    },
    // moment-timezone runs on moment. Naming it here sets its version.
    'packages/core': { ignoreDependencies: ['moment'] },
  },
};
