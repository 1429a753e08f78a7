import { toDegrees, toRadians, wrapDegrees } from '../math/angle';
import { clampValue } from '../math/scalar';

/** Limits the azimuth gain, 1 / cos(altitude), so that the sky does not spin near the zenith. */
const MAX_AZIMUTH_GAIN = 3;

/** At exactly 90° the camera direction has no azimuth for the next drag to start from. */
const MAX_ALTITUDE_DEG = 89.9;

/**
 * Returns the pose after a drag (x right, y down), such that the sky at the screen center follows
 * the finger. The altitude stops short of the zenith and the nadir.
 */
export function applyDrag({ azimuthDeg, altitudeDeg }, { deltaXPt, deltaYPt }, focalLengthPt) {
  const azimuthGain = Math.min(1 / Math.cos(toRadians(altitudeDeg)), MAX_AZIMUTH_GAIN);
  return {
    azimuthDeg: wrapDegrees(azimuthDeg - toDegrees(deltaXPt / focalLengthPt) * azimuthGain),
    altitudeDeg: clampValue(
      altitudeDeg + toDegrees(deltaYPt / focalLengthPt),
      -MAX_ALTITUDE_DEG,
      MAX_ALTITUDE_DEG
    ),
  };
}
