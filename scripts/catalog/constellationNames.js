const { Constellation } = require('astronomy-engine');
const { features } = require('d3-celestial/data/constellations.json');

const DEGREES_PER_HOUR = 15;

/** Full names by IAU abbreviation. `CrA` and `Ser` override non-IAU names in `features`. */
const CONSTELLATION_NAMES = {
  ...Object.fromEntries(features.map(({ id, properties }) => [id, properties.name])),
  CrA: 'Corona Australis',
  Ser: 'Serpens',
};

/** Returns the name of the constellation whose boundary contains a J2000 position. */
function findConstellationName({ raDeg, decDeg }) {
  return CONSTELLATION_NAMES[Constellation(raDeg / DEGREES_PER_HOUR, decDeg).symbol];
}

module.exports = { CONSTELLATION_NAMES, findConstellationName };
