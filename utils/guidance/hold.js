/** The target must stay within this angle of the screen center for `HOLD_DURATION_MS`. */
export const HOLD_RADIUS_DEG = 2;
const HOLD_DURATION_MS = 1000;

/** A longer gap between samples restarts the hold, so that a frozen sensor cannot complete it. */
const MAX_SAMPLE_GAP_MS = 500;

/**
 * Returns the hold after a sample: `{ startTimeMs, lastTimeMs, fraction }`, or null when the target
 * is outside the radius. `fraction` reaches 1 when the hold is complete.
 */
export function advanceHold(hold, { distanceDeg, timeMs }) {
  const isWithinRadius = distanceDeg <= HOLD_RADIUS_DEG;
  if (!isWithinRadius) return null;
  const isContinuous = hold !== null && timeMs - hold.lastTimeMs <= MAX_SAMPLE_GAP_MS;
  const startTimeMs = isContinuous ? hold.startTimeMs : timeMs;
  const fraction = Math.min((timeMs - startTimeMs) / HOLD_DURATION_MS, 1);
  return { startTimeMs, lastTimeMs: timeMs, fraction };
}
