import { computeObjectPosition } from './objectPosition';
import {
  DEEP_SKY_OBJECTS,
  getSkyObject,
  INVISIBLE_OBJECTS,
  MOON_AND_PLANETS,
  STATION_ID,
} from './skyObjects';
import { sortByKey } from './sortByKey';
import { isInSolarZone } from '../guidance/solarZone';

/** Easiest first; null is an object that cannot be seen. */
const VIEW_CLASS_ORDER = ['eye', 'binoculars', 'telescope', null];
/** Below this altitude, haze, trees and buildings usually hide a faint object. */
const LOW_ALTITUDE_DEG = 10;
/** Sorts an object without a magnitude, such as a dark nebula, after those that have one. */
const UNKNOWN_MAGNITUDE = 99;

function hasCommonName({ name, designation }) {
  return name !== designation;
}

function getFamiliarityKey(skyObject) {
  return [
    !hasCommonName(skyObject),
    VIEW_CLASS_ORDER.indexOf(skyObject.viewClass),
    skyObject.mag ?? UNKNOWN_MAGNITUDE,
  ];
}

function getDifficultyKey({ skyObject, position }, realSun) {
  const isInShadow = position.isSunlit === false;
  const isDeepSky = skyObject.kind === 'deepsky';
  return [
    Boolean(realSun) && isInSolarZone(position.directionEnu, realSun),
    VIEW_CLASS_ORDER.indexOf(isInShadow ? null : skyObject.viewClass),
    isDeepSky,
    isDeepSky && position.altitudeDeg < LOW_ALTITUDE_DEG,
    !hasCommonName(skyObject),
    position.magnitude ?? UNKNOWN_MAGNITUDE,
  ];
}

const DEEP_SKY_BY_FAMILIARITY = sortByKey(DEEP_SKY_OBJECTS, getFamiliarityKey);

/** Returns the row `{ skyObject, position }`. `position` is null if it is unknown. */
export function createTargetRow(skyObject, { observer, timeMs }) {
  return { skyObject, position: computeObjectPosition(skyObject, observer, timeMs) };
}

/**
 * Returns the rows of the Take me to list. Objects that are up come first, easiest first; the rest
 * follow, most familiar first. `station` is the station from `createSatellites`, if there is one.
 * Objects too close to `realSun`, a position, are the last of those that are up.
 */
export function buildTargetList({ observer, timeMs, station, realSun }) {
  const rows = [
    ...MOON_AND_PLANETS,
    station ?? getSkyObject(STATION_ID),
    ...INVISIBLE_OBJECTS,
    ...DEEP_SKY_BY_FAMILIARITY,
  ].map((skyObject) => createTargetRow(skyObject, { observer, timeMs }));
  const upRows = rows.filter(({ position }) => position?.isUp);
  const downRows = rows.filter(({ position }) => !position?.isUp);
  return [...sortByKey(upRows, (row) => getDifficultyKey(row, realSun)), ...downRows];
}
