// Exits with code 1 if PUBLISHER_VALUES in app.config.js has a missing or malformed value.
const { listPublisherErrors } = require('./publisherErrors');
const { extra } = require('../app.config');

for (const errorMessage of listPublisherErrors(extra)) {
  console.error(`PUBLISHER_VALUES in app.config.js: ${errorMessage}`);
  process.exitCode = 1;
}
