import { sgp4, twoline2satrec } from 'satellite.js';

import { EQUATORIAL_RADIUS_KM } from '../astronomy/bodies';
import { toDegrees } from '../math/angle';
import { DAY_MS, MINUTE_MS } from '../math/duration';

/** Drag and manoeuvres make an element set useless this long before or after its epoch. */
const VALIDITY_MS = 14 * DAY_MS;

const modelsByElement = new WeakMap();

/** Initializing SGP4 costs several propagations, so it is done once per element set. */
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

/** Returns `{ startTimeMs, endTimeMs }`, the 14 days either side of the element set's epoch. */
export function getValidityInterval(orbitalElement) {
  const epochMs = Date.parse(orbitalElement.epoch);
  return { startTimeMs: epochMs - VALIDITY_MS, endTimeMs: epochMs + VALIDITY_MS };
}

/**
 * Returns the geocentric `{ position, velocity }` in km and km/s, in the equatorial frame of date.
 * Returns null outside the validity interval, after decay, and for unreadable lines.
 */
export function propagateOrbit(orbitalElement, timeMs) {
  const model = getModel(orbitalElement);
  const elapsedMs = timeMs - model.epochMs;
  if (Math.abs(elapsedMs) > VALIDITY_MS) return null;
  const state = sgp4(model.satrec, elapsedMs / MINUTE_MS);
  return state && Number.isFinite(state.position.x) ? state : null;
}

/** Returns the orbit's greatest geocentric radius and its greatest geocentric angular rate. */
export function computeOrbitExtremes(orbitalElement) {
  const { satrec } = getModel(orbitalElement);
  const { alta: apogeeAltitudeRadii, ecco: eccentricity, no: meanMotionRadPerMinute } = satrec;
  const perigeeRateFactor = Math.sqrt((1 + eccentricity) / (1 - eccentricity) ** 3);
  return {
    apogeeRadiusKm: (1 + apogeeAltitudeRadii) * EQUATORIAL_RADIUS_KM.earth,
    perigeeRateDegPerMs: (toDegrees(meanMotionRadPerMinute) * perigeeRateFactor) / MINUTE_MS,
  };
}
