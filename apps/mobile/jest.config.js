const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

const testing = '<rootDir>/phone/testing';

function project(name, preset, settings) {
  const platform = preset.haste.defaultPlatform;
  const compile = [`${testing}/node/transformer.cjs`, { platform }];
  return {
    displayName: name,
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    resolver: 'react-native-worklets/jest/resolver.js',
    clearMocks: true,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/stylesheet.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^phosphor-react-native/src/icons/(.*)$':
        '<rootDir>/../../node_modules/phosphor-react-native/lib/commonjs/icons/$1.js',
    },
    transform: { ...preset.transform, '\\.[jt]sx?$': compile, '\\.mjs$': compile },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nativewind|@shopify/flash-list|nayuki-qr-code-generator|any-ascii|p-limit|yocto-queue|iso-8859-2))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    ...settings,
  };
}

/** The whole app on one platform, against the real server. */
function phone(name, preset) {
  return project(name, preset, {
    testMatch: ['<rootDir>/phone/**/*.test.ts?(x)'],
    testEnvironment: `${testing}/node/environment.cjs`,
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: [`${testing}/native/install.ts`, `${testing}/each-test.ts`],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
  });
}

module.exports = {
  // The first test on a cold cache compiles React Native.
  testTimeout: 300_000,
  // A worker runs a server too, and may start the reader's processes.
  maxWorkers: '50%',
  projects: [
    phone('android', android),
    phone('ios', ios),
    project('parts', ios, {
      testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
      testEnvironment: ios.testEnvironment,
      setupFiles: [...ios.setupFiles, '<rootDir>/src/testing/setup.js'],
      setupFilesAfterEnv: ['<rootDir>/src/testing/wait-timeout.js'],
    }),
  ],
};
