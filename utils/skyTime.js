import { clampValue } from './math/scalar';

/** FIRST_YEAR to LAST_YEAR, inclusive, is the tested range of the ephemeris. */
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;

/** Clamps `timeMs` to FIRST_YEAR through LAST_YEAR in the device's time zone. */
export function clampSkyTime(timeMs) {
  return clampValue(
    timeMs,
    new Date(FIRST_YEAR, 0, 1).getTime(),
    new Date(LAST_YEAR, 11, 31, 23, 59).getTime()
  );
}
