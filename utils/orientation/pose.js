// Device axes in portrait: x right, y toward the top edge, z out of the screen.
import { toRadians } from '../math/angle';
import { composeRotations, toRotationMatrix } from '../math/quaternion';

/**
 * Returns the device → ENU quaternion that aims the back camera at an azimuth and altitude.
 * A positive `rollDeg` turns the top edge clockwise as the user sees it.
 */
export function createPoseQuaternion({ azimuthDeg, altitudeDeg, rollDeg = 0 }) {
  return composeRotations([
    { z: toRadians(-azimuthDeg) },
    { x: toRadians(90 + altitudeDeg) },
    { z: toRadians(-rollDeg) },
  ]);
}

/** Returns the device → ENU matrix of `{ azimuthDeg, altitudeDeg, rollDeg }`. */
export function createPoseMatrix(pose) {
  return toRotationMatrix(createPoseQuaternion(pose));
}

/** Returns the ENU direction of the back camera, which is the device's −z axis. */
export function getCameraDirection(deviceToEnu) {
  'worklet';
  return { x: -deviceToEnu[2], y: -deviceToEnu[5], z: -deviceToEnu[8] };
}
