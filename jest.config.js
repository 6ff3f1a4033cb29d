// Packages that publish ES modules, JSX or Flow, which Jest has to transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@scure',
  'cborg',
  'expo[^/]*',
  'geolib',
  'immer',
  'lodash-es',
  'p-timeout',
  'react-redux',
  'redux[^/]*',
  'reselect',
  'uuid',
];

const PHONE_TEST_DIRECTORIES = ['<rootDir>/__tests__/app/', '<rootDir>/__tests__/native/'];

const sharedConfig = {
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  moduleNameMapper: {
    '^cborg$': '<rootDir>/node_modules/cborg/cborg.js',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
};

export default {
  // The Functions emulator starts a process on each function's first call.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*-test.js'],
      testPathIgnorePatterns: PHONE_TEST_DIRECTORIES,
    },
    {
      ...sharedConfig,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
      testMatch: PHONE_TEST_DIRECTORIES.map(directory => `${directory}**/*-test.js`),
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/mocks/libraryMocks.js'],
    },
  ],
};
