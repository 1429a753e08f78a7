const { CONSTELLATION_NAMES, findConstellationName } = require('./constellationNames');
const { readTable } = require('./readTable');

function toDeepSkyRecord({ commonName, constellationId, ...row }) {
  const messierNumber = /^M(\d+)$/.exec(row.designation)?.[1];
  return {
    ...row,
    name: commonName ?? row.designation,
    hasArticle: row.hasArticle === 'yes',
    aliases: messierNumber ? [...row.aliases, `Messier ${messierNumber}`] : row.aliases,
    constellation: CONSTELLATION_NAMES[constellationId],
  };
}

function toProbeRecord(row) {
  return { ...row, constellation: findConstellationName(row) };
}

function readLookupTable(fileName, keyColumn, valueColumn) {
  return Object.fromEntries(readTable(fileName).map((row) => [row[keyColumn], row[valueColumn]]));
}

/** Builds the data files whose only source is a CSV file in tables/. */
function buildTables() {
  return {
    'deep-sky-objects.json': readTable('deep-sky-objects.csv').map(toDeepSkyRecord),
    'probes.json': readTable('probes.csv').map(toProbeRecord),
    'meteor-showers.json': readTable('meteor-showers.csv'),
    'star-distances.json': readLookupTable('star-distances.csv', 'hipNumber', 'distanceLy'),
    'satellite-magnitudes.json': readLookupTable(
      'satellite-magnitudes.csv',
      'noradId',
      'intrinsicMagnitude'
    ),
  };
}

module.exports = { buildTables };
