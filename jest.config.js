import { readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

/** Name prefixes. The app's dependencies may publish only JSX, Flow or ES modules. */
const TRANSFORMED_PACKAGES = [
  ...Object.keys(dependencies),
  '@expo',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'immer',
  'yocto-queue',
];

/**
 * Babel is many times slower than esbuild, so it gets only the files that need it: Flow sources,
 * and tests, whose `jest.mock` calls it hoists.
 */
const BABEL_DIRECTORIES = ['node_modules/@?react-native(-community)?', 'test/(support/)?native'];
const ESBUILD_FILES = `^(?!.*/(${BABEL_DIRECTORIES.join('|')})/).+\\.[jt]sx?$`;

export default {
  // The first test of a file also pays for transforming everything that it imports.
  testTimeout: 120_000,
  // The default on two cores is one worker, which runs the presets one after the other.
  maxWorkers: 2,
  globalSetup: '<rootDir>/test/support/native/global-setup.cjs',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native/setup.ts'],
    transform: {
      [ESBUILD_FILES]: ['<rootDir>/test/support/native/esbuild-transformer.cjs', { platform }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    clearMocks: true,
  })),
};
