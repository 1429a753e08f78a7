// Converts expo-sensors measurements to device → ENU rotations and angular velocities.
// `platform` is 'ios' or 'android'.
import { toRadians } from '../math/angle';
import {
  composeRotations,
  rotateQuaternion,
  toQuaternion,
  toRotationMatrix,
} from '../math/quaternion';
import { computeCrossProduct, computeLength, normalizeVector, scaleVector } from '../math/vector';

/** Below this horizontal field, magnetometer noise determines the heading. */
const MIN_HORIZONTAL_FIELD_MICROTESLA = 1;

/** Converts DeviceMotion's intrinsic Z-X-Y angles in radians. Returns null if one is not finite. */
export function convertDeviceMotion({ alpha, beta, gamma }, platform) {
  if (![alpha, beta, gamma].every(Number.isFinite)) return null;
  // The x axis of the reference frame is magnetic north on iOS and east on Android.
  const yawRad = platform === 'ios' ? alpha + Math.PI / 2 : alpha;
  return composeRotations([{ z: yawRad }, { x: beta }, { y: gamma }]);
}

/**
 * Converts DeviceMotion's `rotationRate` in °/s to a right-handed angular velocity in rad/s and
 * device axes. Returns null if a component is not finite.
 */
export function convertRotationRate({ alpha, beta, gamma }, platform) {
  if (![alpha, beta, gamma].every(Number.isFinite)) return null;
  return platform === 'ios'
    ? { x: toRadians(gamma), y: toRadians(beta), z: toRadians(alpha) }
    : { x: toRadians(alpha), y: toRadians(beta), z: toRadians(gamma) };
}

/** Converts Accelerometer and Magnetometer vectors. Returns null if they define no heading. */
export function convertCompass({ accelerationDevice, fieldDevice }, platform) {
  // At rest the accelerometer vector points down on iOS and up on Android.
  const up = normalizeVector(scaleVector(accelerationDevice, platform === 'ios' ? -1 : 1));
  const scaledEast = computeCrossProduct(fieldDevice, up);
  const horizontalMicrotesla = computeLength(scaledEast);
  if (!Number.isFinite(horizontalMicrotesla)) return null;
  if (horizontalMicrotesla < MIN_HORIZONTAL_FIELD_MICROTESLA) return null;

  const east = normalizeVector(scaledEast);
  const north = computeCrossProduct(up, east);
  return toQuaternion([east.x, east.y, east.z, north.x, north.y, north.z, up.x, up.y, up.z]);
}

/**
 * Converts the quaternion `deviceToMagneticEnu` to the device → true ENU matrix, by adding
 * `declinationDeg` to every azimuth.
 */
export function toDeviceToEnu(deviceToMagneticEnu, declinationDeg) {
  return toRotationMatrix(rotateQuaternion(deviceToMagneticEnu, { z: toRadians(-declinationDeg) }));
}
