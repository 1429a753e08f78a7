import { getValidityInterval } from './orbit';
import { computeSatellitePosition } from './satellitePositions';
import { createVisibilityDelayEstimator } from './visibilityDelay';
import { bisectTime } from '../astronomy/bisectTime';
import { SECOND_MS } from '../math/duration';

/**
 * Sample times are multiples of this step, so a Pass does not depend on the search's `startTimeMs`.
 * A pass that is visible for less than SEARCH_STEP_MS can be omitted.
 */
const SEARCH_STEP_MS = 10 * SECOND_MS;

/**
 * The visible interval of a pass: sunlit, at least 10° high, and with the Sun below -6°.
 *
 * @typedef {object} Pass
 * @property {number} startTimeMs
 * @property {number} startAzimuthDeg
 * @property {number} peakTimeMs The time of the greatest altitude within the interval.
 * @property {number} peakAltitudeDeg
 * @property {number} endTimeMs
 */

/** Returns the interval around `sampleTimeMs` in which `isVisible` holds, ends included. */
function findVisibleInterval(isVisible, sampleTimeMs) {
  let firstSampleMs = sampleTimeMs;
  while (isVisible(firstSampleMs - SEARCH_STEP_MS)) firstSampleMs -= SEARCH_STEP_MS;
  let lastSampleMs = sampleTimeMs;
  while (isVisible(lastSampleMs + SEARCH_STEP_MS)) lastSampleMs += SEARCH_STEP_MS;
  const hiddenTimeMs = bisectTime(
    (timeMs) => !isVisible(timeMs),
    lastSampleMs,
    lastSampleMs + SEARCH_STEP_MS
  );
  return {
    startTimeMs: bisectTime(isVisible, firstSampleMs - SEARCH_STEP_MS, firstSampleMs),
    // `hiddenTimeMs` is up to 1 s late, and the element set may give no position at it.
    endTimeMs: Math.max(lastSampleMs, hiddenTimeMs - SECOND_MS),
  };
}

function createPass(orbitalElement, observer, { startTimeMs, endTimeMs }) {
  const computePosition = (timeMs) => computeSatellitePosition(orbitalElement, observer, timeMs);
  const isDescending = (timeMs) => computePosition(timeMs).directionRateEnuPerS.z < 0;
  const peakTimeMs = isDescending(startTimeMs)
    ? startTimeMs
    : bisectTime(isDescending, startTimeMs, endTimeMs);
  return {
    startTimeMs,
    startAzimuthDeg: computePosition(startTimeMs).azimuthDeg,
    peakTimeMs,
    peakAltitudeDeg: computePosition(peakTimeMs).altitudeDeg,
    endTimeMs,
  };
}

/** Returns the first pass that ends after `startTimeMs` and starts by `endTimeMs`, or null. */
function findFirstPass(orbitalElement, observer, startTimeMs, endTimeMs) {
  const estimateDelayMs = createVisibilityDelayEstimator(orbitalElement, observer);
  const validity = getValidityInterval(orbitalElement);
  const searchEndMs = Math.min(endTimeMs, validity.endTimeMs) + SEARCH_STEP_MS;
  let sampleTimeMs =
    Math.floor(Math.max(startTimeMs, validity.startTimeMs) / SEARCH_STEP_MS) * SEARCH_STEP_MS;
  while (sampleTimeMs < searchEndMs) {
    const delayMs = estimateDelayMs(sampleTimeMs);
    if (delayMs === 0) {
      const interval = findVisibleInterval((timeMs) => estimateDelayMs(timeMs) === 0, sampleTimeMs);
      if (interval.endTimeMs > startTimeMs && interval.startTimeMs <= endTimeMs) {
        return createPass(orbitalElement, observer, interval);
      }
    }
    sampleTimeMs += Math.max(1, Math.ceil(delayMs / SEARCH_STEP_MS)) * SEARCH_STEP_MS;
  }
  return null;
}

/** Returns, in order and unclipped, every Pass that overlaps `startTimeMs` to `endTimeMs`. */
export function findVisiblePasses(orbitalElement, observer, startTimeMs, endTimeMs) {
  const passes = [];
  let pass = findFirstPass(orbitalElement, observer, startTimeMs, endTimeMs);
  while (pass) {
    passes.push(pass);
    pass = findFirstPass(orbitalElement, observer, pass.endTimeMs, endTimeMs);
  }
  return passes;
}

/**
 * Returns the Pass in progress at `timeMs`, else the next one. Returns null if `timeMs` is more
 * than 14 days from the element set's epoch, or if there is no pass before that limit.
 */
export function findNextVisiblePass(orbitalElement, observer, timeMs) {
  const validity = getValidityInterval(orbitalElement);
  if (timeMs < validity.startTimeMs) return null;
  return findFirstPass(orbitalElement, observer, timeMs, validity.endTimeMs);
}
