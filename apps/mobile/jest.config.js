module.exports = {
  preset: 'jest-expo',
  setupFiles: ['<rootDir>/src/testing/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/wait-timeout.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // The first test on a cold cache compiles React Native.
  testTimeout: 120_000,
  clearMocks: true,
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/testing/stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^phosphor-react-native/src/icons/(.*)$':
      '<rootDir>/../../node_modules/phosphor-react-native/lib/commonjs/icons/$1.js',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nativewind|@shopify/flash-list|nayuki-qr-code-generator|any-ascii|p-limit|yocto-queue|iso-8859-2))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
