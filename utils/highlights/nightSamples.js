import { createTopocentricInterpolator } from '../astronomy/bodyInterpolator';
import { MINUTE_MS } from '../math/duration';

/** Below this altitude, buildings, trees and haze hide most things. */
export const MIN_ALTITUDE_DEG = 10;

/** An interval of visibility needs a start and an end. */
export const MIN_SAMPLE_COUNT = 2;

/**
 * Samples fall on multiples of this step, so a card's times do not depend on when it is computed.
 */
const SAMPLE_STEP_MS = 5 * MINUTE_MS;

function getNextSampleTimeMs(timeMs) {
  return (Math.floor(timeMs / SAMPLE_STEP_MS) + 1) * SAMPLE_STEP_MS;
}

/**
 * Returns `[{ timeMs, sunAltitudeDeg }]` for the rest of `night`. If the night is in progress, the
 * first sample is at `timeMs`.
 */
export function sampleRemainingNight({ observer, night, timeMs }) {
  const computeSunPosition = createTopocentricInterpolator('sun', observer, timeMs);
  const samples = [];
  let sampleTimeMs = timeMs >= night.startTimeMs ? timeMs : getNextSampleTimeMs(night.startTimeMs);
  while (sampleTimeMs <= night.endTimeMs) {
    const sunAltitudeDeg = computeSunPosition(sampleTimeMs).altitudeDeg;
    samples.push({ timeMs: sampleTimeMs, sunAltitudeDeg });
    sampleTimeMs = getNextSampleTimeMs(sampleTimeMs);
  }
  return samples;
}

/** Returns the first item of the non-empty `samples` for which `getValue(sample)` is largest. */
export function findMaxSample(samples, getValue) {
  return samples.reduce((best, sample) => (getValue(sample) > getValue(best) ? sample : best));
}
