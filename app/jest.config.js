const esmPackages = [
  'expo',
  '@expo',
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'supercluster',
  'kdbush',
  'flatbush',
  'flatqueue',
  'gifted-charts-core',
  'encoding-sniffer',
  '@exodus',
  '@nodable',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${esmPackages.join('|')})`],
  })),
};
