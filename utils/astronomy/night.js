import { createTopocentricInterpolator } from './bodyInterpolator';
import { splitAtHorizonCrossings } from './horizonCrossings';
import { DAY_MS } from '../math/duration';

/**
 * Returns the night in progress at `timeMs`, otherwise the next one, as
 * `{ kind, startTimeMs, endTimeMs }`:
 * - `'night'`: from sunset, which can precede `timeMs`, to sunrise.
 * - `'polarNight'`: the Sun is below the horizon for 24 h or more. The interval starts at `timeMs`
 *   or the last sunset, whichever is later, and ends 24 h later or at the first sunrise.
 * - `'midnightSun'`: the Sun does not set within 24 h. The interval is the 24 h from `timeMs`.
 */
export function findTonight(observer, timeMs) {
  const computeSunPosition = createTopocentricInterpolator('sun', observer, timeMs);
  // The range extends to `timeMs` + 48 h, so it covers 24 h of any night that starts within 24 h.
  const intervals = splitAtHorizonCrossings(
    computeSunPosition,
    observer,
    timeMs - DAY_MS,
    timeMs + 2 * DAY_MS
  );
  const night = intervals.find(({ isAbove, endTimeMs }) => !isAbove && endTimeMs > timeMs);

  if (!night || night.startTimeMs > timeMs + DAY_MS) {
    return { kind: 'midnightSun', startTimeMs: timeMs, endTimeMs: timeMs + DAY_MS };
  }
  if (night.endTimeMs - night.startTimeMs >= DAY_MS) {
    const startTimeMs = Math.max(night.startTimeMs, timeMs);
    const endTimeMs = Math.min(night.endTimeMs, startTimeMs + DAY_MS);
    return { kind: 'polarNight', startTimeMs, endTimeMs };
  }
  return { kind: 'night', startTimeMs: night.startTimeMs, endTimeMs: night.endTimeMs };
}
