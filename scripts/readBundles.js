const { readFileSync } = require('node:fs');
const path = require('node:path');

const BUNDLES_DIRECTORY = path.join(__dirname, '../dist/bundles');

/**
 * Returns `{ platform, bytes, sources }` for each bundle that `npm run export:bundles` wrote.
 * `sources` holds the module paths of its source map, such as '/App.js'.
 */
function readBundles() {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(BUNDLES_DIRECTORY, 'metadata.json')));
  return ['android', 'ios'].map((platform) => {
    const bundlePath = path.join(BUNDLES_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
    return { platform, bytes: readFileSync(bundlePath), sources };
  });
}

module.exports = { readBundles };
