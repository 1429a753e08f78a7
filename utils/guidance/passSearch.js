import { computeObjectPosition } from '../catalog/objectPosition';
import { interpolateValue } from '../math/scalar';
import { findNextVisiblePass } from '../satellites/passes';

/** Keeps each segment of `segmentsEnu` under 10° in a 7 min pass that peaks at 1°/s. */
const TRACK_SEGMENT_COUNT = 48;

function addTrack(pass, satellite, observer) {
  const positions = Array.from({ length: TRACK_SEGMENT_COUNT + 1 }, (_value, index) => {
    const timeMs = interpolateValue(pass.startTimeMs, pass.endTimeMs, index / TRACK_SEGMENT_COUNT);
    return computeObjectPosition(satellite, observer, timeMs);
  });
  return {
    ...pass,
    startPosition: positions[0],
    endAzimuthDeg: positions[TRACK_SEGMENT_COUNT].azimuthDeg,
    segmentsEnu: positions
      .slice(1)
      .flatMap((end, index) => [positions[index].directionEnu, end.directionEnu]),
  };
}

/**
 * Returns a search whose `pass` is the current or next visible Pass at `timeMs`, with
 * `startPosition`, `endAzimuthDeg` and `segmentsEnu`, or null. A search of 14 days can exceed one
 * frame, so `previousSearch` is returned for as long as it is valid.
 */
export function updatePassSearch(previousSearch, satellite, observer, timeMs) {
  const isValid =
    previousSearch?.satellite === satellite &&
    previousSearch.observer === observer &&
    previousSearch.timeMs <= timeMs &&
    timeMs < (previousSearch.pass?.endTimeMs ?? Infinity);
  if (isValid) return previousSearch;
  const pass = findNextVisiblePass(satellite.orbitalElement, observer, timeMs);
  return { satellite, observer, timeMs, pass: pass && addTrack(pass, satellite, observer) };
}
