import { clampValue } from '../math/scalar';

/**
 * Returns the horizon, which projects to a straight line, as `{ rollRad, offsetPt }`. After the
 * canvas is rotated clockwise by `rollRad` about the screen center, the line is horizontal and
 * `offsetPt` below the center. `offsetPt` is limited to `limitPt`, because it is infinite at the
 * zenith.
 */
export function computeHorizonLine(deviceToEnu, viewport, limitPt) {
  'worklet';
  const upX = deviceToEnu[6];
  const upY = deviceToEnu[7];
  const upZ = deviceToEnu[8];
  const offsetPt = (-upZ * viewport.focalLengthPt) / Math.hypot(upX, upY);
  return { rollRad: Math.atan2(upX, upY), offsetPt: clampValue(offsetPt, -limitPt, limitPt) };
}
