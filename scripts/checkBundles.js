// Checks the output of `npm run export:bundles`, and exits with 1 if a bundle has a fault.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { listBundleFaults } = require('./bundleFaults');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist/bundles');

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const bytes = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
  console.log(`${platform}: ${(bytes.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  for (const fault of listBundleFaults({ bytes, sources })) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
