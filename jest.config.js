const expoPreset = require('jest-expo/jest-preset');

const SEED_SETUP_FILE = '<rootDir>/tests/support/seedPropertyTests.js';

/** The directories whose tests run under both the iOS and the Android preset. */
const PLATFORM_DIRECTORIES = ['tests/acceptance', 'tests/platform', 'services'];

/** Packages, beyond the preset's, that publish only syntax which Jest cannot load. */
const UNCOMPILED_PACKAGES = ['@shopify/react-native-skia', 'nativewind', 'p-timeout'];

/** Paths in node_modules that need Babel: Flow sources, and worklets that a test inspects. */
const BABEL_PACKAGE_PATHS = [
  'react-native/',
  '@react-native/',
  'react-native-gesture-handler/.*/(pan|pinch)Gesture',
];

/** In Jest's sandbox, reading a global is many times slower than reading one of these bindings. */
const INJECTED_GLOBALS = ['Array', 'Error', 'Float32Array', 'Math', 'Number', 'Object', 'Symbol'];

const ESBUILD_TRANSFORMER = '<rootDir>/tests/support/esbuildTransformer.js';

/** Outside the phone projects, only test files need Babel, which hoists their `jest.mock` calls. */
const NODE_TRANSFORM = {
  '\\.test\\.js$': 'babel-jest',
  '\\.m?js$': [ESBUILD_TRANSFORMER, { sourcemap: true }],
};

/** Returns Jest's `transform`: Babel for the app, as for Hermes, and esbuild for most packages. */
function createPhoneTransform(platform) {
  const esbuildPattern = `/node_modules/(?!${BABEL_PACKAGE_PATHS.join('|')}).+\\.(m?js|tsx?)$`;
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    [esbuildPattern]: [ESBUILD_TRANSFORMER, { define: { 'process.env.EXPO_OS': `'${platform}'` } }],
    // `engine: 'hermes'` counts default parameters in a function's `length`, which would make
    // `test.each` wait for a `done` callback.
    '\\.test\\.js$': ['babel-jest', { caller }],
    '\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, engine: 'hermes' } }],
  };
}

/** Pure modules, scripts, and the tests of adapters that use a loopback server. */
const unitProject = {
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{utils,scripts,localization}/**/*.test.js', '<rootDir>/**/*.node.test.js'],
  transform: NODE_TRANSFORM,
  // p-timeout and the d3 packages publish only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!d3-|internmap|p-timeout)'],
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  setupFiles: [SEED_SETUP_FILE],
};

/** Runs the tests in `testDirectories` with modules resolved as on `platform`. */
function createPhoneProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    testPathIgnorePatterns: ['\\.node\\.test\\.js$'],
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/app/emptyModule.js' },
    transform: createPhoneTransform(platform),
    transformIgnorePatterns: [
      ...expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES.join('|')}|`)
      ),
      // React Native publishes its renderer already compiled.
      '/react-native/Libraries/Renderer/implementations/',
    ],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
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
  transform: NODE_TRANSFORM,
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  globalSetup: '<rootDir>/e2e/support/startPreviewServer.js',
  setupFilesAfterEnv: ['<rootDir>/e2e/support/setUpBrowserTests.js'],
};

// Tests that format local times expect this zone unless they pass another.
process.env.TZ = 'Europe/London';

module.exports = {
  projects: [
    unitProject,
    createPhoneProject('ios', [...PLATFORM_DIRECTORIES, 'tests/app', 'components', 'hooks']),
    createPhoneProject('android', PLATFORM_DIRECTORIES),
    browserProject,
  ],
  testSequencer: '<rootDir>/tests/support/testSequencer.js',
  maxWorkers: '100%',
  // 120 s covers the Babel compilation of React Native in a worker's first test.
  testTimeout: 120000,
  // A larger worker can take longer to free its memory than the 500 ms that Jest allows for exit.
  workerIdleMemoryLimit: '1GB',
};
