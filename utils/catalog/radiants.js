import { createSkyObject } from './createSkyObject';
import METEOR_SHOWERS from '../../assets/data/meteor-showers.json';

/** Returns the sky object id of the radiant of the shower with `showerId`. */
export function getRadiantId(showerId) {
  return `radiant-${showerId}`;
}

/** One sky object for each meteor shower. `raDeg` and `decDeg` are the radiant's at the peak. */
export const RADIANTS = METEOR_SHOWERS.map(({ id, name, raDeg, decDeg }) =>
  createSkyObject({
    id: getRadiantId(id),
    kind: 'radiant',
    name: `${name} radiant`,
    hasArticle: true,
    raDeg,
    decDeg,
    viewClass: 'eye',
  })
);
