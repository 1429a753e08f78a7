import { isFigure, listFigureStars } from './constellations';
import { computeFigureSpanDeg } from './figureOutline';
import { getLightAgeYears } from './lightAge';
import { computeObjectPosition, findObjectRiseSet } from './objectPosition';
import { getViewingRequirement } from './viewingRequirement';
import { findNextVisiblePass } from '../satellites/passes';

function computeFigureDetails(figure) {
  const stars = listFigureStars(figure);
  return {
    brightestStarName: stars[0].name,
    constellationNames: [...new Set(stars.map((star) => star.constellation))],
    spanDeg: computeFigureSpanDeg(figure),
  };
}

function computeSatelliteDetails({ orbitalElement }, { observer, timeMs, realTimeMs }) {
  return {
    nextPass: findNextVisiblePass(orbitalElement, observer, timeMs),
    dataAgeMs: Math.max(realTimeMs - Date.parse(orbitalElement.epoch), 0),
  };
}

/**
 * Returns the values of the detail sheet, or null if `computeObjectPosition` returns null:
 * `{ skyObject, timeMs, position, riseSet, lightAgeYears, viewingRequirement, figure, satellite }`.
 * `figure` and `satellite` are null for an object of another `kind`.
 *
 * @param conditions `{ observer, timeMs, realTimeMs }`, where `timeMs` is the displayed time
 */
export function computeObjectDetails(skyObject, conditions) {
  const { observer, timeMs } = conditions;
  const position = computeObjectPosition(skyObject, observer, timeMs);
  if (!position) return null;
  const isSatellite = skyObject.kind === 'satellite';
  return {
    skyObject,
    timeMs,
    position,
    riseSet: findObjectRiseSet(skyObject, observer, timeMs),
    lightAgeYears: getLightAgeYears(skyObject),
    viewingRequirement: getViewingRequirement(skyObject),
    figure: isFigure(skyObject) ? computeFigureDetails(skyObject) : null,
    satellite: isSatellite ? computeSatelliteDetails(skyObject, conditions) : null,
  };
}
