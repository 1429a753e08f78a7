const sourceLabels = require('d3-celestial/data/constellations.json');
const sourceLines = require('d3-celestial/data/constellations.lines.json');
const { geoCentroid } = require('d3-geo');

const { CONSTELLATION_NAMES } = require('./constellationNames');
const { readTable } = require('./readTable');
const { findBrightestStarIndex, readStars, toEquatorialCoordinates } = require('./sourceStars');

/** `sourceLines` gives each vertex as coordinates within one arcminute of its star. */
const VERTEX_TOLERANCE_DEG = 1 / 60;

/** Returns the sky object id for an IAU `abbreviation`: 'constellation-ori' for 'Ori'. */
function toConstellationId(abbreviation) {
  return `constellation-${abbreviation.toLowerCase()}`;
}

/** Converts the `polyline` [a, b, c] to the endpoints of its segments: [a, b, b, c]. */
function toSegmentIndices(polyline) {
  const segmentIndices = [];
  for (let index = 1; index < polyline.length; index++) {
    segmentIndices.push(polyline[index - 1], polyline[index]);
  }
  return segmentIndices;
}

/**
 * Converts `polylines`, arrays of indices into `stars`, to `{ raDeg, decDeg, lineStarIndices }`.
 * The position is the centroid of the distinct vertices.
 */
function buildFigureGeometry(polylines, stars) {
  const vertices = [...new Set(polylines.flat())].map((starIndex) => stars[starIndex]);
  const [signedRaDeg, decDeg] = geoCentroid({
    type: 'MultiPoint',
    coordinates: vertices.map((star) => [star.raDeg, star.decDeg]),
  });
  return {
    ...toEquatorialCoordinates([signedRaDeg, Number(decDeg.toFixed(4))]),
    lineStarIndices: polylines.flatMap(toSegmentIndices),
  };
}

/** Returns the polylines of a constellation as indices into `stars`. Serpens has two features. */
function readConstellationPolylines(abbreviation, stars) {
  const findVertexIndex = (vertex) =>
    findBrightestStarIndex(stars, toEquatorialCoordinates(vertex), VERTEX_TOLERANCE_DEG);
  return sourceLines.features
    .filter(({ id }) => id === abbreviation)
    .flatMap(({ geometry }) => geometry.coordinates)
    .map((vertices) => vertices.map(findVertexIndex));
}

function buildConstellationRecords(stars) {
  const aliasesByAbbreviation = new Map([
    ...sourceLabels.features.map(({ id, properties }) => [id, [properties.en]]),
    ...readTable('constellation-aliases.csv').map((row) => [row.abbreviation, row.aliases]),
  ]);
  return Object.entries(CONSTELLATION_NAMES).map(([abbreviation, name]) => ({
    id: toConstellationId(abbreviation),
    name,
    aliases: aliasesByAbbreviation.get(abbreviation).filter((alias) => alias !== name),
    ...buildFigureGeometry(readConstellationPolylines(abbreviation, stars), stars),
  }));
}

function buildAsterismRecords(stars) {
  const findStarIndex = (hipNumber) =>
    stars.findIndex((star) => star.hipNumber === Number(hipNumber));
  return readTable('asterisms.csv').map(({ id, name, hasArticle, aliases, polylines }) => ({
    id: `asterism-${id}`,
    name,
    hasArticle: hasArticle === 'yes',
    aliases,
    ...buildFigureGeometry(
      polylines.split('|').map((polyline) => polyline.split(' ').map(findStarIndex)),
      stars
    ),
  }));
}

/** Builds the constellations, the asterisms and the positions of the constellations' labels. */
function buildConstellations() {
  const stars = readStars();
  return {
    'constellations.json': {
      labels: sourceLabels.features.map(({ id, geometry }) => ({
        id: toConstellationId(id),
        name: CONSTELLATION_NAMES[id],
        ...toEquatorialCoordinates(geometry.coordinates),
      })),
      constellations: buildConstellationRecords(stars),
      asterisms: buildAsterismRecords(stars),
    },
  };
}

module.exports = { buildConstellations };
