const ESM_PACKAGES =
  'react-native|@react-native|expo|@expo|@sentry|@shopify/flash-list|nativewind|standard-navigation';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/test/support/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '\\.css$': '<rootDir>/test/support/styles.js',
    '^axios$': require.resolve('axios/dist/browser/axios.cjs'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
