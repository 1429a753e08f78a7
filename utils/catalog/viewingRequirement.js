import { isFigure, listFigureStars } from './constellations';
import { isInSolarZone } from '../guidance/solarZone';

/** The largest `mag` of a star that a beginner can identify from a town. */
const TOWN_STAR_MAGNITUDE_LIMIT = 3.5;

/**
 * The same limit for an 'openCluster', whose light is diffuse. Only the Pleiades and the Hyades
 * meet it.
 */
const TOWN_CLUSTER_MAGNITUDE_LIMIT = 1.5;

/** Below this `illuminatedFraction`, the crescent is too thin to see. */
const NEW_MOON_MAX_FRACTION = 0.02;

function needsDarkSky(skyObject) {
  const { kind, deepSkyType, mag } = skyObject;
  if (isFigure(skyObject)) {
    const [, secondBrightestStar] = listFigureStars(skyObject);
    return secondBrightestStar.mag > TOWN_STAR_MAGNITUDE_LIMIT;
  }
  if (kind === 'deepsky') {
    return deepSkyType !== 'openCluster' || mag > TOWN_CLUSTER_MAGNITUDE_LIMIT;
  }
  return kind === 'star' && mag > TOWN_STAR_MAGNITUDE_LIMIT;
}

/**
 * Returns 'eye', 'darkSky', 'binoculars', 'telescope' or 'notVisible'. It is `skyObject.viewClass`,
 * with 'darkSky' for a naked-eye object that light pollution hides.
 */
export function getViewingRequirement(skyObject) {
  const { viewClass } = skyObject;
  if (viewClass === 'eye' && needsDarkSky(skyObject)) return 'darkSky';
  return viewClass ?? 'notVisible';
}

/** Returns whether `skyObject` is the Moon, illuminated by less than NEW_MOON_MAX_FRACTION. */
export function isNewMoon({ skyObject, position }) {
  return skyObject.kind === 'moon' && position.illuminatedFraction < NEW_MOON_MAX_FRACTION;
}

function isLostInDaylight({ skyObject, position }, sun) {
  if (!sun.isUp || skyObject.viewClass === null) return false;
  return skyObject.kind !== 'moon' || isInSolarZone(position.directionEnu, sun);
}

/**
 * Returns 'lostInDaylight' or 'inShadow' if `row.skyObject` is above the horizon but invisible,
 * otherwise null. `row` is a result of `createTargetRow`, and `sun` of `computeSunPosition`.
 */
export function getRowInvisibilityReason(row, sun) {
  if (!row.position?.isUp) return null;
  if (isLostInDaylight(row, sun)) return 'lostInDaylight';
  return row.position.isSunlit === false ? 'inShadow' : null;
}
