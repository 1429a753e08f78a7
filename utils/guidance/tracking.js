// The part of a guidance session that changes with each orientation sample.
import { toScreenAngleRad } from './bearing';
import { advanceHold } from './hold';
import { INITIAL_INSTRUCTION_STATE, updateInstructionState } from './instruction';
import { computeRoute } from './route';
import { SECOND_MS } from '../math/duration';
import { getCameraDirection } from '../orientation/pose';
import { predictDirection } from '../satellites/predictDirection';

/** `leadRoute` ends this far ahead of a satellite: the interval between two spoken directions. */
const LEAD_TIME_S = 3;

// Hysteresis of `isTargetInView`. The side of a portrait screen is about 17° from its center.
const IN_VIEW_ENTRY_RADIUS_DEG = 13;
const IN_VIEW_EXIT_RADIUS_DEG = 15;

/** Returns the position that the arrow leads to in `session`, or null if there is no arrow. */
export function selectDestination({ alignment, blockingState, foundTimeMs, conditions }) {
  if (alignment) return alignment.reference?.position ?? null;
  if (blockingState === 'awaitingPass' && foundTimeMs === null) {
    return conditions.nextEvent.position;
  }
  return blockingState ? null : conditions.position;
}

/** Returns whether `destination` is the current position of a satellite in the live sky. */
function isMoving(destination, { position, chosenTimeMs }) {
  return destination === position && chosenTimeMs === null && 'directionRateEnuPerS' in position;
}

/** Returns the ENU direction of `destination`, one of the positions of `session`, at `timeMs`. */
export function computeDirectionAt(destination, { conditions, conditionsTimeMs }, timeMs) {
  return isMoving(destination, conditions)
    ? predictDirection(destination, (timeMs - conditionsTimeMs) / SECOND_MS)
    : destination.directionEnu;
}

/**
 * Returns the successor of `session.tracking` for `session.orientation` and `destination`:
 * `{ route, arrowAngleRad, instructionState, hold, isTargetInView }`.
 */
export function trackDestination(session, destination) {
  const { tracking, conditions, isDragMode } = session;
  const { deviceToEnu, timeMs } = session.orientation;
  const { sun } = conditions;
  const aimEnu = getCameraDirection(deviceToEnu);

  function computeRouteAt(targetTimeMs, previousRoute) {
    const targetEnu = computeDirectionAt(destination, session, targetTimeMs);
    return computeRoute({ aimEnu, targetEnu, sun, timeMs }, previousRoute);
  }

  const route = computeRouteAt(timeMs, tracking?.route);
  // Pass `route` as the previous route so that `leadRoute.turnDeg` keeps its sign.
  const leadRoute = isMoving(destination, conditions)
    ? computeRouteAt(timeMs + LEAD_TIME_S * SECOND_MS, route)
    : route;
  const inViewRadiusDeg = tracking?.isTargetInView
    ? IN_VIEW_EXIT_RADIUS_DEG
    : IN_VIEW_ENTRY_RADIUS_DEG;
  const canHold = !session.alignment && !session.blockingState && session.foundTimeMs === null;
  return {
    route,
    arrowAngleRad: toScreenAngleRad(route.arrowEnu, deviceToEnu),
    instructionState: updateInstructionState(
      tracking?.instructionState ?? INITIAL_INSTRUCTION_STATE,
      { route: leadRoute, targetDistanceDeg: route.distanceDeg, deviceToEnu, sun, isDragMode }
    ),
    hold: canHold ? advanceHold(tracking?.hold ?? null, route) : null,
    isTargetInView: route.distanceDeg <= inViewRadiusDeg,
  };
}
