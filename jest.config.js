// These packages ship untranspiled or as ES modules only.
const TRANSFORMED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus',
  '@shopify',
  'encoding-sniffer',
  'pitchy',
  'standard-navigation',
];

const STRICT_CONSOLE = '<rootDir>/jest/strictConsole.js';

const common = {
  setupFilesAfterEnv: [STRICT_CONSOLE],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED.join('|')})/)`],
};

const reactNative = { ...common, preset: '@react-native/jest-preset' };

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...common,
      displayName: 'model',
      testMatch: ['<rootDir>/src/(Model|Storage)/**/*.test.js'],
    },
    {
      // The phone side of src/Device, over fakes of the native halves.
      ...reactNative,
      displayName: 'phone',
      testMatch: ['<rootDir>/src/Device/**/*.test.js'],
    },
    {
      // Everything above src/Device, over the fakes in src/Device/__mocks__.
      ...reactNative,
      displayName: 'app',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: [STRICT_CONSOLE, '<rootDir>/jest/setup.js'],
      testMatch: [
        '<rootDir>/App.test.js',
        '<rootDir>/src/!(Model|Storage|Device)/**/*.test.js',
      ],
    },
  ],
};
