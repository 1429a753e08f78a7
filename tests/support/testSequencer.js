const path = require('node:path');

const { default: DefaultSequencer } = require('@jest/test-sequencer');

/** It loads every screen, so it fills the transform cache of each phone project. */
const FIRST_TEST_PATH = path.join(__dirname, '../platform/privacy.test.js');

const RANKS_BY_PROJECT = { browser: 1, unit: 2, ios: 3, android: 3 };

function getRank(test) {
  return test.path === FIRST_TEST_PATH ? 0 : RANKS_BY_PROJECT[test.context.config.displayName.name];
}

/**
 * Runs the browser and unit tests between FIRST_TEST_PATH and the other phone tests. Phone tests
 * that start together on an empty cache each compile React Native.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
  }
};
