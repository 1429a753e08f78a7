const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts degrees to radians. */
export function toRadians(angleDeg) {
  'worklet';
  return angleDeg * RADIANS_PER_DEGREE;
}

/** Converts radians to degrees. */
export function toDegrees(angleRad) {
  'worklet';
  return angleRad / RADIANS_PER_DEGREE;
}

/** Wraps `angleDeg` into [0, 360). */
export function wrapDegrees(angleDeg) {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps `angleDeg` into [-180, 180). */
export function wrapSignedDegrees(angleDeg) {
  'worklet';
  return wrapDegrees(angleDeg + 180) - 180;
}

/** Returns the element of `sectors` nearest to `angleDeg`. They are equally spaced from 0°. */
export function getNearestSector(sectors, angleDeg) {
  const sectorWidthDeg = 360 / sectors.length;
  return sectors[Math.round(wrapDegrees(angleDeg) / sectorWidthDeg) % sectors.length];
}
