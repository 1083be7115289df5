const defaultPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
// Only the default preset configures Babel; the platform presets expect a babel.config.js.
const [transformer, babelOptions] = defaultPreset.transform[SOURCE_PATTERN];

// Packages that ship ES modules or JSX for React Native.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@backpackapp-io',
  '@reduxjs',
  'react-redux',
  'immer',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // axios's React Native build is an ES module.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transform: {
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, caller: { ...babelOptions.caller, platform } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/support/nativeModuleMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, a file's first test also transforms the screens that it opens.
  testTimeout: 120_000,
};
