// A quaternion is an immutable `{ x, y, z, w }` of length 1. A rotation vector is the axis of a
// right-handed rotation scaled by its angle in radians.
import { computeLength, scaleVector } from './vector';

/** Returns `a · b`, which applies `b` first. */
function multiplyQuaternions(a, b) {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

function normalizeQuaternion({ x, y, z, w }) {
  const length = Math.sqrt(x * x + y * y + z * z + w * w);
  return { x: x / length, y: y / length, z: z / length, w: w / length };
}

/** Returns whether none of `x`, `y`, `z` and `w` is NaN or infinite. */
export function isFiniteQuaternion({ x, y, z, w }) {
  return Number.isFinite(x) && Number.isFinite(y) && Number.isFinite(z) && Number.isFinite(w);
}

/** Returns the quaternion of a rotation vector. An omitted component is 0. */
function createRotationQuaternion({ x = 0, y = 0, z = 0 }) {
  const angleRad = Math.sqrt(x * x + y * y + z * z);
  const factor = angleRad === 0 ? 0 : Math.sin(angleRad / 2) / angleRad;
  return { x: x * factor, y: y * factor, z: z * factor, w: Math.cos(angleRad / 2) };
}

/** Returns the quaternion that applies `rotationVectors` from the last to the first. */
export function composeRotations(rotationVectors) {
  return rotationVectors.map(createRotationQuaternion).reduce(multiplyQuaternions);
}

/** Returns `quaternion` followed by `rotationVector`, which is in the fixed frame. */
export function rotateQuaternion(quaternion, rotationVector) {
  return normalizeQuaternion(
    multiplyQuaternions(createRotationQuaternion(rotationVector), quaternion)
  );
}

/**
 * Returns the shortest fixed-frame rotation vector from the quaternion `start` to `end`. Negating
 * either quaternion does not change the result.
 */
export function computeRotationBetween(start, end) {
  const difference = multiplyQuaternions(end, {
    x: -start.x,
    y: -start.y,
    z: -start.z,
    w: start.w,
  });
  const halfAngleSine = computeLength(difference);
  if (halfAngleSine === 0) return { x: 0, y: 0, z: 0 };
  const angleRad = 2 * Math.atan2(halfAngleSine, Math.abs(difference.w));
  return scaleVector(difference, (difference.w < 0 ? -angleRad : angleRad) / halfAngleSine);
}

/** Converts a quaternion to a row-major rotation matrix. */
export function toRotationMatrix({ x, y, z, w }) {
  return [
    1 - 2 * (y * y + z * z),
    2 * (x * y - z * w),
    2 * (x * z + y * w),
    2 * (x * y + z * w),
    1 - 2 * (x * x + z * z),
    2 * (y * z - x * w),
    2 * (x * z - y * w),
    2 * (y * z + x * w),
    1 - 2 * (x * x + y * y),
  ];
}

/** Converts the row-major rotation matrix `m` to a quaternion. */
export function toQuaternion(m) {
  // Each branch computes the quaternion times 4w, 4x, 4y or 4z. `trace` and `largestDiagonal`
  // select a factor that is not near 0, which keeps the normalization stable.
  const trace = m[0] + m[4] + m[8];
  if (trace > 0) {
    return normalizeQuaternion({ x: m[7] - m[5], y: m[2] - m[6], z: m[3] - m[1], w: 1 + trace });
  }
  const largestDiagonal = Math.max(m[0], m[4], m[8]);
  const pivot = 1 + 2 * largestDiagonal - trace;
  if (largestDiagonal === m[0]) {
    return normalizeQuaternion({ x: pivot, y: m[1] + m[3], z: m[2] + m[6], w: m[7] - m[5] });
  }
  if (largestDiagonal === m[4]) {
    return normalizeQuaternion({ x: m[1] + m[3], y: pivot, z: m[5] + m[7], w: m[2] - m[6] });
  }
  return normalizeQuaternion({ x: m[2] + m[6], y: m[5] + m[7], z: pivot, w: m[3] - m[1] });
}
