// The bundled table gives the date of each eclipse. The ephemeris gives its local circumstances.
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

/** Every contact, at any location, is within this time of the tabulated peak. */
const HALF_WINDOW_MS = 3.5 * HOUR_MS;

/** Exceeds the error of a rise or set, so that the body is up at `visiblePeakTimeMs`. */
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

/** Returns `{ startTimeMs, peakTimeMs, endTimeMs }`, or `null` if the discs do not touch. */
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
 * Returns the part of `contacts` that is above the horizon and not over at `timeMs`, if any. Near
 * the poles a body can set and rise again during an eclipse; the part nearer the peak is returned.
 */
function findVisiblePart(computePosition, observer, contacts, timeMs) {
  const computePeakOffsetMs = (part) => Math.abs(part.peakTimeMs - contacts.peakTimeMs);
  return splitAtHorizonCrossings(
    computePosition,
    observer,
    contacts.startTimeMs,
    contacts.endTimeMs
  )
    .filter(({ isAbove, endTimeMs }) => isAbove && endTimeMs > timeMs)
    .filter(({ startTimeMs, endTimeMs }) => endTimeMs - startTimeMs > 2 * HORIZON_MARGIN_MS)
    .map(({ startTimeMs, endTimeMs }) => ({
      startTimeMs,
      peakTimeMs: clampValue(
        contacts.peakTimeMs,
        startTimeMs + HORIZON_MARGIN_MS,
        endTimeMs - HORIZON_MARGIN_MS
      ),
      endTimeMs,
    }))
    .sort((first, second) => computePeakOffsetMs(first) - computePeakOffsetMs(second))[0];
}

/** Returns the interval within `visiblePart` in which the phase has `peakType`. */
function findPeakPhase(computePhase, visiblePart, peakType) {
  const { startTimeMs, peakTimeMs, endTimeMs } = visiblePart;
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

/** Returns the phase at `timeMs`, or null before `visiblePart`. */
function computeCurrentPhase(computePhase, visiblePart, timeMs) {
  if (timeMs < visiblePart.startTimeMs) return null;
  // `visiblePart.endTimeMs` is up to 1 s after the last contact, where `type` is already null.
  return computePhase(Math.min(timeMs, visiblePart.endTimeMs - 2 * SECOND_MS));
}

function computeLocalEclipse(tabulatedTimeMs, createModel, observer, timeMs) {
  const windowStartTimeMs = tabulatedTimeMs - HALF_WINDOW_MS;
  const windowEndTimeMs = tabulatedTimeMs + HALF_WINDOW_MS;
  if (windowEndTimeMs <= timeMs) {
    return null;
  }
  const { computePhase, computePosition } = createModel(observer, windowStartTimeMs);
  const contacts = findContacts(computePhase, windowStartTimeMs, windowEndTimeMs);
  const visiblePart = contacts && findVisiblePart(computePosition, observer, contacts, timeMs);
  if (!visiblePart) {
    return null;
  }
  const peakPhase = computePhase(contacts.peakTimeMs);
  const visiblePhase = computePhase(visiblePart.peakTimeMs);
  return {
    ...contacts,
    type: peakPhase.type,
    obscuration: peakPhase.obscuration,
    visibleType: visiblePhase.type,
    visibleStartTimeMs: visiblePart.startTimeMs,
    visiblePeakTimeMs: visiblePart.peakTimeMs,
    visibleEndTimeMs: visiblePart.endTimeMs,
    visibleObscuration: visiblePhase.obscuration,
    ...findPeakPhase(computePhase, visiblePart, visiblePhase.type),
    currentPhase: computeCurrentPhase(computePhase, visiblePart, timeMs),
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
 * Finds the solar eclipse that `observer` can see at `timeMs`, otherwise the next one.
 * @returns {Eclipse | null} `null` if there is none before the end of 2100.
 */
export function findNextSolarEclipse(observer, timeMs) {
  return findNextEclipse(ECLIPSE_TABLE.solarPeakTimesMs, createSolarModel, observer, timeMs);
}

/**
 * Finds the lunar eclipse of any type that `observer` can see at `timeMs`, otherwise the next one.
 * @returns {Eclipse | null} `null` if there is none before the end of 2100.
 */
export function findNextLunarEclipse(observer, timeMs) {
  return findNextEclipse(ECLIPSE_TABLE.lunarPeakTimesMs, createLunarModel, observer, timeMs);
}
