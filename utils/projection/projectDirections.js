// Device axes: x right, y toward the top edge, z out of the screen. Screen y increases downward.
import { transformVector } from '../math/matrix';

/** Nearer to the image plane than this, screen coordinates grow without bound. */
const MIN_DEPTH = 0.05;

/** An object this far outside the viewport can still cover pixels inside it. */
const CULLING_MARGIN_PT = 12;

/** Returns the screen `{ x, y }` of a direction in device axes, or null if it is not in front. */
export function projectDirection(directionDevice, viewport) {
  'worklet';
  const depth = -directionDevice.z;
  if (depth < MIN_DEPTH) return null;
  const scale = viewport.focalLengthPt / depth;
  return {
    x: viewport.centerX + directionDevice.x * scale,
    y: viewport.centerY - directionDevice.y * scale,
  };
}

/** Returns whether a projected point, which may be null, is in or just outside the viewport. */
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

/** Projects direction number `index` of `directions`, which holds x, y and z for each. */
export function projectDirectionAt(directions, index, toDevice, viewport) {
  'worklet';
  const x = directions[3 * index];
  const y = directions[3 * index + 1];
  const z = directions[3 * index + 2];
  return projectDirection(transformVector(toDevice, { x, y, z }), viewport);
}

/** Returns the angle from the camera axis to the corners of the viewport and its margin. */
export function computeViewRadiusRad({ centerX, centerY, focalLengthPt }) {
  'worklet';
  const cornerPt = Math.hypot(centerX + CULLING_MARGIN_PT, centerY + CULLING_MARGIN_PT);
  return Math.atan2(cornerPt, focalLengthPt);
}

/**
 * Returns `{ index, x, y }` for each of `directions` that is in the viewport, in index order.
 * `toDevice` rotates the frame of `directions` to device axes.
 */
export function projectDirections(directions, toDevice, viewport) {
  'worklet';
  const maxDeviceZ = -Math.cos(computeViewRadiusRad(viewport));
  const zFromX = toDevice[6];
  const zFromY = toDevice[7];
  const zFromZ = toDevice[8];
  const length = directions.length;
  const points = [];
  for (let offset = 0; offset < length; offset += 3) {
    const deviceZ =
      zFromX * directions[offset] +
      zFromY * directions[offset + 1] +
      zFromZ * directions[offset + 2];
    if (deviceZ > maxDeviceZ) continue;
    const index = offset / 3;
    const point = projectDirectionAt(directions, index, toDevice, viewport);
    if (isInViewport(point, viewport)) points.push({ index, x: point.x, y: point.y });
  }
  return points;
}
