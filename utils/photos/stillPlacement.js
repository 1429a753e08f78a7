// Both platforms turn a still upright for the way that the phone was held, despite the portrait
// lock. `upDevice` is the direction of the zenith in device axes.

/** Whether the phone is far enough from flat to have an orientation. Android's limit is 26.6°. */
export function isTilted({ x, y, z }) {
  return 4 * (x * x + y * y) >= z * z;
}

/** Returns `upDevice` of an orientation. */
export function getUpDirection(deviceToEnu) {
  return { x: deviceToEnu[6], y: deviceToEnu[7], z: deviceToEnu[8] };
}

function selectRotationDeg(isLandscape, upDevice) {
  if (isLandscape) return upDevice.x > 0 ? 90 : -90;
  return isTilted(upDevice) && upDevice.y < 0 ? 180 : 0;
}

/**
 * Returns the clockwise `rotationDeg` and the `scale` (pt per pixel) with which a centered still of
 * `width` × `height` pixels covers `viewport` as the live preview did.
 */
export function computeStillPlacement({ width, height }, viewport, upDevice) {
  return {
    rotationDeg: selectRotationDeg(width > height, upDevice),
    scale: Math.max(
      viewport.width / Math.min(width, height),
      viewport.height / Math.max(width, height)
    ),
  };
}
