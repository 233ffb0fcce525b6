/** Tests of code that imports neither React Native nor a native module. */
const LOGIC_TEST_DIRECTORIES = [
  'music',
  'model',
  'store',
  'services/api',
  'services/sync',
].map(directory => `<rootDir>/__tests__/${directory}/`);

/** Packages whose React Native entry point is JSX or an ES module. */
const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@exodus',
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/server/'],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: LOGIC_TEST_DIRECTORIES.map(
        directory => `${directory}**/*.test.ts`,
      ),
    },
    {
      ...commonOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: LOGIC_TEST_DIRECTORIES.map(
        directory => `${directory}.*\\.test\\.ts$`,
      ),
      setupFiles: ['<rootDir>/jest.setup.js'],
      moduleNameMapper: {
        // The CommonJS builds of these packages crash under Reanimated 4.
        '^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$':
          '<rootDir>/node_modules/$1/src',
      },
      transformIgnorePatterns: [
        `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ],
    },
  ],
};
