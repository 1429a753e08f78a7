import { STATION_ID } from '../catalog/skyObjects';
import { MINUTE_MS } from '../math/duration';
import { getValidityInterval } from '../satellites/orbit';
import { findVisiblePasses } from '../satellites/passes';
import { computeSatellitePosition } from '../satellites/satellitePositions';

/** This long before a pass, Take me to's countdown is more useful than a preview. */
const GUIDANCE_LEAD_TIME_MS = 30 * MINUTE_MS;

function createPassCard(station, pass, { observer, timeMs }) {
  return {
    ...pass,
    id: `${station.id}-${pass.startTimeMs}`,
    kind: 'pass',
    skyObject: station,
    bestTimeMs: pass.peakTimeMs,
    bestPosition: computeSatellitePosition(station.orbitalElement, observer, pass.peakTimeMs),
    startsGuidance: pass.startTimeMs - timeMs <= GUIDANCE_LEAD_TIME_MS,
  };
}

/** Returns a Card for each visible pass of a crewed station in the rest of the night. */
export function findPassCards(conditions) {
  const { observer, night, timeMs, satellites } = conditions;
  const startTimeMs = Math.max(night.startTimeMs, timeMs);
  return satellites
    .filter(({ isStation }) => isStation)
    .flatMap((station) =>
      findVisiblePasses(station.orbitalElement, observer, startTimeMs, night.endTimeMs).map(
        (pass) => createPassCard(station, pass, conditions)
      )
    );
}

/**
 * Returns 'current' if the Space Station's element set is valid until the end of `night`, and
 * otherwise 'missing' or 'outOfDate'. It can expire while other element sets are still valid.
 */
export function getStationDataStatus({ night, satellites, orbitalDataStatus }) {
  if (orbitalDataStatus !== 'current') return orbitalDataStatus;
  const station = satellites.find(({ id }) => id === STATION_ID);
  if (!station) return 'missing';
  const { endTimeMs } = getValidityInterval(station.orbitalElement);
  return endTimeMs >= night.endTimeMs ? 'current' : 'outOfDate';
}
