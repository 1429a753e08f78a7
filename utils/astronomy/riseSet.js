import { createTopocentricInterpolator } from './bodyInterpolator';
import { HORIZON_ALTITUDE_DEG, isAboveHorizon } from './horizon';
import { findHorizonCrossing } from './horizonCrossings';
import { computeJ2000ToEquatorial } from './skyRotation';
import { computeSiderealAngleRad, SIDEREAL_RATE_DEG_PER_MS } from './timeScales';
import { toDegrees, toRadians, wrapDegrees } from '../math/angle';
import { toEquatorialDirection } from '../math/direction';
import { DAY_MS, SECOND_MS } from '../math/duration';
import { transformVector } from '../math/matrix';

/** One cycle of declination, within which the Sun and the Moon rise and set even at the poles. */
const SEARCH_WINDOW_MS_BY_BODY = { sun: 370 * DAY_MS, moon: 35 * DAY_MS };
const PLANET_SEARCH_WINDOW_MS = 3 * DAY_MS;

/** 1 s exceeds the interpolation error, so `isAboveHorizon` is true at `riseTimeMs`. */
const EVENT_MARGIN_MS = SECOND_MS;

const SIN_HORIZON_ALTITUDE = Math.sin(toRadians(HORIZON_ALTITUDE_DEG));

function toEventTimeMs(crossingTimeMs) {
  return crossingTimeMs === null ? null : Math.round(crossingTimeMs) + EVENT_MARGIN_MS;
}

/**
 * Returns the first `{ riseTimeMs, settingTimeMs }` of `bodyId` after `timeMs`. For a planet, each
 * is null if there is none within PLANET_SEARCH_WINDOW_MS.
 */
export function findBodyRiseSet(bodyId, observer, timeMs) {
  const computePosition = createTopocentricInterpolator(bodyId, observer, timeMs);
  const endTimeMs = timeMs + (SEARCH_WINDOW_MS_BY_BODY[bodyId] ?? PLANET_SEARCH_WINDOW_MS);
  const firstTimeMs = findHorizonCrossing(computePosition, observer, timeMs, endTimeMs);
  if (firstTimeMs === null) {
    return { riseTimeMs: null, settingTimeMs: null };
  }
  const secondTimeMs = findHorizonCrossing(computePosition, observer, firstTimeMs, endTimeMs);
  return isAboveHorizon(computePosition(timeMs))
    ? { riseTimeMs: toEventTimeMs(secondTimeMs), settingTimeMs: toEventTimeMs(firstTimeMs) }
    : { riseTimeMs: toEventTimeMs(firstTimeMs), settingTimeMs: toEventTimeMs(secondTimeMs) };
}

/**
 * Returns the next `{ riseTimeMs, settingTimeMs }` of J2000 `{ raDeg, decDeg }`. Both are `null`
 * for an object that never rises or never sets.
 */
export function findFixedRiseSet(coordinates, observer, timeMs) {
  const j2000ToEquatorial = computeJ2000ToEquatorial(timeMs);
  const { x, y, z } = transformVector(j2000ToEquatorial, toEquatorialDirection(coordinates));
  const latitudeRad = toRadians(observer.lat);
  const cosSettingHourAngle =
    (SIN_HORIZON_ALTITUDE - Math.sin(latitudeRad) * z) / (Math.cos(latitudeRad) * Math.hypot(x, y));
  if (Math.abs(cosSettingHourAngle) >= 1) {
    return { riseTimeMs: null, settingTimeMs: null };
  }
  const settingHourAngleRad = Math.acos(cosSettingHourAngle);
  const currentHourAngleRad = computeSiderealAngleRad(observer, timeMs) - Math.atan2(y, x);

  function computeEventTimeMs(hourAngleRad) {
    const remainingDeg = wrapDegrees(toDegrees(hourAngleRad - currentHourAngleRad));
    return toEventTimeMs(timeMs + remainingDeg / SIDEREAL_RATE_DEG_PER_MS);
  }

  return {
    riseTimeMs: computeEventTimeMs(-settingHourAngleRad),
    settingTimeMs: computeEventTimeMs(settingHourAngleRad),
  };
}
