import { toDegrees } from '../math/angle';

export const PLANET_IDS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn', 'uranus', 'neptune'];
export const BODY_IDS = ['sun', 'moon', ...PLANET_IDS];

export const AU_KM = 149597870.7;
export const LIGHT_TIME_S_PER_AU = 499.004784;

export const EQUATORIAL_RADIUS_KM = {
  sun: 696000,
  moon: 1737.4,
  mercury: 2440.5,
  venus: 6051.8,
  earth: 6378.137,
  mars: 3396.2,
  jupiter: 71492,
  saturn: 60268,
  uranus: 25559,
  neptune: 24764,
};

/** Returns the angular radius of `bodyId`, a key of EQUATORIAL_RADIUS_KM, at `distanceAu`. */
export function computeAngularRadiusDeg(bodyId, distanceAu) {
  return toDegrees(Math.asin(EQUATORIAL_RADIUS_KM[bodyId] / (distanceAu * AU_KM)));
}
