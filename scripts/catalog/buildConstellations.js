const { Spherical, SphereFromVector, VectorFromSphere } = require('astronomy-engine');
const sourceLabels = require('d3-celestial/data/constellations.json');
const sourceLines = require('d3-celestial/data/constellations.lines.json');

const { CONSTELLATION_NAMES } = require('./constellationNames');
const { readTable } = require('./readTable');
const { findBrightestStarIndex, readStars, toEquatorialCoordinates } = require('./sourceStars');

/** `sourceLines` gives each vertex as coordinates within one arcminute of its star. */
const VERTEX_TOLERANCE_DEG = 1 / 60;

/** The magnitude at which a star's weight in `computeCentroid` is zero. */
const ZERO_WEIGHT_MAGNITUDE = 7;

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
 * Returns the `{ raDeg, decDeg }` of the centroid of `stars`, weighted by brightness. Unweighted,
 * Orion's faint club and shield would put it 8° from the Belt.
 */
function computeCentroid(stars) {
  const sum = { x: 0, y: 0, z: 0 };
  for (const { raDeg, decDeg, magnitude } of stars) {
    const weight = (ZERO_WEIGHT_MAGNITUDE - magnitude) ** 2;
    const { x, y, z } = VectorFromSphere(new Spherical(decDeg, raDeg, weight), 0);
    sum.x += x;
    sum.y += y;
    sum.z += z;
  }
  const { lon, lat } = SphereFromVector(sum);
  return { raDeg: Number(lon.toFixed(4)), decDeg: Number(lat.toFixed(4)) };
}

/** Converts `polylines`, arrays of star indices, to `{ raDeg, decDeg, lineStarIndices }`. */
function buildFigureGeometry(polylines, stars) {
  const vertices = [...new Set(polylines.flat())].map((starIndex) => stars[starIndex]);
  return {
    ...computeCentroid(vertices),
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
