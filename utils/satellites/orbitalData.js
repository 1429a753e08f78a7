import { isElementValid } from './orbit';
import { hasCompleteLastRecord, parseOrbitalElements } from './orbitalElements';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../math/duration';

export const ORBITAL_GROUPS = ['stations', 'visual'];

/** Minimum interval between two requests for a group, by the `outcome` of the first. */
const REQUEST_INTERVAL_MS = {
  succeeded: DAY_MS,
  // CelesTrak blocks an address after repeated errors within 2 h, and phones share addresses.
  refused: 2 * HOUR_MS,
  unreachable: 5 * MINUTE_MS,
};

export const REQUEST_OUTCOMES = Object.keys(REQUEST_INTERVAL_MS);

/**
 * Returns the status of `orbitalElements` at the device time `realTimeMs`:
 * - 'missing': the array is empty.
 * - 'current': at least one element set is valid.
 * - 'clockMismatch': none is valid although one was fetched within 24 h, so the device clock
 *   disagrees with the provider and another request cannot help.
 * - 'outOfDate': none is valid otherwise.
 */
export function getOrbitalDataStatus(orbitalElements, realTimeMs) {
  if (orbitalElements.length === 0) return 'missing';
  if (orbitalElements.some((element) => isElementValid(element, realTimeMs))) return 'current';
  const hasRecentFetch = orbitalElements.some(
    ({ fetchedAt }) => Math.abs(realTimeMs - Date.parse(fetchedAt)) < REQUEST_INTERVAL_MS.succeeded
  );
  return hasRecentFetch ? 'clockMismatch' : 'outOfDate';
}

function findDueGroups({ lastRequests }, timeMs) {
  return ORBITAL_GROUPS.filter((group) => {
    const request = lastRequests[group];
    // Without Math.abs, a `request.timeMs` from a fast device clock would block later requests.
    return !request || Math.abs(timeMs - request.timeMs) >= REQUEST_INTERVAL_MS[request.outcome];
  });
}

/** Tests whether `refreshOrbitalData` would make a request at `timeMs`. */
export function isOrbitalRefreshDue(orbitalData, timeMs) {
  return findDueGroups(orbitalData, timeMs).length > 0;
}

/** CelesTrak sends some errors as plain text with status 200, so non-TLE `text` is 'refused'. */
function parseGroupResponse(text, group, timeMs, logger) {
  try {
    const elements = parseOrbitalElements(text, group, new Date(timeMs).toISOString());
    return hasCompleteLastRecord(text)
      ? { outcome: 'succeeded', elements }
      : { outcome: 'refused' };
  } catch (error) {
    logger.logError('parseOrbitalElements', error);
    return { outcome: 'refused' };
  }
}

async function requestGroup({ orbitalDataSource, logger }, group, timeMs) {
  try {
    return parseGroupResponse(await orbitalDataSource.get(group), group, timeMs, logger);
  } catch (error) {
    const hasResponse = Boolean(error?.status) || error?.code === 'tooLarge';
    return { outcome: hasResponse ? 'refused' : 'unreachable' };
  }
}

/**
 * Requests each group that is due from `orbitalDataSource.get(group)`, and resolves to the value to
 * store. A group that fails keeps its elements, and `elements` keeps its identity unless a group
 * succeeds. Never rejects.
 *
 * @param services `{ orbitalDataSource, logger }`
 */
export async function refreshOrbitalData(orbitalData, services, timeMs) {
  const dueGroups = findDueGroups(orbitalData, timeMs);
  if (dueGroups.length === 0) return orbitalData;

  const results = await Promise.all(
    dueGroups.map((group) => requestGroup(services, group, timeMs))
  );
  let { elements } = orbitalData;
  const lastRequests = { ...orbitalData.lastRequests };
  dueGroups.forEach((group, index) => {
    const result = results[index];
    lastRequests[group] = { timeMs, outcome: result.outcome };
    if (result.elements) {
      elements = [...elements.filter((element) => element.group !== group), ...result.elements];
    }
  });
  return { elements, lastRequests };
}
