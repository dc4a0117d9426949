const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@notifee',
  '@sayem314',
  'marked',
  'stemmer',
  'react-error-boundary',
];

// A zone with daylight saving time, so that date arithmetic is tested across its changes.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  globalSetup: '<rootDir>/test/support/compileStyles.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpLibraries.ts'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  testTimeout: 120_000,
};
