const unitProject = {
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{utils,scripts,localization}/**/*.test.js', '<rootDir>/**/*.node.test.js'],
  setupFiles: ['<rootDir>/tests/support/seedPropertyTests.js'],
};

// Tests that format local times expect this zone unless they pass another.
process.env.TZ = 'Europe/London';

module.exports = { projects: [unitProject] };
