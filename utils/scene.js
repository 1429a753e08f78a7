import { computeBodyPositions } from './astronomy/bodyPosition';
import { computeJ2000ToEnu } from './astronomy/skyRotation';
import { selectNoteKey } from './catalog/labelNote';
import { computeObjectPosition, computeSunPosition } from './catalog/objectPosition';
import { getSkyObject, INVISIBLE_OBJECTS } from './catalog/skyObjects';
import { isInSolarZone, isSunHazardous } from './guidance/solarZone';
import { SECOND_MS } from './math/duration';
import { clampValue } from './math/scalar';
import { computeMaxRadiusDeg } from './projection/bodyRadius';
import { predictDirection } from './satellites/predictDirection';
import { computeSatellitePositions } from './satellites/satellitePositions';

export const SCENE_INTERVAL_MS = SECOND_MS;

/** Limits extrapolation when a scene is stale, as in the first frame after a clock change. */
const MAX_SCENE_AGE_MS = 2 * SCENE_INTERVAL_MS;

/** Returns the bodies from farthest to nearest, so that a nearer one is drawn over the others. */
function listBodies(bodyPositions, j2000ToEnu, realSun) {
  return [...bodyPositions]
    .sort((first, second) => second.distanceAu - first.distanceAu)
    .map((position) => {
      const { id, directionEnu, magnitude, illuminatedFraction, eclipse } = position;
      const skyObject = getSkyObject(id);
      const { kind, name, viewClass } = skyObject;
      const isNearSun = kind !== 'sun' && isInSolarZone(directionEnu, realSun);
      return {
        id,
        kind,
        name,
        noteKey: isNearSun ? 'nearSun' : selectNoteKey(skyObject, position),
        isBright: viewClass === 'eye',
        directionEnu,
        magnitude,
        illuminatedFraction,
        eclipse,
        maxRadiusDeg: computeMaxRadiusDeg(position, bodyPositions, j2000ToEnu),
      };
    });
}

function listSatellites(satellites, observer, timeMs) {
  return computeSatellitePositions(satellites, observer, timeMs).map((position) => ({
    ...position,
    kind: 'satellite',
    isBright: position.isStation,
    noteKey: selectNoteKey({ kind: 'satellite' }, position),
  }));
}

function listInvisibleObjects(observer, timeMs) {
  return INVISIBLE_OBJECTS.flatMap((skyObject) => {
    const { id, kind, name } = skyObject;
    const position = computeObjectPosition(skyObject, observer, timeMs);
    if (!position) return [];
    const noteKey = selectNoteKey(skyObject, position);
    return [{ id, kind, name, noteKey, directionEnu: position.directionEnu }];
  });
}

/**
 * Returns the `scene` input of `drawSky`, as plain data: the rotation `j2000ToEnu` of FIXED_SKY,
 * and all other `objects`, in drawing order.
 *
 * The sky is that of `timeMs`. `hazardousSunEnu` is the direction of the real Sun, at
 * `clockTimeMs`, or null unless `isSunHazardous`.
 */
export function computeScene({ observer, timeMs, clockTimeMs = timeMs, satellites }) {
  const realSun = computeSunPosition(observer, clockTimeMs);
  const bodyPositions = computeBodyPositions(observer, timeMs);
  const sunPosition = bodyPositions.find(({ id }) => id === 'sun');
  const j2000ToEnu = computeJ2000ToEnu(observer, timeMs);
  return {
    timeMs,
    isLive: timeMs === clockTimeMs,
    j2000ToEnu,
    sunDirectionEnu: sunPosition.directionEnu,
    hazardousSunEnu: isSunHazardous(realSun) ? realSun.directionEnu : null,
    objects: [
      ...listInvisibleObjects(observer, timeMs),
      ...listBodies(bodyPositions, j2000ToEnu, realSun),
      ...listSatellites(satellites, observer, timeMs),
    ],
  };
}

/** Returns the direction of `position` at `ageMs` after its scene. Only satellites move. */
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
