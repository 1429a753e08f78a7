// Writes assets/licenses.json from the output of `npm run export:bundles`.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { collectNotices } = require('./collectNotices');
const { readBundles } = require('../readBundles');

const LICENSES_PATH = path.join(__dirname, '../../assets/licenses.json');

const notices = collectNotices(readBundles());
writeFileSync(LICENSES_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`assets/licenses.json: ${notices.length} notices`);
