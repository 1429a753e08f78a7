import { HOUR_MS } from '../math/duration';

const FORECAST_HOUR_COUNT = 24;

/** Returns the start of the UTC hour that contains `timeMs`, and of the 23 hours after it. */
export function listHourTimesMs(timeMs) {
  const firstTimeMs = Math.floor(timeMs / HOUR_MS) * HOUR_MS;
  return Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => firstTimeMs + index * HOUR_MS);
}
