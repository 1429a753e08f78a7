import { toRadians } from '../math/angle';
import { rotateQuaternion, toRotationMatrix } from '../math/quaternion';

/**
 * Converts a device → magnetic ENU quaternion to the device → true ENU matrix.
 * `azimuthCorrectionDeg` is added to every azimuth: the declination plus the Align offset.
 */
export function toDeviceToEnu(deviceToMagneticEnu, azimuthCorrectionDeg) {
  return toRotationMatrix(
    rotateQuaternion(deviceToMagneticEnu, { z: toRadians(-azimuthCorrectionDeg) })
  );
}
