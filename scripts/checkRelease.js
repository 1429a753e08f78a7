const { extra } = require('../app.config');

const unsetNames = Object.keys(extra).filter((name) => !extra[name]);

if (unsetNames.length > 0) {
  console.error(`PUBLISHER_VALUES in app.config.js has no value for: ${unsetNames.join(', ')}`);
  process.exitCode = 1;
} else {
  console.log('All publisher values are set.');
}
