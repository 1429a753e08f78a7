import { isFigure, listFigureStars } from './constellations';

/** The faintest star that a beginner can identify from a town. */
const TOWN_STAR_MAGNITUDE_LIMIT = 3.5;

/** A deep-sky object's light is spread out. Only the Pleiades and the Hyades meet this limit. */
const TOWN_CLUSTER_MAGNITUDE_LIMIT = 1.5;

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
