// Truncates VSOP87D (planets) and ELP/MPP02 (Moon), and converts both to the one series format
// that utils/astronomy/ephemeris.js evaluates.
const { default: theories } = require('astronomia/data');

const VSOP87_PLANET_IDS = [
  'mercury',
  'venus',
  'earth',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
];

/** Minimum `amplitude` of a retained term, in radians or as a fraction of the mean distance. */
const MIN_PLANET_AMPLITUDE = 1e-6;
const MIN_MOON_AMPLITUDE = 2e-6;

const AU_KM = 149597870.7;
const RADIANS_PER_ARCSECOND = Math.PI / 180 / 3600;
const MILLENNIA_PER_CENTURY = 0.1;

/** Precession in longitude, from J2000 to the equinox of date. Element n multiplies centuriesⁿ. */
const PRECESSION_ARCSEC = [0, 5028.79695, 1.112];

function roundValue(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

/** Returns one flat `[amplitude, phase, frequency, ...]` array per power, largest term first. */
function packSeries(terms, minAmplitude) {
  const retainedTerms = terms
    .filter((term) => Math.abs(term.amplitude) >= minAmplitude)
    .sort((first, second) => Math.abs(second.amplitude) - Math.abs(first.amplitude));
  const maxPower = Math.max(...retainedTerms.map((term) => term.power));
  return Array.from({ length: maxPower + 1 }, (_, power) =>
    retainedTerms
      .filter((term) => term.power === power)
      .flatMap(({ amplitude, phase, frequency }) => [
        roundValue(amplitude, 8),
        roundValue(phase, 6),
        roundValue(frequency, 6),
      ])
  );
}

/** Converts VSOP87 terms, whose time unit is the millennium, and scales them by `unitFactor`. */
function convertPlanetTerms(termsByPower, unitFactor) {
  return Object.values(termsByPower).flatMap((terms, power) =>
    terms.map(([amplitude, phase, frequency]) => ({
      power,
      amplitude: amplitude * unitFactor * MILLENNIA_PER_CENTURY ** power,
      phase,
      frequency: frequency * MILLENNIA_PER_CENTURY,
    }))
  );
}

/**
 * Converts ELP terms and scales them by `unitFactor`. Their argument has a small quadratic part q,
 * so each becomes two terms: A sin(x + qT²) ≈ A cos(x − π/2) + A q T² cos(x).
 */
function convertMoonTerms(termsByPower, unitFactor) {
  return Object.values(termsByPower).flatMap((terms, power) =>
    terms.flatMap(([amplitude, phase, frequency, quadratic]) => [
      { power, amplitude: amplitude * unitFactor, phase: phase - Math.PI / 2, frequency },
      { power: power + 2, amplitude: amplitude * unitFactor * quadratic, phase, frequency },
    ])
  );
}

/** Returns the amplitude of the first term of power 0, which is the constant term. */
function getMeanDistance(distanceTermsByPower) {
  const [amplitude] = distanceTermsByPower[0][0];
  return amplitude;
}

/** `L`, `B` and `R` hold the terms of longitude, latitude and distance. */
function buildPlanetSeries({ L, B, R }) {
  const meanDistanceAu = getMeanDistance(R);
  return {
    meanDistanceAu,
    longitude: packSeries(convertPlanetTerms(L, 1), MIN_PLANET_AMPLITUDE),
    latitude: packSeries(convertPlanetTerms(B, 1), MIN_PLANET_AMPLITUDE),
    distance: packSeries(convertPlanetTerms(R, 1 / meanDistanceAu), MIN_PLANET_AMPLITUDE),
  };
}

function buildMoonSeries({ W1: meanLongitudeRad, L, B, R }) {
  const meanDistanceKm = getMeanDistance(R);
  const secularTerms = PRECESSION_ARCSEC.map((precessionArcsec, power) => ({
    power,
    amplitude: meanLongitudeRad[power] + precessionArcsec * RADIANS_PER_ARCSECOND,
    phase: 0,
    frequency: 0,
  }));
  const longitudeTerms = [...secularTerms, ...convertMoonTerms(L, RADIANS_PER_ARCSECOND)];
  return {
    meanDistanceAu: meanDistanceKm / AU_KM,
    longitude: packSeries(longitudeTerms, MIN_MOON_AMPLITUDE),
    latitude: packSeries(convertMoonTerms(B, RADIANS_PER_ARCSECOND), MIN_MOON_AMPLITUDE),
    distance: packSeries(convertMoonTerms(R, 1 / meanDistanceKm), MIN_MOON_AMPLITUDE),
  };
}

/** Returns the series of the eight planets and the Moon, keyed by output file name. */
function buildEphemeris() {
  const planets = VSOP87_PLANET_IDS.map((id) => [id, buildPlanetSeries(theories[`vsop87D${id}`])]);
  return {
    'ephemeris.json': { ...Object.fromEntries(planets), moon: buildMoonSeries(theories.elpMppDe) },
  };
}

module.exports = { buildEphemeris };
