import { addVectors, normalizeVector, scaleVector } from '../math/vector';

/** Returns `directionEnu` extrapolated by `durationS` at `directionRateEnuPerS`. */
export function predictDirection({ directionEnu, directionRateEnuPerS }, durationS) {
  'worklet';
  return normalizeVector(addVectors(directionEnu, scaleVector(directionRateEnuPerS, durationS)));
}
