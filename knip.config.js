export default {
  workspaces: {
    '.': { entry: ['bench/*/main.ts', 'scripts/ci/*.{js,ts}'] },
    'apps/mobile': { entry: ['src/**/*.{native,web}.{ts,tsx}'] },
    'apps/server': { entry: ['src/main.ts', 'src/adapters/recognition/recognition-process.ts'] },
  },
};
