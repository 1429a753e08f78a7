import { CIVIL_TWILIGHT_END_DEG } from '../astronomy/skyBrightness';
import { STATION_ID } from '../catalog/skyObjects';
import { MINUTE_MS } from '../math/duration';
import { getValidityInterval } from '../satellites/orbit';
import { findVisiblePasses } from '../satellites/passes';
import { computeSatellitePosition } from '../satellites/satellitePositions';

/** A pass that starts within this time has `isLive`, so a tap starts a run with a countdown. */
const LIVE_LEAD_TIME_MS = 30 * MINUTE_MS;

function createPassCard(station, pass, { observer, timeMs }) {
  return {
    ...pass,
    id: `${station.id}-${pass.startTimeMs}`,
    kind: 'pass',
    skyObject: station,
    bestTimeMs: pass.peakTimeMs,
    bestPosition: computeSatellitePosition(station.orbitalElement, observer, pass.peakTimeMs),
    isLive: pass.startTimeMs - timeMs <= LIVE_LEAD_TIME_MS,
  };
}

/** Returns a Card for each visible pass of a crewed station from `timeMs` to the end of `night`. */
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
 * Returns why the passes in `night` are unknown: 'missing', 'outOfDate' or 'clockMismatch'. Returns
 * null if they are known, which includes a night too bright for any pass to be visible.
 */
export function getStationDataError({ night, samples, satellites, orbitalDataStatus }) {
  if (samples.every(({ sunAltitudeDeg }) => sunAltitudeDeg > CIVIL_TWILIGHT_END_DEG)) return null;
  if (orbitalDataStatus !== 'current') return orbitalDataStatus;

  // The element set of STATION_ID can be absent or expire while `orbitalDataStatus` is 'current'.
  const station = satellites.find(({ id }) => id === STATION_ID);
  if (!station) return 'missing';
  const { endTimeMs } = getValidityInterval(station.orbitalElement);
  return endTimeMs < night.endTimeMs ? 'outOfDate' : null;
}
