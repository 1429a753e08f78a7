const starsToMagnitude6 = require('d3-celestial/data/stars.6.json');
const starsToMagnitude8 = require('d3-celestial/data/stars.8.json');
const { geoDistance } = require('d3-geo');

/** Mira is a vertex of Cetus, but is absent from `starsToMagnitude6`. */
const MIRA_HIP_NUMBER = 10826;

/** Converts d3-celestial's coordinates, whose right ascension spans -180° to 180°. */
function toEquatorialCoordinates([signedRaDeg, decDeg]) {
  return { raDeg: Number(((signedRaDeg + 360) % 360).toFixed(4)), decDeg };
}

/** Returns `{ hipNumber, magnitude, colorIndex, raDeg, decDeg }` by ascending `magnitude`. */
function readStars() {
  const mira = starsToMagnitude8.features.find(({ id }) => id === MIRA_HIP_NUMBER);
  return [...starsToMagnitude6.features, mira]
    .map(({ id, properties, geometry }) => ({
      hipNumber: id,
      magnitude: properties.mag,
      colorIndex: Number(Number(properties.bv).toFixed(2)),
      ...toEquatorialCoordinates(geometry.coordinates),
    }))
    .sort((first, second) => first.magnitude - second.magnitude);
}

/** Returns the index of the brightest of `stars` within `radiusDeg` of a position. */
function findBrightestStarIndex(stars, { raDeg, decDeg }, radiusDeg) {
  const radiusRad = (radiusDeg * Math.PI) / 180;
  const starIndex = stars.findIndex(
    (star) =>
      Math.abs(star.decDeg - decDeg) <= radiusDeg &&
      geoDistance([star.raDeg, star.decDeg], [raDeg, decDeg]) <= radiusRad
  );
  if (starIndex === -1) {
    throw new Error(`No star within radiusDeg=${radiusDeg} of raDeg=${raDeg}, decDeg=${decDeg}`);
  }
  return starIndex;
}

module.exports = { findBrightestStarIndex, readStars, toEquatorialCoordinates };
