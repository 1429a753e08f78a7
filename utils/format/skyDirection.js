import { wrapDegrees } from '../math/angle';

/** Translation keys of the compass points, clockwise from north in steps of 45°. */
export const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
];

const COMPASS_STEP_DEG = 360 / COMPASS_POINTS.length;

/** Returns the entry of COMPASS_POINTS that is nearest to `azimuthDeg`. */
export function getCompassPoint(azimuthDeg) {
  const stepCount = Math.round(wrapDegrees(azimuthDeg) / COMPASS_STEP_DEG);
  return COMPASS_POINTS[stepCount % COMPASS_POINTS.length];
}

/** Returns the translation key of the altitude range that contains `altitudeDeg`. */
export function getAltitudeBand(altitudeDeg) {
  if (altitudeDeg < 25) return 'low';
  if (altitudeDeg < 55) return 'middle';
  if (altitudeDeg < 78) return 'high';
  return 'overhead';
}
