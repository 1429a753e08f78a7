// `computePosition` is a function from `timeMs` to `{ altitudeDeg, angularRadiusDeg }`.
import { bisectTime } from './bisectTime';
import { computeHorizonClearanceDeg, isAboveHorizon } from './horizon';
import { SIDEREAL_RATE_DEG_PER_MS } from './timeScales';
import { toRadians } from '../math/angle';
import { DAY_MS, MINUTE_MS } from '../math/duration';

/** 8° a day is an upper bound for the Moon, whose declination changes fastest. */
const MAX_DECLINATION_RATE_DEG_PER_MS = 8 / DAY_MS;

/** Two crossings within 5 min can be missed. Between them, the horizon clearance is under 10″. */
const MIN_STEP_MS = 5 * MINUTE_MS;

/**
 * Returns the time of the first rise or set between `startTimeMs` and `endTimeMs`, or `null`.
 * `stepMs` is the time to reach the horizon at `maxAltitudeRateDegPerMs`, so the search does not
 * skip the short days and nights of high latitudes.
 */
export function findHorizonCrossing(computePosition, observer, startTimeMs, endTimeMs) {
  const maxAltitudeRateDegPerMs =
    SIDEREAL_RATE_DEG_PER_MS * Math.cos(toRadians(observer.lat)) + MAX_DECLINATION_RATE_DEG_PER_MS;
  let timeMs = startTimeMs;
  let position = computePosition(timeMs);
  const isInitiallyAbove = isAboveHorizon(position);
  const hasCrossed = (probeTimeMs) =>
    isAboveHorizon(computePosition(probeTimeMs)) !== isInitiallyAbove;

  while (timeMs < endTimeMs) {
    const stepMs = Math.abs(computeHorizonClearanceDeg(position)) / maxAltitudeRateDegPerMs;
    const nextTimeMs = Math.min(timeMs + Math.max(stepMs, MIN_STEP_MS), endTimeMs);
    position = computePosition(nextTimeMs);
    if (isAboveHorizon(position) !== isInitiallyAbove) {
      return bisectTime(hasCrossed, timeMs, nextTimeMs);
    }
    timeMs = nextTimeMs;
  }
  return null;
}

/** Splits a time range at each rise and set into `[{ startTimeMs, endTimeMs, isAbove }]`. */
export function splitAtHorizonCrossings(computePosition, observer, startTimeMs, endTimeMs) {
  const intervals = [];
  let timeMs = startTimeMs;
  while (timeMs < endTimeMs) {
    const nextTimeMs =
      findHorizonCrossing(computePosition, observer, timeMs, endTimeMs) ?? endTimeMs;
    const isAbove = isAboveHorizon(computePosition(timeMs));
    intervals.push({ startTimeMs: timeMs, endTimeMs: nextTimeMs, isAbove });
    timeMs = nextTimeMs;
  }
  return intervals;
}
