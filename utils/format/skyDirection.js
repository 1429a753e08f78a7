import { getNearestSector } from '../math/angle';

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

/** Returns the entry of COMPASS_POINTS that is nearest to `azimuthDeg`. */
export function getCompassPoint(azimuthDeg) {
  return getNearestSector(COMPASS_POINTS, azimuthDeg);
}

/** Returns the translation key of the altitude range that contains `altitudeDeg`. */
export function getAltitudeBand(altitudeDeg) {
  if (altitudeDeg < 25) return 'low';
  if (altitudeDeg < 55) return 'middle';
  if (altitudeDeg < 78) return 'high';
  return 'overhead';
}
