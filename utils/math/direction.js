// Conversions between angles and unit vectors. ENU is x east, y true north, z up.
import { toDegrees, toRadians, wrapDegrees } from './angle';

/** Returns the ENU unit vector of `altitudeDeg` and `azimuthDeg` (from north through east). */
export function toEnuDirection({ altitudeDeg, azimuthDeg }) {
  'worklet';
  const altitudeRad = toRadians(altitudeDeg);
  const azimuthRad = toRadians(azimuthDeg);
  return {
    x: Math.cos(altitudeRad) * Math.sin(azimuthRad),
    y: Math.cos(altitudeRad) * Math.cos(azimuthRad),
    z: Math.sin(altitudeRad),
  };
}

/** Returns `{ altitudeDeg, azimuthDeg }` of an ENU vector of any length. */
export function toHorizontalCoordinates({ x, y, z }) {
  'worklet';
  return {
    altitudeDeg: toDegrees(Math.atan2(z, Math.sqrt(x * x + y * y))),
    azimuthDeg: wrapDegrees(toDegrees(Math.atan2(x, y))),
  };
}

/** Returns the unit vector of `raDeg` and `decDeg`: x to the equinox, z to the north pole. */
export function toEquatorialDirection({ raDeg, decDeg }) {
  const raRad = toRadians(raDeg);
  const decRad = toRadians(decDeg);
  return {
    x: Math.cos(decRad) * Math.cos(raRad),
    y: Math.cos(decRad) * Math.sin(raRad),
    z: Math.sin(decRad),
  };
}
