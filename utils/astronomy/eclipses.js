// ECLIPSE_TABLE holds each eclipse's approximate peak time. The type, contacts and visibility for
// an `observer` are computed from the positions of the Sun and the Moon.
import { bisectTime } from './bisectTime';
import { createGeocentricInterpolator, createTopocentricInterpolator } from './bodyInterpolator';
import { computeLunarEclipsePhase, computeSolarEclipsePhase } from './eclipseGeometry';
import { splitAtHorizonCrossings } from './horizonCrossings';
import ECLIPSE_TABLE from '../../assets/data/eclipses.json';
import { HOUR_MS, SECOND_MS } from '../math/duration';
import { clampValue } from '../math/scalar';

/**
 * The `visible…` fields describe the part for which the eclipsed body is above the horizon. The
 * other fields describe the whole eclipse, even if its peak is below the horizon.
 * @typedef {object} Eclipse
 * @property {'penumbral' | 'partial' | 'annular' | 'total'} type
 * @property {number} startTimeMs First contact; for the Moon, with the penumbra.
 * @property {number} peakTimeMs
 * @property {number} endTimeMs
 * @property {number} obscuration Fraction of the disc's area behind the Moon or in the umbra.
 * @property {string} visibleType
 * @property {number} visibleStartTimeMs
 * @property {number} visiblePeakTimeMs
 * @property {number} visibleEndTimeMs
 * @property {number} visibleObscuration
 * @property {number} peakPhaseStartTimeMs Start of the visible interval that has `visibleType`.
 * @property {number} peakPhaseEndTimeMs
 * @property {?{ type: string, obscuration: number }} currentPhase The phase at the search's
 *   `timeMs`. Null before `visibleStartTimeMs`.
 */

/** At any location, every contact is within 3.5 h of the peak time in ECLIPSE_TABLE. */
const HALF_WINDOW_MS = 3.5 * HOUR_MS;

/** 2 s exceeds the error of `bisectTime`, so `isAboveHorizon` is true at `visiblePeakTimeMs`. */
const HORIZON_MARGIN_MS = 2 * SECOND_MS;

function createSolarModel(observer, originTimeMs) {
  const computeSun = createTopocentricInterpolator('sun', observer, originTimeMs);
  const computeMoon = createTopocentricInterpolator('moon', observer, originTimeMs);
  return {
    computePosition: computeSun,
    computePhase: (timeMs) => computeSolarEclipsePhase(computeSun(timeMs), computeMoon(timeMs)),
  };
}

function createLunarModel(observer, originTimeMs) {
  const computeSun = createGeocentricInterpolator('sun', originTimeMs);
  const computeMoon = createGeocentricInterpolator('moon', originTimeMs);
  return {
    computePosition: createTopocentricInterpolator('moon', observer, originTimeMs),
    computePhase: (timeMs) => computeLunarEclipsePhase(computeSun(timeMs), computeMoon(timeMs)),
  };
}

/** Returns `{ startTimeMs, peakTimeMs, endTimeMs }`, or null if the discs do not overlap. */
function findContacts(computePhase, windowStartTimeMs, windowEndTimeMs) {
  const isEclipsed = (timeMs) => computePhase(timeMs).type !== null;
  const isSeparating = (timeMs) =>
    computePhase(timeMs + SECOND_MS).separationDeg > computePhase(timeMs).separationDeg;
  const peakTimeMs = bisectTime(isSeparating, windowStartTimeMs, windowEndTimeMs);
  if (!isEclipsed(peakTimeMs)) {
    return null;
  }
  return {
    startTimeMs: bisectTime(isEclipsed, windowStartTimeMs, peakTimeMs),
    peakTimeMs,
    endTimeMs: bisectTime((timeMs) => !isEclipsed(timeMs), peakTimeMs, windowEndTimeMs),
  };
}

/**
 * Returns the `{ startTimeMs, peakTimeMs, endTimeMs }` within `contacts` in which the body is above
 * the horizon, or null if none ends after `timeMs`. Near the poles a body can set and rise again
 * during an eclipse; the interval nearest to `contacts.peakTimeMs` is returned.
 */
function findVisibleInterval(computePosition, observer, contacts, timeMs) {
  const intervals = splitAtHorizonCrossings(
    computePosition,
    observer,
    contacts.startTimeMs,
    contacts.endTimeMs
  );
  let nearestInterval = null;
  let minPeakOffsetMs = Infinity;
  for (const { startTimeMs, endTimeMs, isAbove } of intervals) {
    if (!isAbove || endTimeMs <= timeMs) continue;
    const earliestPeakTimeMs = startTimeMs + HORIZON_MARGIN_MS;
    const latestPeakTimeMs = endTimeMs - HORIZON_MARGIN_MS;
    if (latestPeakTimeMs <= earliestPeakTimeMs) continue;

    const peakTimeMs = clampValue(contacts.peakTimeMs, earliestPeakTimeMs, latestPeakTimeMs);
    const peakOffsetMs = Math.abs(peakTimeMs - contacts.peakTimeMs);
    if (peakOffsetMs < minPeakOffsetMs) {
      nearestInterval = { startTimeMs, peakTimeMs, endTimeMs };
      minPeakOffsetMs = peakOffsetMs;
    }
  }
  return nearestInterval;
}

/** Returns the interval within `visibleInterval` in which the phase has `peakType`. */
function findPeakPhase(computePhase, visibleInterval, peakType) {
  const { startTimeMs, peakTimeMs, endTimeMs } = visibleInterval;
  const hasPeakType = (timeMs) => computePhase(timeMs).type === peakType;
  return {
    peakPhaseStartTimeMs: hasPeakType(startTimeMs)
      ? startTimeMs
      : bisectTime(hasPeakType, startTimeMs, peakTimeMs),
    peakPhaseEndTimeMs: hasPeakType(endTimeMs)
      ? endTimeMs
      : bisectTime((timeMs) => !hasPeakType(timeMs), peakTimeMs, endTimeMs),
  };
}

/** Returns the phase at `timeMs`, or null before `visibleInterval`. */
function computeCurrentPhase(computePhase, visibleInterval, timeMs) {
  if (timeMs < visibleInterval.startTimeMs) return null;
  // `visibleInterval.endTimeMs` is up to 1 s after the last contact, where `type` is already null.
  return computePhase(Math.min(timeMs, visibleInterval.endTimeMs - 2 * SECOND_MS));
}

function computeLocalEclipse(tabulatedTimeMs, createModel, observer, timeMs) {
  const windowStartTimeMs = tabulatedTimeMs - HALF_WINDOW_MS;
  const windowEndTimeMs = tabulatedTimeMs + HALF_WINDOW_MS;
  if (windowEndTimeMs <= timeMs) {
    return null;
  }
  const { computePhase, computePosition } = createModel(observer, windowStartTimeMs);
  const contacts = findContacts(computePhase, windowStartTimeMs, windowEndTimeMs);
  const visibleInterval =
    contacts && findVisibleInterval(computePosition, observer, contacts, timeMs);
  if (!visibleInterval) {
    return null;
  }
  const peakPhase = computePhase(contacts.peakTimeMs);
  const visiblePhase = computePhase(visibleInterval.peakTimeMs);
  return {
    ...contacts,
    type: peakPhase.type,
    obscuration: peakPhase.obscuration,
    visibleType: visiblePhase.type,
    visibleStartTimeMs: visibleInterval.startTimeMs,
    visiblePeakTimeMs: visibleInterval.peakTimeMs,
    visibleEndTimeMs: visibleInterval.endTimeMs,
    visibleObscuration: visiblePhase.obscuration,
    ...findPeakPhase(computePhase, visibleInterval, visiblePhase.type),
    currentPhase: computeCurrentPhase(computePhase, visibleInterval, timeMs),
  };
}

function findNextEclipse(tabulatedTimesMs, createModel, observer, timeMs) {
  for (const tabulatedTimeMs of tabulatedTimesMs) {
    const eclipse = computeLocalEclipse(tabulatedTimeMs, createModel, observer, timeMs);
    if (eclipse) {
      return eclipse;
    }
  }
  return null;
}

/**
 * Returns the first solar eclipse visible to `observer` whose `visibleEndTimeMs` is after `timeMs`.
 * @returns {Eclipse | null} `null` if there is none before the end of 2100.
 */
export function findNextSolarEclipse(observer, timeMs) {
  return findNextEclipse(ECLIPSE_TABLE.solarPeakTimesMs, createSolarModel, observer, timeMs);
}

/**
 * Returns the first lunar eclipse visible to `observer` whose `visibleEndTimeMs` is after `timeMs`.
 * Its `type` can be 'penumbral'.
 * @returns {Eclipse | null} `null` if there is none before the end of 2100.
 */
export function findNextLunarEclipse(observer, timeMs) {
  return findNextEclipse(ECLIPSE_TABLE.lunarPeakTimesMs, createLunarModel, observer, timeMs);
}
