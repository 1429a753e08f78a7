import { createSkyObject } from './createSkyObject';
import { getViewClass } from './viewClass';
import distancesLy from '../../assets/data/star-distances.json';
import stars from '../../assets/data/stars.json';
import { toEquatorialDirection } from '../math/direction';

const STAR_ID_PATTERN = /^hip-(\d+)$/;

function computeStarDirections({ rightAscensionsDeg, declinationsDeg }) {
  const directions = new Float64Array(3 * rightAscensionsDeg.length);
  for (let index = 0; index < rightAscensionsDeg.length; index++) {
    const direction = toEquatorialDirection({
      raDeg: rightAscensionsDeg[index],
      decDeg: declinationsDeg[index],
    });
    directions[3 * index] = direction.x;
    directions[3 * index + 1] = direction.y;
    directions[3 * index + 2] = direction.z;
  }
  return directions;
}

/**
 * The stars as parallel arrays, brightest first. `directionsJ2000` holds x, y and z per star, and
 * `colorIndices` holds B−V. A label is the proper name, else the Bayer or Flamsteed designation,
 * else ''. The fainter star of a close pair also has the label ''.
 */
export const STAR_CATALOG = {
  count: stars.hipNumbers.length,
  directionsJ2000: computeStarDirections(stars),
  magnitudes: new Float64Array(stars.magnitudes),
  colorIndices: new Float64Array(stars.colorIndices),
  labels: stars.labels,
};

/** `[name, ...aliases]` by star index, for the stars that have a proper name. */
export const STAR_PROPER_NAMES = stars.properNames;

/** Returns the sky object id of the star at `index` in STAR_CATALOG. */
export function getStarId(index) {
  return `hip-${stars.hipNumbers[index]}`;
}

/** Returns the index in STAR_CATALOG of the star with `id`, or -1. */
export function findStarIndex(id) {
  const match = STAR_ID_PATTERN.exec(id);
  return match ? stars.hipNumbers.indexOf(Number(match[1])) : -1;
}

function createStar(index) {
  const hipNumber = stars.hipNumbers[index];
  const names = STAR_PROPER_NAMES[index] ?? [stars.labels[index] || `HIP ${hipNumber}`];
  return createSkyObject({
    id: getStarId(index),
    kind: 'star',
    name: names[0],
    aliases: names.slice(1),
    raDeg: stars.rightAscensionsDeg[index],
    decDeg: stars.declinationsDeg[index],
    mag: stars.magnitudes[index],
    distanceLy: distancesLy[hipNumber] ?? null,
    viewClass: getViewClass(stars.magnitudes[index]),
    constellation: stars.constellationNames[stars.constellationIndices[index]],
  });
}

const starsByIndex = new Map();

/** Returns the sky object of the star at `index`. It is created once, on first use. */
export function getStar(index) {
  if (!starsByIndex.has(index)) starsByIndex.set(index, createStar(index));
  return starsByIndex.get(index);
}

/**
 * Returns the sky objects of the stars to `maxMagnitude`, brightest first. It omits a star whose
 * label is '', because the eye does not resolve it from its brighter companion.
 */
export function listBrightStars(maxMagnitude) {
  const brightStars = [];
  for (let index = 0; stars.magnitudes[index] <= maxMagnitude; index++) {
    if (stars.labels[index] !== '') brightStars.push(getStar(index));
  }
  return brightStars;
}

/** Returns the sky objects of the stars in STAR_PROPER_NAMES, brightest first. */
export function listNamedStars() {
  return Object.keys(STAR_PROPER_NAMES).map((index) => getStar(Number(index)));
}
