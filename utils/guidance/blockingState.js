import { isInSolarZone } from './solarZone';
import { MINUTE_MS } from '../math/duration';

/** `awaitingPass` starts this long before a visible pass. */
const PASS_LEAD_TIME_MS = 10 * MINUTE_MS;

/** Returns the time from the sky's time to `nextEvent.timeMs`. */
export function getEventDelayMs({ nextEvent, chosenTimeMs, realTimeMs }) {
  return nextEvent.timeMs - (chosenTimeMs ?? realTimeMs);
}

/**
 * Returns the state that prevents a hold under `conditions`: 'unavailable', 'awaitingPass',
 * 'belowHorizon' or 'solarExclusion'. Returns null if there is none.
 *
 * @param session.requiresVisiblePass whether a satellite that is up but invisible stays blocked
 */
export function selectBlockingState({ skyObject, requiresVisiblePass }, conditions) {
  const { position, nextEvent, invisibilityReason, sun, chosenTimeMs } = conditions;
  if (!position) return 'unavailable';

  // `chosenTimeMs` does not advance, so 'awaitingPass' would never end at a chosen time.
  const hasNextPass = skyObject.kind === 'satellite' && nextEvent !== null && chosenTimeMs === null;
  if (hasNextPass && getEventDelayMs(conditions) <= PASS_LEAD_TIME_MS) return 'awaitingPass';
  if (!position.isUp || (requiresVisiblePass && invisibilityReason)) return 'belowHorizon';
  return isInSolarZone(position.directionEnu, sun) ? 'solarExclusion' : null;
}
