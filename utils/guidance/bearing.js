// A bearing is a direction of travel on the sky: 0° toward the zenith, 90° to the viewer's right.
// `origin` and `destination` are `{ altitudeDeg, azimuthDeg }`.
import { getNearestSector, toDegrees, toRadians } from '../math/angle';
import { toEnuDirection } from '../math/direction';
import { transformVector, transposeMatrix } from '../math/matrix';
import { addVectors, scaleVector } from '../math/vector';

/** The eight named directions, clockwise from bearing 0°. */
const DIRECTION_NAMES = [
  'up',
  'upRight',
  'right',
  'downRight',
  'down',
  'downLeft',
  'left',
  'upLeft',
];

export const SECTOR_WIDTH_DEG = 360 / DIRECTION_NAMES.length;

/** Returns the element of DIRECTION_NAMES that is nearest to `bearingDeg`. */
export function toDirectionName(bearingDeg) {
  return getNearestSector(DIRECTION_NAMES, bearingDeg);
}

/** Returns the bearing of `directionName`, in [0, 360). */
export function toBearingDeg(directionName) {
  return DIRECTION_NAMES.indexOf(directionName) * SECTOR_WIDTH_DEG;
}

/** Returns the initial bearing of the great circle from `origin` to `destination`, within ±180°. */
export function computeBearingDeg(origin, destination) {
  const originAltitudeRad = toRadians(origin.altitudeDeg);
  const relative = toEnuDirection({
    altitudeDeg: destination.altitudeDeg,
    azimuthDeg: destination.azimuthDeg - origin.azimuthDeg,
  });
  const upward =
    relative.z * Math.cos(originAltitudeRad) - relative.y * Math.sin(originAltitudeRad);
  return toDegrees(Math.atan2(relative.x, upward));
}

/** Returns the ENU unit vector that is tangent to the sky at `origin` along `bearingDeg`. */
export function toTangentEnu(origin, bearingDeg) {
  const up = toEnuDirection({
    altitudeDeg: origin.altitudeDeg + 90,
    azimuthDeg: origin.azimuthDeg,
  });
  const right = toEnuDirection({ altitudeDeg: 0, azimuthDeg: origin.azimuthDeg + 90 });
  const bearingRad = toRadians(bearingDeg);
  return addVectors(
    scaleVector(up, Math.cos(bearingRad)),
    scaleVector(right, Math.sin(bearingRad))
  );
}

/** Returns the screen angle of an ENU vector: 0 toward the top edge, clockwise, within ±π. */
export function toScreenAngleRad(vectorEnu, deviceToEnu) {
  const { x, y } = transformVector(transposeMatrix(deviceToEnu), vectorEnu);
  return Math.atan2(x, y);
}
