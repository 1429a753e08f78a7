import { sgp4, twoline2satrec } from 'satellite.js';

import { EQUATORIAL_RADIUS_KM } from '../astronomy/bodies';
import { toDegrees } from '../math/angle';
import { DAY_MS, MINUTE_MS } from '../math/duration';

/** Maximum offset from an element set's `epoch`. Beyond it, drag and manoeuvres dominate. */
const VALIDITY_MS = 14 * DAY_MS;

/** A satellite with a lower mean perigee re-enters within one revolution. */
const MIN_PERIGEE_ALTITUDE_KM = 80;

const modelsByElement = new WeakMap();

/** Returns `{ satrec, epochMs }`, memoized because `twoline2satrec` costs several propagations. */
function getModel(orbitalElement) {
  let model = modelsByElement.get(orbitalElement);
  if (!model) {
    model = {
      satrec: twoline2satrec(orbitalElement.line1, orbitalElement.line2),
      epochMs: Date.parse(orbitalElement.epoch),
    };
    modelsByElement.set(orbitalElement, model);
  }
  return model;
}

/** Returns `{ startTimeMs, endTimeMs }`, which is `orbitalElement.epoch` ± VALIDITY_MS. */
export function getValidityInterval(orbitalElement) {
  const epochMs = Date.parse(orbitalElement.epoch);
  return { startTimeMs: epochMs - VALIDITY_MS, endTimeMs: epochMs + VALIDITY_MS };
}

/** Tests whether `timeMs` is within the validity interval of `orbitalElement`. */
export function isElementValid(orbitalElement, timeMs) {
  const { startTimeMs, endTimeMs } = getValidityInterval(orbitalElement);
  return timeMs >= startTimeMs && timeMs <= endTimeMs;
}

/**
 * Tests whether the orbit has decayed at `elapsedMinutes` from the epoch. SGP4 scales the
 * semi-major axis by `dragFactor` squared, so once `dragFactor` is negative the orbit grows again
 * and `sgp4` reports no error.
 */
function hasDecayed({ cc1, d2, d3, d4 }, meanElements, elapsedMinutes) {
  const dragFactor =
    1 -
    cc1 * elapsedMinutes -
    d2 * elapsedMinutes ** 2 -
    d3 * elapsedMinutes ** 3 -
    d4 * elapsedMinutes ** 4;
  const { am: semiMajorAxisRadii, em: eccentricity } = meanElements;
  const perigeeAltitudeKm =
    (semiMajorAxisRadii * (1 - eccentricity) - 1) * EQUATORIAL_RADIUS_KM.earth;
  return dragFactor <= 0 || perigeeAltitudeKm < MIN_PERIGEE_ALTITUDE_KM;
}

/**
 * Returns the geocentric `{ position, velocity }` in km and km/s, in the equatorial frame of date.
 * Returns null outside the validity interval, after decay, and for a malformed `line1` or `line2`.
 */
export function propagateOrbit(orbitalElement, timeMs) {
  const { satrec, epochMs } = getModel(orbitalElement);
  if (Math.abs(timeMs - epochMs) > VALIDITY_MS) return null;
  const elapsedMinutes = (timeMs - epochMs) / MINUTE_MS;
  const state = sgp4(satrec, elapsedMinutes);
  if (!state || !Number.isFinite(state.position.x)) return null;
  return hasDecayed(satrec, state.meanElements, elapsedMinutes) ? null : state;
}

/** Returns `{ apogeeRadiusKm, perigeeRateDegPerMs }`, the maximum geocentric radius and rate. */
export function computeOrbitExtremes(orbitalElement) {
  const { satrec } = getModel(orbitalElement);
  const { alta: apogeeAltitudeRadii, ecco: eccentricity, no: meanMotionRadPerMinute } = satrec;
  const perigeeRateFactor = Math.sqrt((1 + eccentricity) / (1 - eccentricity) ** 3);
  return {
    apogeeRadiusKm: (1 + apogeeAltitudeRadii) * EQUATORIAL_RADIUS_KM.earth,
    perigeeRateDegPerMs: (toDegrees(meanMotionRadPerMinute) * perigeeRateFactor) / MINUTE_MS,
  };
}
