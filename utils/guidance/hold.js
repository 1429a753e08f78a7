/** A hold completes after `distanceDeg` has stayed within this radius for HOLD_DURATION_MS. */
export const HOLD_RADIUS_DEG = 2;
const HOLD_DURATION_MS = 1000;

/**
 * A longer gap after `hold.lastTimeMs` restarts the hold, so a stalled sensor cannot complete it.
 */
const MAX_SAMPLE_GAP_MS = 500;

/**
 * Returns the successor of `hold`, `{ startTimeMs, lastTimeMs, fraction }`, or null if
 * `distanceDeg` exceeds HOLD_RADIUS_DEG. `fraction` reaches 1 when the hold is complete.
 */
export function advanceHold(hold, { distanceDeg, timeMs }) {
  const isWithinRadius = distanceDeg <= HOLD_RADIUS_DEG;
  if (!isWithinRadius) return null;
  const isContinuous = hold !== null && timeMs - hold.lastTimeMs <= MAX_SAMPLE_GAP_MS;
  const startTimeMs = isContinuous ? hold.startTimeMs : timeMs;
  const fraction = Math.min((timeMs - startTimeMs) / HOLD_DURATION_MS, 1);
  return { startTimeMs, lastTimeMs: timeMs, fraction };
}
