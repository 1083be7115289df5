const defaultPreset = require('jest-expo/jest-preset');

// Every test starts at this time and in this time zone, whatever the machine's are. Workers inherit TZ.
const START_TIME = Date.parse('2027-02-10T12:15:00Z');
process.env.TZ = 'Europe/London';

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
    // setup.ts installs these timers. Microtasks stay real, because gestures call back through them.
    fakeTimers: { now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves a core idle, and so runs one file at a time on two cores.
  maxWorkers: '100%',
  // A worker's heap grows with each file, and a large one can miss Jest's 500 ms deadline to exit.
  workerIdleMemoryLimit: '768MB',
  // With a cold cache, a file's first test also transforms the screens that it opens.
  testTimeout: 120_000,
};
