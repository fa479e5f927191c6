// A zone with daylight saving time and a nonzero offset exposes code that confuses local time with UTC.
process.env.TZ = 'Europe/Berlin';

/** Test directories that load React Native. All others run in plain Node. */
const IOS_TEST_DIRECTORIES = ['acceptance', 'native', 'screens'];

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  modulePathIgnorePatterns: [
    '<rootDir>/hub/.homeybuild',
    '<rootDir>/hub/node_modules',
    '<rootDir>/build',
  ],
};

module.exports = {
  // The first render of a test file transpiles React Native, which is slow with a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: IOS_TEST_DIRECTORIES.map(
        directory => `<rootDir>/test/${directory}/`,
      ),
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns: ['node_modules/(?!uuid/)'],
      restoreMocks: true,
    },
    {
      ...commonOptions,
      displayName: 'ios',
      preset: '@react-native/jest-preset',
      testMatch: IOS_TEST_DIRECTORIES.map(
        directory => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`,
      ),
      transform: {'\\.(mjs|jsx)$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ],
    },
  ],
};
