// Regenerates assets/data/. Each builder returns `{ '<file name>': value }`.
const fs = require('node:fs');
const path = require('node:path');

const { buildConstellations } = require('./buildConstellations');
const { buildEclipses } = require('./buildEclipses');
const { buildEphemeris } = require('./buildEphemeris');
const { buildLandOutline } = require('./buildLandOutline');
const { buildStars } = require('./buildStars');
const { buildTables } = require('./buildTables');

const DATA_DIRECTORY = path.join(__dirname, '../../assets/data');
const BUILDERS = [
  buildStars,
  buildConstellations,
  buildTables,
  buildLandOutline,
  buildEphemeris,
  buildEclipses,
];

async function buildCatalog() {
  fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
  for (const buildFiles of BUILDERS) {
    for (const [fileName, value] of Object.entries(await buildFiles())) {
      const text = JSON.stringify(value) + '\n';
      fs.writeFileSync(path.join(DATA_DIRECTORY, fileName), text);
      console.log(`${fileName}: ${Buffer.byteLength(text)} bytes`);
    }
  }
}

buildCatalog();
