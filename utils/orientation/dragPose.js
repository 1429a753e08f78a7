import { toDegrees, toRadians, wrapDegrees } from '../math/angle';
import { clampValue } from '../math/scalar';

/** Upper bound of `azimuthGain`, 1 / cos(altitude), which diverges at the zenith. */
const MAX_AZIMUTH_GAIN = 3;

/** At an altitude of ±90°, the azimuth of the camera direction is undefined. */
const MAX_DRAG_ALTITUDE_DEG = 89.9;

/**
 * Returns the pose after a drag (x right, y down), such that the sky at the screen center follows
 * the pointer. `altitudeDeg` is clamped to ±MAX_DRAG_ALTITUDE_DEG.
 */
export function applyDrag({ azimuthDeg, altitudeDeg }, { deltaXPt, deltaYPt }, focalLengthPt) {
  const azimuthGain = Math.min(1 / Math.cos(toRadians(altitudeDeg)), MAX_AZIMUTH_GAIN);
  return {
    azimuthDeg: wrapDegrees(azimuthDeg - toDegrees(deltaXPt / focalLengthPt) * azimuthGain),
    altitudeDeg: clampValue(
      altitudeDeg + toDegrees(deltaYPt / focalLengthPt),
      -MAX_DRAG_ALTITUDE_DEG,
      MAX_DRAG_ALTITUDE_DEG
    ),
  };
}
