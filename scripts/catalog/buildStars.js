const sourceNames = require('d3-celestial/data/starnames.json');

const { CONSTELLATION_NAMES, findConstellationName } = require('./constellationNames');
const { readTable } = require('./readTable');
const { findBrightestStarIndex, readStars } = require('./sourceStars');

/** A star within this separation of a brighter one overlaps it on screen, so its label is ''. */
const CLOSE_PAIR_SEPARATION_DEG = 0.1;
/** Matches source names that are descriptions, such as "Bidelman's Helium Variable Star". */
const DESCRIPTIVE_NAME_PATTERN = / Star$| of the |Galacticus/;
const BAYER_PATTERN = /^([α-ωa-zA-Z])(\d)?$/;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Formats `bayer`, such as 'α1', as 'α¹'. Returns null unless it matches BAYER_PATTERN. */
function formatBayerLetter(bayer) {
  const match = BAYER_PATTERN.exec(bayer);
  if (!match) return null;
  const [, letter, digit] = match;
  return digit ? letter + SUPERSCRIPT_DIGITS[digit] : letter;
}

/** Returns the Bayer designation of `hipNumber`, else its Flamsteed designation, else ''. */
function formatDesignation(hipNumber) {
  const { bayer = '', flam: flamsteedNumber, c: constellationId } = sourceNames[hipNumber] ?? {};
  const prefix = formatBayerLetter(bayer) ?? flamsteedNumber;
  return prefix && constellationId in CONSTELLATION_NAMES ? `${prefix} ${constellationId}` : '';
}

/** Returns `[name, ...aliases]` by star index. Only the brightest star keeps a duplicate name. */
function collectProperNames(stars) {
  const overrides = new Map(readTable('star-names.csv').map((row) => [row.hipNumber, row]));
  const usedNames = new Set();
  const properNames = {};
  stars.forEach(({ hipNumber }, starIndex) => {
    const { name, aliases = [] } = overrides.get(hipNumber) ?? sourceNames[hipNumber] ?? {};
    if (!name || usedNames.has(name) || DESCRIPTIVE_NAME_PATTERN.test(name)) return;
    usedNames.add(name);
    properNames[starIndex] = [name, ...aliases];
  });
  return properNames;
}

/** Builds the star table as parallel arrays, which Hermes loads without creating objects. */
function buildStars() {
  const stars = readStars();
  const properNames = collectProperNames(stars);
  const constellationNames = Object.values(CONSTELLATION_NAMES);
  const labels = stars.map((star, starIndex) => {
    if (findBrightestStarIndex(stars, star, CLOSE_PAIR_SEPARATION_DEG) !== starIndex) return '';
    return properNames[starIndex]?.[0] ?? formatDesignation(star.hipNumber);
  });
  return {
    'stars.json': {
      hipNumbers: stars.map((star) => star.hipNumber),
      rightAscensionsDeg: stars.map((star) => star.raDeg),
      declinationsDeg: stars.map((star) => star.decDeg),
      magnitudes: stars.map((star) => star.magnitude),
      colorIndices: stars.map((star) => star.colorIndex),
      constellationIndices: stars.map((star) =>
        constellationNames.indexOf(findConstellationName(star))
      ),
      labels,
      constellationNames,
      properNames,
    },
  };
}

module.exports = { buildStars };
