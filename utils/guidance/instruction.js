// Selects the instruction for a route: 'holdStill', or a movement from movement.js.
import { HOLD_RADIUS_DEG } from './hold';
import { isAboveThreshold, selectDrag, selectMovement } from './movement';

const HOLD_STILL = { type: 'holdStill' };

/** Beyond these values of `aim.altitudeDeg`, "up" is ill-defined, so directions use screen axes. */
const OVERHEAD_ALTITUDE_DEG = 75;
const FLAT_ALTITUDE_DEG = -80;

// An aim at HOLD_RADIUS_DEG crosses it with every tremor and never completes the hold. HOLD_STILL
// therefore lasts for HOLD_STILL_GRACE_MS within HOLD_STILL_EXIT_RADIUS_DEG. Movements then resume
// until the aim is within HOLD_STILL_REENTRY_RADIUS_DEG.
const HOLD_STILL_GRACE_MS = 2000;
const HOLD_STILL_EXIT_RADIUS_DEG = 3;
const HOLD_STILL_REENTRY_RADIUS_DEG = 1.5;

export const INITIAL_INSTRUCTION_STATE = {
  instruction: null,
  isOverhead: false,
  isFlat: false,
  /** Null while the aim is beyond HOLD_STILL_EXIT_RADIUS_DEG. */
  holdStillStartTimeMs: null,
};

function isCentered({ instruction, holdStillStartTimeMs }, distanceDeg, timeMs) {
  if (instruction === HOLD_STILL) {
    const isInGracePeriod = timeMs - holdStillStartTimeMs <= HOLD_STILL_GRACE_MS;
    return distanceDeg <= (isInGracePeriod ? HOLD_STILL_EXIT_RADIUS_DEG : HOLD_RADIUS_DEG);
  }
  const isReentering = holdStillStartTimeMs !== null;
  return distanceDeg <= (isReentering ? HOLD_STILL_REENTRY_RADIUS_DEG : HOLD_RADIUS_DEG);
}

/**
 * Returns the successor of `state` for `input`, which is `{ route, targetDistanceDeg, deviceToEnu,
 * sun, isDragMode }`. `instruction` is the same object until its value changes. For a satellite,
 * `route` ends ahead of it, and HOLD_STILL applies both there and at `targetDistanceDeg`.
 */
export function updateInstructionState(state, input) {
  const { aim, distanceDeg, timeMs } = input.route;
  const isOverhead = isAboveThreshold(aim.altitudeDeg, OVERHEAD_ALTITUDE_DEG, state.isOverhead);
  const isFlat = isAboveThreshold(-aim.altitudeDeg, -FLAT_ALTITUDE_DEG, state.isFlat);
  const nearestDeg = Math.min(distanceDeg, input.targetDistanceDeg);

  if (isCentered(state, nearestDeg, timeMs)) {
    const holdStillStartTimeMs =
      state.instruction === HOLD_STILL ? state.holdStillStartTimeMs : timeMs;
    return { instruction: HOLD_STILL, isOverhead, isFlat, holdStillStartTimeMs };
  }
  return {
    instruction: input.isDragMode
      ? selectDrag(input.route, state.instruction)
      : selectMovement(input, isOverhead || isFlat, state.instruction),
    isOverhead,
    isFlat,
    holdStillStartTimeMs:
      nearestDeg > HOLD_STILL_EXIT_RADIUS_DEG ? null : state.holdStillStartTimeMs,
  };
}
