import { createSkyObject } from './createSkyObject';
import { getStar } from './starCatalog';
import records from '../../assets/data/constellations.json';

/** Line segments: two consecutive values are the STAR_CATALOG indices of a segment's ends. */
export const CONSTELLATION_LINES = new Uint16Array(
  records.constellations.flatMap(({ lineStarIndices }) => lineStarIndices)
);

/**
 * Label positions as `{ id, name, raDeg, decDeg }`, where `id` is that of the constellation's sky
 * object. Serpens has two entries with one `id`, one for each part.
 */
export const CONSTELLATIONS = records.labels;

function createFigure(record, kind) {
  return createSkyObject({ ...record, kind, viewClass: 'eye' });
}

/**
 * Sky objects for the 88 constellations and the seven asterisms. `raDeg` and `decDeg` are the
 * brightness-weighted centroid of the figure's stars, and `lineStarIndices` has the format of
 * CONSTELLATION_LINES.
 */
export const FIGURES = [
  ...records.constellations.map((record) => createFigure(record, 'constellation')),
  ...records.asterisms.map((record) => createFigure(record, 'asterism')),
];

/** Returns whether `skyObject` is a constellation or an asterism. */
export function isFigure({ kind }) {
  return kind === 'constellation' || kind === 'asterism';
}

/** Returns the sky objects of the stars that a figure's lines connect, brightest first. */
export function listFigureStars({ lineStarIndices }) {
  return [...new Set(lineStarIndices)].sort((first, second) => first - second).map(getStar);
}
