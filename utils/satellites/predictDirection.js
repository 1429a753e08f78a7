import { addVectors, normalizeVector, scaleVector } from '../math/vector';

/** Returns the direction of a satellite position after `durationS` at its current rate. */
export function predictDirection({ directionEnu, directionRateEnuPerS }, durationS) {
  'worklet';
  return normalizeVector(addVectors(directionEnu, scaleVector(directionRateEnuPerS, durationS)));
}
