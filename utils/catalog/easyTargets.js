import { listFigureStars } from './constellations';
import { computeObjectPosition } from './objectPosition';
import { isNewMoon } from './viewingRequirement';
import { MIN_UNOBSTRUCTED_ALTITUDE_DEG } from '../astronomy/horizon';
import { CIVIL_TWILIGHT_END_DEG, computeLimitingMagnitude } from '../astronomy/skyBrightness';
import { isInSolarZone } from '../guidance/solarZone';
import { MIN_PASS_ALTITUDE_DEG } from '../satellites/visibilityDelay';

/** Ids of the figures that can be in the easy section, by descending priority. Model-labelled. */
export const WELL_KNOWN_FIGURE_IDS = [
  'constellation-ori',
  'asterism-big-dipper',
  'asterism-southern-cross',
  'constellation-sco',
  'asterism-summer-triangle',
  'constellation-cas',
  'constellation-leo',
  'constellation-gem',
  'constellation-cyg',
  'constellation-cma',
  'constellation-tau',
  'asterism-teapot',
  'asterism-great-square',
];

const MAX_ROW_COUNT = 8;

/** Reserves some of MAX_ROW_COUNT for stars. */
const MAX_FIGURE_COUNT = 3;

/** The Moon and Venus, the only bodies within `maxMagnitude`, are conspicuous from 5°. */
const BRILLIANT_BODY = { maxMagnitude: -3.5, minAltitudeDeg: 5 };

/** Minimum difference between the limiting magnitude and `position.magnitude`. */
const MAGNITUDE_MARGIN = 1.5;

/** Maximum `mag` of a candidate star: the conventional limit of the first magnitude. */
export const EASY_STAR_MAX_MAGNITUDE = 1.5;

/** Maximum `mag` of the stars of a figure that must pass `isConspicuous`. */
const FIGURE_STAR_MAX_MAGNITUDE = 3;

function isConspicuous({ altitudeDeg, magnitude }, sun) {
  const minAltitudeDeg =
    magnitude <= BRILLIANT_BODY.maxMagnitude
      ? BRILLIANT_BODY.minAltitudeDeg
      : MIN_UNOBSTRUCTED_ALTITUDE_DEG;
  return (
    altitudeDeg >= minAltitudeDeg &&
    magnitude + MAGNITUDE_MARGIN <= computeLimitingMagnitude(sun.altitudeDeg)
  );
}

function isVisiblePass({ isSunlit, altitudeDeg }, sun) {
  return (
    isSunlit && altitudeDeg >= MIN_PASS_ALTITUDE_DEG && sun.altitudeDeg < CIVIL_TWILIGHT_END_DEG
  );
}

function isEasySolarSystemRow({ skyObject, position }, sun) {
  if (skyObject.kind === 'satellite') return position !== null && isVisiblePass(position, sun);
  return !isNewMoon({ skyObject, position }) && isConspicuous(position, sun);
}

function isRecognizable(figure, { observer, timeMs, sun }) {
  return listFigureStars(figure)
    .filter((star) => star.mag <= FIGURE_STAR_MAX_MAGNITUDE)
    .every((star) => isConspicuous(computeObjectPosition(star, observer, timeMs), sun));
}

/**
 * Returns at most eight of the candidate rows, in parameter order: those that a beginner can see
 * from a town under `conditions`, the result of `computeListConditions`.
 */
export function selectEasyRows({ solarSystemRows, figureRows, starRows }, conditions) {
  const { sun, realSun } = conditions;
  const isClearOfSun = ({ position: { directionEnu } }) =>
    !isInSolarZone(directionEnu, sun) && !isInSolarZone(directionEnu, realSun);
  const easyFigureRows = figureRows.filter((row) => isRecognizable(row.skyObject, conditions));
  const easyRows = [
    ...solarSystemRows.filter((row) => isEasySolarSystemRow(row, sun)),
    ...easyFigureRows.slice(0, MAX_FIGURE_COUNT),
    ...starRows.filter((row) => isConspicuous(row.position, sun)),
  ];
  return easyRows.filter(isClearOfSun).slice(0, MAX_ROW_COUNT);
}
