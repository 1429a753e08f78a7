// Device axes: x right, y toward the top edge, z out of the screen. Screen y increases downward.

/** Minimum component along the camera axis. Screen coordinates diverge as `depth` nears 0. */
const MIN_DEPTH = 0.05;

/** A symbol whose center is this far outside the viewport can still cover pixels inside it. */
export const CULLING_MARGIN_PT = 12;

/**
 * Returns the screen `{ x, y }` of a direction, or null if its depth is below MIN_DEPTH.
 * `toDevice` rotates it to device axes.
 */
export function projectPoint({ x, y, z }, toDevice, viewport) {
  'worklet';
  const depth = -(toDevice[6] * x + toDevice[7] * y + toDevice[8] * z);
  if (depth < MIN_DEPTH) return null;
  const scale = viewport.focalLengthPt / depth;
  return {
    x: viewport.centerX + (toDevice[0] * x + toDevice[1] * y + toDevice[2] * z) * scale,
    y: viewport.centerY - (toDevice[3] * x + toDevice[4] * y + toDevice[5] * z) * scale,
  };
}

/** Returns whether `point`, which may be null, is within CULLING_MARGIN_PT of the viewport. */
export function isInViewport(point, viewport) {
  'worklet';
  return (
    point !== null &&
    point.x > -CULLING_MARGIN_PT &&
    point.x < viewport.width + CULLING_MARGIN_PT &&
    point.y > -CULLING_MARGIN_PT &&
    point.y < viewport.height + CULLING_MARGIN_PT
  );
}

/** Returns the angle from the camera axis to the corners of the viewport and its margin. */
export function computeViewRadiusRad({ centerX, centerY, focalLengthPt }) {
  'worklet';
  const cornerPt = Math.hypot(centerX + CULLING_MARGIN_PT, centerY + CULLING_MARGIN_PT);
  return Math.atan2(cornerPt, focalLengthPt);
}
