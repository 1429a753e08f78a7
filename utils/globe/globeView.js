// The projection is orthographic. In the planet's frame, y is the north pole, z is
// longitude 0° and x is longitude 90° east.
import { toDegrees, toRadians } from '../math/angle';
import { clampValue } from '../math/scalar';

/** At zoom 1 the whole globe fits its view. Zoom 4 reaches the textures' resolution. */
export const ZOOM_RANGE = { minimum: 1, maximum: 4 };

/** The globe's diameter at zoom 1, as a fraction of the shorter side of its view. */
const DISC_FILL_FRACTION = 0.86;
const RINGS_FILL_FRACTION = 0.96;

/** Limits `zoom` to ZOOM_RANGE. */
export function clampZoom(zoom) {
  'worklet';
  return clampValue(zoom, ZOOM_RANGE.minimum, ZOOM_RANGE.maximum);
}

/** Returns the equatorial radius at which a globe and its `rings` fit `width` × `height`. */
export function computeFittedRadiusPt({ rings }, { width, height }) {
  const fillFraction = rings ? RINGS_FILL_FRACTION / rings.outerRadii : DISC_FILL_FRACTION;
  return (fillFraction * Math.min(width, height)) / 2;
}

/**
 * Returns the change `{ latitudeDeg, longitudeDeg }` of the sub-observer point that moves the
 * surface at the disc's center by `deltaXPt` (right) and `deltaYPt` (down).
 */
export function computeDragRotation({ deltaXPt, deltaYPt }, radiusPt, rollDeg) {
  'worklet';
  const cosRoll = Math.cos(toRadians(rollDeg));
  const sinRoll = Math.sin(toRadians(rollDeg));
  return {
    latitudeDeg: toDegrees((deltaYPt * cosRoll - deltaXPt * sinRoll) / radiusPt),
    longitudeDeg: -toDegrees((deltaXPt * cosRoll + deltaYPt * sinRoll) / radiusPt),
  };
}

/**
 * Returns the rotation from the planet's frame to the view frame of the sub-observer point
 * `latitudeDeg`, `longitudeDeg`: x is right, y is up and z is toward the viewer.
 */
export function createPlanetToView(latitudeDeg, longitudeDeg) {
  'worklet';
  const cosLat = Math.cos(toRadians(latitudeDeg));
  const sinLat = Math.sin(toRadians(latitudeDeg));
  const cosLon = Math.cos(toRadians(longitudeDeg));
  const sinLon = Math.sin(toRadians(longitudeDeg));
  // prettier-ignore
  return [
    cosLon, 0, -sinLon,
    -sinLat * sinLon, cosLat, -sinLat * cosLon,
    cosLat * sinLon, sinLat, cosLat * cosLon,
  ];
}
