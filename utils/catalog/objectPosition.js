import { getSkyObject } from './skyObjects';
import { computeBodyPosition } from '../astronomy/bodyPosition';
import { computeFixedPosition } from '../astronomy/fixedPosition';
import { isAboveHorizon } from '../astronomy/horizon';
import { findBodyRiseSet, findFixedRiseSet } from '../astronomy/riseSet';
import { JULIAN_YEAR_MS } from '../math/duration';
import { computeSatellitePosition } from '../satellites/satellitePositions';

/** Maximum interval from `probe.epoch`. Beyond it, the linear extrapolation errs by degrees. */
const PROBE_VALIDITY_YEARS = 15;

/** The values of `kind` whose positions come from `computeBodyPosition`. */
export const BODY_KINDS = ['sun', 'moon', 'planet'];

/** Returns the Julian years from `probe.epoch` to `timeMs`. */
export function computeYearsSinceEpoch(probe, timeMs) {
  return (timeMs - Date.parse(probe.epoch)) / JULIAN_YEAR_MS;
}

/** Returns a probe's `{ raDeg, decDeg }` at `timeMs`, or null beyond PROBE_VALIDITY_YEARS. */
export function computeProbeCoordinates(probe, timeMs) {
  const elapsedYears = computeYearsSinceEpoch(probe, timeMs);
  if (Math.abs(elapsedYears) > PROBE_VALIDITY_YEARS) return null;
  return {
    raDeg: probe.raDeg + probe.raRateDegPerYear * elapsedYears,
    decDeg: probe.decDeg + probe.decRateDegPerYear * elapsedYears,
  };
}

function computeProbePosition(probe, observer, timeMs) {
  const coordinates = computeProbeCoordinates(probe, timeMs);
  return coordinates && computeFixedPosition(coordinates, observer, timeMs);
}

function computePositionByKind(skyObject, observer, timeMs) {
  const { id, kind, orbitalElement } = skyObject;
  if (BODY_KINDS.includes(kind)) return computeBodyPosition(id, observer, timeMs);
  if (kind === 'probe') return computeProbePosition(skyObject, observer, timeMs);
  if (kind === 'satellite') {
    return orbitalElement && computeSatellitePosition(orbitalElement, observer, timeMs);
  }
  return computeFixedPosition(skyObject, observer, timeMs);
}

/**
 * Returns the airless `{ directionEnu, altitudeDeg, azimuthDeg, magnitude, isUp }` of any sky
 * object. A body adds the fields of `computeBodyPosition`, and a satellite those of
 * `computeSatellitePosition`.
 *
 * Returns null for a probe more than 15 years from its epoch, and for a satellite that has no
 * element set, is more than 14 days from its epoch, or has decayed.
 */
export function computeObjectPosition(skyObject, observer, timeMs) {
  const position = computePositionByKind(skyObject, observer, timeMs);
  return position && { magnitude: skyObject.mag, isUp: isAboveHorizon(position), ...position };
}

/** Returns the result of `computeObjectPosition` for the Sun. */
export function computeSunPosition(observer, timeMs) {
  return computeObjectPosition(getSkyObject('sun'), observer, timeMs);
}

/**
 * Returns the next `{ riseTimeMs, settingTimeMs }`. Each is null if there is none or the position
 * is unknown. Both are null for a satellite, which has passes instead.
 */
export function findObjectRiseSet(skyObject, observer, timeMs) {
  const { id, kind } = skyObject;
  if (BODY_KINDS.includes(kind)) return findBodyRiseSet(id, observer, timeMs);
  const coordinates = kind === 'probe' ? computeProbeCoordinates(skyObject, timeMs) : skyObject;
  if (kind === 'satellite' || !coordinates) return { riseTimeMs: null, settingTimeMs: null };
  return findFixedRiseSet(coordinates, observer, timeMs);
}
