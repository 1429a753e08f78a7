import { isInSolarZone } from './solarZone';
import { NEIGHBOR_MAX_MAGNITUDE, selectSuccessHint } from './successHint';
import { listBrightObjects } from '../catalog/brightObjects';
import { computeObjectPosition, computeSunPosition } from '../catalog/objectPosition';

/** The hints that say that there is nothing to look for. */
const UNOBSERVABLE_KEYS = [
  'unknownPosition',
  'belowHorizon',
  'nearSun',
  'chosenTime',
  'daylight',
  'twilight',
  'inShadow',
  'moonNew',
  'probe',
  'galacticCenter',
];

function selectHint({ skyObject, observer, realTimeMs, chosenTimeMs }, position) {
  const sunPosition = computeSunPosition(observer, realTimeMs);
  if (!position) return { key: 'unknownPosition' };
  if (!position.isUp) return { key: 'belowHorizon' };
  if (isInSolarZone(position.directionEnu, sunPosition)) return { key: 'nearSun' };
  // The other hints describe the real sky, where the same words could point at the Sun.
  if (chosenTimeMs !== null) return { key: 'chosenTime' };

  const neighbors = listBrightObjects({
    observer,
    timeMs: realTimeMs,
    maxMagnitude: NEIGHBOR_MAX_MAGNITUDE,
  });
  return selectSuccessHint({ skyObject, position, sunPosition, neighbors });
}

/**
 * Returns `{ hint, position, isObservable }` for a target that was found, at any later time too.
 *
 * @param conditions `{ skyObject, observer, realTimeMs, chosenTimeMs }`; the last is null in the
 *   live sky
 */
export function computeSuccessLine(conditions) {
  const { skyObject, observer, realTimeMs, chosenTimeMs } = conditions;
  const position = computeObjectPosition(skyObject, observer, chosenTimeMs ?? realTimeMs);
  const hint = selectHint(conditions, position);
  return { hint, position, isObservable: !UNOBSERVABLE_KEYS.includes(hint.key) };
}
