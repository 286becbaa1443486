// A zone with daylight saving, so that date tests cover both offset changes on every machine.
process.env.TZ = 'Europe/Berlin';

const sharedConfig = {
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTimers.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

const reactNativeConfig = {
  ...sharedConfig,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/setupReactNative.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-nati|@react-nav|@?expo|lucide|pressto|@shopify|@gorhom|standard-navigation|fourier-transform)',
    '/@react-native/babel-preset/',
  ],
};

module.exports = {
  // The first screen test of a cold cache compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!fourier-transform|pitchy)'],
    },
    {
      ...reactNativeConfig,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...reactNativeConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/device/**/*.test.ts?(x)'],
    })),
  ],
};
