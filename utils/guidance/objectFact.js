import { LIGHT_TIME_S_PER_AU } from '../astronomy/bodies';
import { listFigureStars } from '../catalog/constellations';
import { getLightAgeYears } from '../catalog/lightAge';
import { computeYearsSinceEpoch } from '../catalog/objectPosition';
import { roundToTenth } from '../math/scalar';

const LIGHT_MINUTES_PER_AU = LIGHT_TIME_S_PER_AU / 60;

/** From this light time, the fact's `key` is 'lightHours' instead of 'lightMinutes'. */
const MAX_LIGHT_TIME_MINUTES = 120;

/** A station's `rangeKm` changes by up to 7 km/s, so a finer step would change every second. */
const RANGE_STEP_KM = 50;

/** Catalogues disagree on the order of two stars whose `mag` differs by less than this. */
const TIE_MAX_MAGNITUDE_DIFFERENCE = 0.1;

function selectLightTimeFact({ distanceAu }) {
  const minutes = distanceAu * LIGHT_MINUTES_PER_AU;
  if (minutes < 1) return { key: 'lightSeconds', seconds: roundToTenth(minutes * 60) };
  if (minutes < MAX_LIGHT_TIME_MINUTES) {
    return { key: 'lightMinutes', minutes: Math.round(minutes) };
  }
  return { key: 'lightHours', hours: roundToTenth(minutes / 60) };
}

function selectSatelliteFact(position) {
  if (!position?.isUp) return { key: 'reflectedSunlight' };
  return { key: 'range', rangeKm: Math.round(position.rangeKm / RANGE_STEP_KM) * RANGE_STEP_KM };
}

function selectProbeFact(probe, timeMs) {
  const { distanceAu, distanceRateAuPerYear } = probe;
  const elapsedYears = computeYearsSinceEpoch(probe, timeMs);
  const minutes = (distanceAu + distanceRateAuPerYear * elapsedYears) * LIGHT_MINUTES_PER_AU;
  return { key: 'signalHours', hours: Math.round(minutes / 60) };
}

function selectStarFact(star) {
  const years = getLightAgeYears(star);
  return years === null
    ? { key: 'typeAndConstellation', skyObject: star }
    : { key: 'lightYears', years };
}

function selectFigureFact(figure) {
  // `lineStarIndices` can include a star of another constellation, such as Alpheratz in Pegasus.
  const [first, second] = listFigureStars(figure).filter(
    (star) => figure.kind === 'asterism' || star.constellation === figure.name
  );
  return second.mag - first.mag < TIE_MAX_MAGNITUDE_DIFFERENCE
    ? { key: 'brightestStars', firstName: first.name, secondName: second.name }
    : { key: 'brightestStar', name: first.name };
}

/**
 * Returns the success card's fact about a target, as `{ key }` plus the values of its sentence.
 * `position` is the result of `computeObjectPosition` at `timeMs`.
 */
export function selectObjectFact(skyObject, position, timeMs) {
  switch (skyObject.kind) {
    case 'moon':
    case 'planet':
      return selectLightTimeFact(position);
    case 'satellite':
      return selectSatelliteFact(position);
    case 'probe':
      return selectProbeFact(skyObject, timeMs);
    case 'star':
      return selectStarFact(skyObject);
    case 'constellation':
    case 'asterism':
      return selectFigureFact(skyObject);
    case 'marker':
      return { key: 'galacticYear' };
    case 'radiant':
      return { key: 'meteorSize' };
    default:
      return { key: 'typeAndConstellation', skyObject };
  }
}
