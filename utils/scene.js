import { computeBodyPositions } from './astronomy/bodyPosition';
import { computeJ2000ToEnu } from './astronomy/skyRotation';
import { selectNoteKey } from './catalog/labelNote';
import { computeObjectPosition, computeSunPosition } from './catalog/objectPosition';
import { getSkyObject, INVISIBLE_OBJECTS } from './catalog/skyObjects';
import { isInSolarZone, isSunHazardous } from './guidance/solarZone';
import { SECOND_MS } from './math/duration';
import { clampValue } from './math/scalar';
import { predictDirection } from './satellites/predictDirection';
import { computeSatellitePositions } from './satellites/satellitePositions';

export const SCENE_INTERVAL_MS = SECOND_MS;

/** Limits extrapolation when a scene is stale, as in the first frame after a clock change. */
const MAX_SCENE_AGE_MS = 2 * SCENE_INTERVAL_MS;

function listBodies(bodyPositions, realSun) {
  return bodyPositions
    .map((position) => {
      const { id, directionEnu, magnitude, illuminatedFraction } = position;
      const skyObject = getSkyObject(id);
      const { kind, name } = skyObject;
      const isNearSun = kind !== 'sun' && isInSolarZone(directionEnu, realSun);
      const noteKey = isNearSun ? 'nearSun' : selectNoteKey(skyObject, position);
      return { id, kind, name, noteKey, directionEnu, magnitude, illuminatedFraction };
    })
    .sort((first, second) => first.magnitude - second.magnitude);
}

function listSatellites(satellites, observer, timeMs) {
  return computeSatellitePositions(satellites, observer, timeMs).map((position) => ({
    ...position,
    kind: 'satellite',
    noteKey: selectNoteKey({ kind: 'satellite' }, position),
  }));
}

function listInvisibleObjects(observer, timeMs) {
  return INVISIBLE_OBJECTS.flatMap((skyObject) => {
    const { id, kind, name } = skyObject;
    const position = computeObjectPosition(skyObject, observer, timeMs);
    if (!position) return [];
    const noteKey = selectNoteKey(skyObject, position);
    return { id, kind, name, noteKey, directionEnu: position.directionEnu };
  });
}

/**
 * Returns all that a frame needs besides the orientation, as plain data: the rotation of the fixed
 * sky, and the `objects` that are not in it, in order of label priority.
 *
 * The sky is that of `timeMs`. `hazardousSunEnu` is the direction of the real Sun, at
 * `clockTimeMs`, or null unless `isSunHazardous`.
 */
export function computeScene({ observer, timeMs, clockTimeMs = timeMs, satellites }) {
  const realSun = computeSunPosition(observer, clockTimeMs);
  const bodyPositions = computeBodyPositions(observer, timeMs);
  const sunPosition = bodyPositions.find(({ id }) => id === 'sun');
  const drawnSatellites = listSatellites(satellites, observer, timeMs);
  return {
    timeMs,
    isLive: timeMs === clockTimeMs,
    j2000ToEnu: computeJ2000ToEnu(observer, timeMs),
    sunDirectionEnu: sunPosition.directionEnu,
    hazardousSunEnu: isSunHazardous(realSun) ? realSun.directionEnu : null,
    objects: [
      ...drawnSatellites.filter((satellite) => satellite.isStation),
      ...listBodies(bodyPositions, realSun),
      ...drawnSatellites.filter((satellite) => !satellite.isStation),
      ...listInvisibleObjects(observer, timeMs),
    ],
  };
}

/** Returns the direction of `position` at `ageMs` after its scene. Only satellites have a rate. */
export function extrapolateDirection(position, ageMs) {
  'worklet';
  if (!position.directionRateEnuPerS) return position.directionEnu;
  const ageS = clampValue(ageMs, 0, MAX_SCENE_AGE_MS) / SECOND_MS;
  return predictDirection(position, ageS);
}

/** Returns the age of a `scene` from `useScene` at monotonic `elapsedMs`; 0 at a chosen time. */
export function getSceneAgeMs(scene, elapsedMs) {
  'worklet';
  return scene.isLive ? elapsedMs - scene.elapsedMs : 0;
}
