// A vector is an immutable `{ x, y, z }`. A direction is a unit vector.
import { toDegrees } from './angle';

/** Returns `a + b`. */
export function addVectors(a, b) {
  'worklet';
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

/** Returns `a - b`. */
export function subtractVectors(a, b) {
  'worklet';
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

/** Returns `vector * factor`. */
export function scaleVector(vector, factor) {
  'worklet';
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns `a · b`. */
export function computeDotProduct(a, b) {
  'worklet';
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Returns `a × b`. */
export function computeCrossProduct(a, b) {
  'worklet';
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns the Euclidean length of `vector`. */
export function computeLength(vector) {
  'worklet';
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** Scales `vector` to length 1. The zero vector gives NaN components. */
export function normalizeVector(vector) {
  'worklet';
  return scaleVector(vector, 1 / computeLength(vector));
}

/** Returns the angle between `a` and `b`, which can have any length, in [0°, 180°]. */
export function computeSeparationDeg(a, b) {
  'worklet';
  return toDegrees(Math.atan2(computeLength(computeCrossProduct(a, b)), computeDotProduct(a, b)));
}

/** Returns the vector at `index` of `components`, a flat `[x, y, z, x, y, z, ...]` array. */
export function getPackedVector(components, index) {
  'worklet';
  return { x: components[3 * index], y: components[3 * index + 1], z: components[3 * index + 2] };
}
