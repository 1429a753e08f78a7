const sourceLabels = require('d3-celestial/data/constellations.json');
const sourceLines = require('d3-celestial/data/constellations.lines.json');

const { CONSTELLATION_NAMES } = require('./constellationNames');
const { findBrightestStarIndex, readStars, toEquatorialCoordinates } = require('./sourceStars');

/** The source gives vertices as coordinates, each within one arcminute of its star. */
const VERTEX_TOLERANCE_DEG = 1 / 60;

function toStarIndexPairs(polyline, stars) {
  const starIndices = polyline.map((vertex) =>
    findBrightestStarIndex(stars, toEquatorialCoordinates(vertex), VERTEX_TOLERANCE_DEG)
  );
  return starIndices
    .slice(1)
    .flatMap((endIndex, segmentIndex) => [starIndices[segmentIndex], endIndex]);
}

/** Builds the label positions, and the line segments as pairs of indices into the star table. */
function buildConstellations() {
  const stars = readStars();
  return {
    'constellations.json': {
      labels: sourceLabels.features.map(({ id, geometry }) => ({
        name: CONSTELLATION_NAMES[id],
        ...toEquatorialCoordinates(geometry.coordinates),
      })),
      lineStarIndices: sourceLines.features
        .flatMap(({ geometry }) => geometry.coordinates)
        .flatMap((polyline) => toStarIndexPairs(polyline, stars)),
    },
  };
}

module.exports = { buildConstellations };
