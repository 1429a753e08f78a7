import constellations from '../../assets/data/constellations.json';

/** Line segments: two consecutive values are the STAR_CATALOG indices of a segment's ends. */
export const CONSTELLATION_LINES = new Uint16Array(constellations.lineStarIndices);

/** Label positions as `{ name, raDeg, decDeg }`. Serpens has one for each of its two parts. */
export const CONSTELLATIONS = constellations.labels;
