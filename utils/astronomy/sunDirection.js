import { computeGeocentricEquatorial } from './geocentricPosition';
import { normalizeVector } from '../math/vector';

/** Returns the geocentric unit vector to the Sun in SGP4's frame: true equator, mean equinox. */
export function computeSunDirectionOfDate(timeMs) {
  return normalizeVector(computeGeocentricEquatorial('sun', timeMs));
}
