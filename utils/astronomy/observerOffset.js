import { AU_KM, EQUATORIAL_RADIUS_KM } from './bodies';
import { toRadians } from '../math/angle';

const WGS84_ECCENTRICITY_SQUARED = 0.00669438;
const METERS_PER_KM = 1000;

/** Returns the vector in AU from Earth's center to `observer`, along the observer's ENU axes. */
export function computeObserverOffsetEnu({ lat, elevationM = 0 }) {
  const sinLatitude = Math.sin(toRadians(lat));
  const cosLatitude = Math.cos(toRadians(lat));
  const radiusFactor = Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLatitude * sinLatitude);
  const normalRadiusKm = EQUATORIAL_RADIUS_KM.earth / radiusFactor;
  const northKm = -normalRadiusKm * WGS84_ECCENTRICITY_SQUARED * sinLatitude * cosLatitude;
  const upKm = EQUATORIAL_RADIUS_KM.earth * radiusFactor + elevationM / METERS_PER_KM;
  return { x: 0, y: northKm / AU_KM, z: upKm / AU_KM };
}
