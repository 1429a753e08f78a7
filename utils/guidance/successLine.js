import { selectObjectFact } from './objectFact';
import { NEIGHBOR_MAX_MAGNITUDE } from './referenceSearch';
import { isInSolarZone } from './solarZone';
import { selectSuccessHint } from './successHint';
import { listBrightObjects } from '../catalog/brightObjects';
import { isFigure, listFigureStars } from '../catalog/constellations';
import { computeObjectPosition, computeSunPosition } from '../catalog/objectPosition';

/** The hint keys for which the real sky shows nothing at the target's position. */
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
  'radiant',
];

function selectHint({ skyObject, observer, realTimeMs, chosenTimeMs }, position) {
  const sunPosition = computeSunPosition(observer, realTimeMs);
  if (!position) return { key: 'unknownPosition' };
  if (!position.isUp) return { key: 'belowHorizon' };
  if (isInSolarZone(position.directionEnu, sunPosition)) return { key: 'nearSun' };
  // The remaining hints describe the sky at `realTimeMs`, so they are false at `chosenTimeMs`.
  if (chosenTimeMs !== null) return { key: 'chosenTime' };

  const figureStars = isFigure(skyObject) ? listFigureStars(skyObject) : [];
  const hint = selectSuccessHint({
    target: { skyObject, position },
    neighbors: listBrightObjects({
      observer,
      timeMs: realTimeMs,
      maxMagnitude: NEIGHBOR_MAX_MAGNITUDE,
    }),
    figureStars: figureStars.map((star) => ({
      skyObject: star,
      position: computeObjectPosition(star, observer, realTimeMs),
    })),
    sunAltitudeDeg: sunPosition.altitudeDeg,
  });
  // While `isSunHazardous`, the sky is so bright that 'faintPoint' is true of any visible planet.
  const hasUnsafeReference =
    hint.reference && isInSolarZone(hint.reference.position.directionEnu, sunPosition);
  return hasUnsafeReference ? { key: 'faintPoint' } : hint;
}

/**
 * Returns `{ hint, fact, position, isObservable }` for a found target, also long after the Find.
 * `position` is at `chosenTimeMs` if there is one; `fact` is always at `realTimeMs`.
 *
 * @param conditions `{ skyObject, observer, realTimeMs, chosenTimeMs }`; `chosenTimeMs` is null in
 *   the live sky
 */
export function computeSuccessLine(conditions) {
  const { skyObject, observer, realTimeMs, chosenTimeMs } = conditions;
  const realPosition = computeObjectPosition(skyObject, observer, realTimeMs);
  const position =
    chosenTimeMs === null ? realPosition : computeObjectPosition(skyObject, observer, chosenTimeMs);
  const hint = selectHint(conditions, position);
  return {
    hint,
    fact: selectObjectFact(skyObject, realPosition, realTimeMs),
    position,
    isObservable: !UNOBSERVABLE_KEYS.includes(hint.key),
  };
}
