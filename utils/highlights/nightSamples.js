import { createTopocentricInterpolator } from '../astronomy/bodyInterpolator';
import { MINUTE_MS } from '../math/duration';

/** A card needs separate samples for `startTimeMs` and `endTimeMs`. */
export const MIN_SAMPLE_COUNT = 2;

/** Sample times are multiples of this step, so a card's times are stable between updates. */
const SAMPLE_STEP_MS = 5 * MINUTE_MS;

function getNextSampleTimeMs(timeMs) {
  return (Math.floor(timeMs / SAMPLE_STEP_MS) + 1) * SAMPLE_STEP_MS;
}

/**
 * Returns `[{ timeMs, sunAltitudeDeg }]` for the rest of `night`, which is empty under the
 * midnight sun. If `night` is in progress, the first sample is at `timeMs`.
 */
export function sampleRemainingNight({ observer, night, timeMs }) {
  if (night.kind === 'midnightSun') return [];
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
