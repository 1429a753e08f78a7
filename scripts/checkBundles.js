// Exits with code 1 if an exported bundle has an error, or if assets/licenses.json is stale.
const { isDeepStrictEqual } = require('node:util');

const { listBundleErrors } = require('./bundleErrors');
const { collectNotices } = require('./licenses/collectNotices');
const { readBundles } = require('./readBundles');
const COMMITTED_NOTICES = require('../assets/licenses.json');

function reportError(message) {
  console.error(message);
  process.exitCode = 1;
}

const bundles = readBundles();

for (const { platform, bytes, sources } of bundles) {
  console.log(`${platform}: ${(bytes.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  for (const message of listBundleErrors({ bytes, sources })) {
    reportError(`${platform}: ${message}`);
  }
}

if (!isDeepStrictEqual(collectNotices(bundles), COMMITTED_NOTICES)) {
  reportError('assets/licenses.json does not match the bundles. Run `npm run build:licenses`.');
}
