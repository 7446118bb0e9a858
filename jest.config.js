/** Packages that publish JSX, Flow or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@sentry/react-native',
  '@shopify/flash-list',
  'csv-stringify',
  'immer',
  'react-redux',
  'uuid',
  'write-excel-file',
];

export default {
  // The first test of a file also pays for transforming everything that it imports.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    clearMocks: true,
  })),
};
