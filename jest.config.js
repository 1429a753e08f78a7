const expoPreset = require('jest-expo/jest-preset');

const SEED_SETUP_FILE = '<rootDir>/tests/support/seedPropertyTests.js';

/** Packages, beyond the preset's, that publish only syntax which Jest cannot load. */
const UNCOMPILED_PACKAGES = ['@shopify/react-native-skia', 'nativewind', 'p-timeout'];

/** Pure modules, scripts, and the tests of adapters that use a loopback server. */
const unitProject = {
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{utils,scripts,localization}/**/*.test.js', '<rootDir>/**/*.node.test.js'],
  // p-timeout and the d3 packages publish only ES modules.
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!d3-|internmap|p-timeout)'],
  setupFiles: [SEED_SETUP_FILE],
};

/** The whole app, its components and its device adapters, as they resolve on `platform`. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/{tests/app,components,hooks,services}/**/*.test.js'],
    testPathIgnorePatterns: ['\\.node\\.test\\.js$'],
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/app/emptyModule.js' },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES.join('|')}|`)
    ),
    setupFiles: [
      SEED_SETUP_FILE,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/app/loadCanvasKit.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setUpPhoneTests.js'],
  };
}

/** The dev entry in Chromium. */
const browserProject = {
  displayName: 'browser',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/e2e/**/*.test.js'],
  globalSetup: '<rootDir>/e2e/support/startPreviewServer.js',
  setupFilesAfterEnv: ['<rootDir>/e2e/support/setUpBrowserTests.js'],
};

// Tests that format local times expect this zone unless they pass another.
process.env.TZ = 'Europe/London';

module.exports = {
  projects: [unitProject, createPhoneProject('ios'), createPhoneProject('android'), browserProject],
  // Generous, because no test measures time and the first one in a worker compiles React Native.
  testTimeout: 120000,
  // A larger worker can take longer to free its memory than the 500 ms that Jest allows for exit.
  workerIdleMemoryLimit: '1GB',
};
