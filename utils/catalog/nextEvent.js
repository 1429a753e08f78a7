import { BODY_KINDS, computeObjectPosition, findObjectRiseSet } from './objectPosition';
import { MINUTE_MS } from '../math/duration';
import { findNextVisiblePass } from '../satellites/passes';

/** Rounds a rise time up, so that the object is up at the minute that is displayed. */
export function roundUpToMinute(timeMs) {
  return Math.ceil(timeMs / MINUTE_MS) * MINUTE_MS;
}

function findEventTimeMs(skyObject, observer, timeMs) {
  if (skyObject.kind === 'satellite') {
    const { orbitalElement } = skyObject;
    if (!orbitalElement) return null;
    return findNextVisiblePass(orbitalElement, observer, timeMs)?.startTimeMs ?? null;
  }
  const { riseTimeMs } = findObjectRiseSet(skyObject, observer, timeMs);
  return riseTimeMs === null ? null : roundUpToMinute(riseTimeMs);
}

/**
 * Returns `{ timeMs, position }` of the next rise or, for a satellite, of the start of its next
 * visible pass. Returns null if the search finds none.
 */
export function findNextRiseOrPass(skyObject, observer, timeMs) {
  const eventTimeMs = findEventTimeMs(skyObject, observer, timeMs);
  if (eventTimeMs === null) return null;
  const position = computeObjectPosition(skyObject, observer, eventTimeMs);
  return position && { timeMs: eventTimeMs, position };
}

/**
 * Returns the reason for a null from `findNextRiseOrPass`: 'neverRises' for a fixed object, and
 * 'staysDown' or 'noPass' for a moving one, whose search covers only the next days.
 */
export function getNoEventReason({ kind }) {
  if (kind === 'satellite') return 'noPass';
  return BODY_KINDS.includes(kind) ? 'staysDown' : 'neverRises';
}
