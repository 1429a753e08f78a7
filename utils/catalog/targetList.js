import { EASY_STAR_MAX_MAGNITUDE, selectEasyRows, WELL_KNOWN_FIGURE_IDS } from './easyTargets';
import { computeObjectPosition, computeSunPosition } from './objectPosition';
import {
  DEEP_SKY_OBJECTS,
  getSkyObject,
  INVISIBLE_OBJECTS,
  MOON_AND_PLANETS,
  STATION_ID,
} from './skyObjects';
import { sortByKey } from './sortByKey';
import { listBrightStars } from './starCatalog';
import { getViewingRequirement } from './viewingRequirement';
import { MIN_UNOBSTRUCTED_ALTITUDE_DEG } from '../astronomy/horizon';
import { isInSolarZone } from '../guidance/solarZone';

const REQUIREMENTS_BY_DIFFICULTY = ['eye', 'darkSky', 'binoculars', 'telescope'];

/** Sorts an object with `mag: null`, such as a dark nebula, after the others. */
const UNKNOWN_MAGNITUDE = 99;

/**
 * Returns the `conditions` parameter of `buildTargetSections` and `searchTargets`. `sun` is the
 * Sun's position at `timeMs`, the displayed time, and `realSun` is its position at `realTimeMs`.
 */
export function computeListConditions({ observer, timeMs, realTimeMs, satellites }) {
  return {
    observer,
    timeMs,
    satellites,
    sun: computeSunPosition(observer, timeMs),
    realSun: computeSunPosition(observer, realTimeMs),
  };
}

/**
 * Returns the row `{ skyObject, position }`. `position` is null if it is unknown. A satellite is
 * replaced by the entry of `satellites` with its `id`, which has an element set.
 */
export function createTargetRow(catalogObject, { observer, timeMs, satellites = [] }) {
  const skyObject =
    catalogObject.kind === 'satellite'
      ? (satellites.find(({ id }) => id === catalogObject.id) ?? catalogObject)
      : catalogObject;
  return { skyObject, position: computeObjectPosition(skyObject, observer, timeMs) };
}

function getDeepSkySortKey({ skyObject, position }, realSun) {
  const hasCommonName = skyObject.name !== skyObject.designation;
  return [
    !position.isUp,
    position.isUp && isInSolarZone(position.directionEnu, realSun),
    position.altitudeDeg < MIN_UNOBSTRUCTED_ALTITUDE_DEG,
    REQUIREMENTS_BY_DIFFICULTY.indexOf(getViewingRequirement(skyObject)),
    !hasCommonName,
    skyObject.mag ?? UNKNOWN_MAGNITUDE,
  ];
}

/**
 * Returns the Take me to list as `{ easy, solarSystem, invisible, deepSky }`, in display order.
 * Each value is an array of rows from `createTargetRow`, and no object is in two of them.
 */
export function buildTargetSections(conditions) {
  const createRows = (skyObjects) =>
    skyObjects.map((skyObject) => createTargetRow(skyObject, conditions));
  const solarSystemRows = createRows([...MOON_AND_PLANETS, getSkyObject(STATION_ID)]);
  const figureRows = createRows(WELL_KNOWN_FIGURE_IDS.map(getSkyObject));
  const starRows = createRows(listBrightStars(EASY_STAR_MAX_MAGNITUDE));
  const easyRows = selectEasyRows({ solarSystemRows, figureRows, starRows }, conditions);
  return {
    easy: easyRows,
    solarSystem: solarSystemRows.filter((row) => !easyRows.includes(row)),
    invisible: createRows(INVISIBLE_OBJECTS),
    deepSky: sortByKey(createRows(DEEP_SKY_OBJECTS), (row) =>
      getDeepSkySortKey(row, conditions.realSun)
    ),
  };
}
