// Apparent positions from Earth's center, in AU: corrected for light time and annual aberration.
import { LIGHT_TIME_S_PER_AU } from './bodies';
import { computeEclipticPosition } from './ephemeris';
import { computeEclipticToEquatorial } from './skyRotation';
import { JULIAN_CENTURY_MS, toJulianCenturies } from './timeScales';
import { toRadians } from '../math/angle';
import { SECOND_MS } from '../math/duration';
import { transformVector } from '../math/matrix';
import {
  addVectors,
  computeLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../math/vector';

export const LIGHT_TIME_CENTURIES_PER_AU = (LIGHT_TIME_S_PER_AU * SECOND_MS) / JULIAN_CENTURY_MS;

/** Earth's mean orbital speed as a fraction of the speed of light. */
const ABERRATION_CONSTANT_RAD = toRadians(20.49552 / 3600);

/** 3 terms give `distanceAu` within 1%. The resulting light-time error is under 0.5″. */
const LIGHT_TIME_TERM_COUNT = 3;

const ORIGIN = { x: 0, y: 0, z: 0 };

/**
 * Returns the `earthState` parameter of `computeApparentVectors` at `timeMs`: `{ centuries,
 * heliocentricEcliptic, aberrationEcliptic, eclipticToEquatorial }`.
 */
export function computeEarthState(timeMs) {
  const centuries = toJulianCenturies(timeMs);
  const heliocentricEcliptic = computeEclipticPosition('earth', centuries);
  // `tangent` assumes a circular orbit, which changes `aberrationEcliptic` by at most 0.4″.
  const tangent = { x: -heliocentricEcliptic.y, y: heliocentricEcliptic.x, z: 0 };
  return {
    centuries,
    heliocentricEcliptic,
    aberrationEcliptic: scaleVector(tangent, ABERRATION_CONSTANT_RAD / computeLength(tangent)),
    eclipticToEquatorial: computeEclipticToEquatorial(centuries),
  };
}

/** Returns the heliocentric position of `planetId` one light time before `earthState`. */
function computeEmissionPosition(planetId, earthState) {
  const estimate = computeEclipticPosition(planetId, earthState.centuries, LIGHT_TIME_TERM_COUNT);
  const distanceAu = computeLength(subtractVectors(estimate, earthState.heliocentricEcliptic));
  const emissionCenturies = earthState.centuries - distanceAu * LIGHT_TIME_CENTURIES_PER_AU;
  return computeEclipticPosition(planetId, emissionCenturies);
}

/** Returns `{ geocentricEcliptic, heliocentricEcliptic }` in AU, in the ecliptic of date. */
export function computeApparentVectors(bodyId, earthState) {
  if (bodyId === 'moon') {
    // The Moon shares Earth's orbital velocity, so `aberrationEcliptic` does not apply. Its
    // light-time correction of 0.7″ is omitted.
    const geocentricEcliptic = computeEclipticPosition('moon', earthState.centuries);
    const heliocentricEcliptic = addVectors(earthState.heliocentricEcliptic, geocentricEcliptic);
    return { geocentricEcliptic, heliocentricEcliptic };
  }
  const heliocentricEcliptic =
    bodyId === 'sun' ? ORIGIN : computeEmissionPosition(bodyId, earthState);
  const astrometric = subtractVectors(heliocentricEcliptic, earthState.heliocentricEcliptic);
  const aberration = scaleVector(earthState.aberrationEcliptic, computeLength(astrometric));
  return { geocentricEcliptic: addVectors(astrometric, aberration), heliocentricEcliptic };
}

/** Returns the apparent position of `bodyId` in AU, in the equatorial frame of date. */
export function computeGeocentricEquatorial(bodyId, timeMs) {
  const earthState = computeEarthState(timeMs);
  const { geocentricEcliptic } = computeApparentVectors(bodyId, earthState);
  return transformVector(earthState.eclipticToEquatorial, geocentricEcliptic);
}

/** Returns the geocentric unit vector to the Sun in SGP4's frame: true equator, mean equinox. */
export function computeSunDirectionOfDate(timeMs) {
  return normalizeVector(computeGeocentricEquatorial('sun', timeMs));
}
