// `timeMs` is taken as UT1, from which UTC differs by less than a second.
import { toRadians } from '../math/angle';
import { DAY_MS, JULIAN_YEAR_MS, SECOND_MS } from '../math/duration';
import { clampValue, interpolateValue } from '../math/scalar';

export const JULIAN_CENTURY_MS = 100 * JULIAN_YEAR_MS;
export const SIDEREAL_RATE_DEG_PER_MS = 360.98564736629 / DAY_MS;

const J2000_TIME_MS = Date.UTC(2000, 0, 1, 12);
const SIDEREAL_ANGLE_AT_J2000_DEG = 280.46061837;

/** ΔT (TT − UT1) for each decade from 1900 to 2100: observed until 2020, then predicted. */
const DELTA_T_SECONDS = [
  -2, 11.1, 21.6, 24.4, 24.4, 28.9, 33.1, 39.9, 50.5, 56.9, 63.8, 66.1, 69.4, 69.1, 69.7, 71.4,
  74.2, 78.1, 83, 88.9, 96,
];
const DELTA_T_START_TIME_MS = Date.UTC(1900, 0, 1);
const DELTA_T_STEP_MS = 10 * JULIAN_YEAR_MS;

function computeDeltaTMs(timeMs) {
  const fractionalIndex = (timeMs - DELTA_T_START_TIME_MS) / DELTA_T_STEP_MS;
  const index = clampValue(Math.floor(fractionalIndex), 0, DELTA_T_SECONDS.length - 2);
  const fraction = fractionalIndex - index;
  return interpolateValue(DELTA_T_SECONDS[index], DELTA_T_SECONDS[index + 1], fraction) * SECOND_MS;
}

/** Converts `timeMs` to Julian centuries of Terrestrial Time since J2000. */
export function toJulianCenturies(timeMs) {
  return (timeMs + computeDeltaTMs(timeMs) - J2000_TIME_MS) / JULIAN_CENTURY_MS;
}

/** Returns the local mean sidereal angle (IAU 1982), not wrapped to [0, 2π). */
export function computeSiderealAngleRad(observer, timeMs) {
  const elapsedMs = timeMs - J2000_TIME_MS;
  const centuries = elapsedMs / JULIAN_CENTURY_MS;
  return toRadians(
    SIDEREAL_ANGLE_AT_J2000_DEG +
      SIDEREAL_RATE_DEG_PER_MS * elapsedMs +
      0.000387933 * centuries * centuries +
      observer.lon
  );
}
