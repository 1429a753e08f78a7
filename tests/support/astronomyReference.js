import { toRadians } from '../../utils/math/angle';
import { toEnuDirection } from '../../utils/math/direction';
import { JULIAN_YEAR_MS, SECOND_MS } from '../../utils/math/duration';
import { computeSeparationDeg } from '../../utils/math/vector';
import positions from '../fixtures/positions.json';

const ARCSECONDS_PER_DEGREE = 3600;
const MAS_PER_DEGREE = 1000 * ARCSECONDS_PER_DEGREE;

/** Returns the sea-level observer of a reference row. */
export function toObserver({ latitudeDeg, longitudeDeg }) {
  return { lat: latitudeDeg, lon: longitudeDeg, elevationM: 0 };
}

/** Returns the name of `bodyId` in the reference tables and Astronomy Engine: 'Mars' for 'mars'. */
export function toReferenceName(bodyId) {
  return bodyId[0].toUpperCase() + bodyId.slice(1);
}

/** Returns the J2000 `{ raDeg, decDeg }` of a reference star, with proper motion to `timeMs`. */
export function computeStarCoordinates(starId, timeMs) {
  const star = positions.stars[starId];
  const julianYear = 2000 + (timeMs - Date.parse('2000-01-01T12:00Z')) / JULIAN_YEAR_MS;
  const elapsedYears = julianYear - positions.starEpochJulianYear;
  const eastDeg = (star.properMotionRaMasPerYear * elapsedYears) / MAS_PER_DEGREE;
  const northDeg = (star.properMotionDecMasPerYear * elapsedYears) / MAS_PER_DEGREE;
  return {
    raDeg: star.rightAscensionDeg + eastDeg / Math.cos(toRadians(star.declinationDeg)),
    decDeg: star.declinationDeg + northDeg,
  };
}

/** Returns the great-circle separation of two `{ altitudeDeg, azimuthDeg }` positions. */
export function computeErrorArcsec(actual, expected) {
  const separationDeg = computeSeparationDeg(toEnuDirection(actual), toEnuDirection(expected));
  return separationDeg * ARCSECONDS_PER_DEGREE;
}

/** Returns the absolute difference of two times: 0 if both are `null`, infinite if only one is. */
export function computeErrorSeconds(actualTimeMs, expectedUtc) {
  if (actualTimeMs === null || expectedUtc === null) {
    return actualTimeMs === expectedUtc ? 0 : Infinity;
  }
  return Math.abs(actualTimeMs - Date.parse(expectedUtc)) / SECOND_MS;
}
