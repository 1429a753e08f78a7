// Expected directions and screen geometry, computed without the app's code.
import { DefineStar, Equator, Horizon, Observer } from 'astronomy-engine';

import { DEFAULT_SCENARIO } from '../../dev/scenario';
import { stars } from '../fixtures/positions.json';

export const SCREEN_SIZE = { width: 390, height: 844 };
export const SCREEN_CENTER = { x: 195, y: 422 };

/** A 26 mm lens spans 67.3° of the 844 pt screen height. */
export const FOCAL_LENGTH_PT = SCREEN_CENTER.y / Math.tan((67.3 / 2) * (Math.PI / 180));

/** M31's J2000 coordinates are from OpenNGC. */
const FIXED_OBJECTS = [
  ...Object.values(stars),
  { name: 'M31', rightAscensionDeg: 10.6848, declinationDeg: 41.2691 },
];

/** Returns Astronomy Engine's `{ altitudeDeg, azimuthDeg }` of a body or one of FIXED_OBJECTS. */
export function computeReferencePose(name, scenario) {
  const { timeUtc, lat, lon } = { ...DEFAULT_SCENARIO, ...scenario };
  const star = FIXED_OBJECTS.find((candidate) => candidate.name === name);
  if (star) DefineStar('Star1', star.rightAscensionDeg / 15, star.declinationDeg, 1000);
  const date = new Date(timeUtc);
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(star ? 'Star1' : name, date, observer, true, true);
  const { altitude, azimuth } = Horizon(date, observer, ra, dec);
  return { altitudeDeg: altitude, azimuthDeg: azimuth };
}

/** Returns `pose` turned right by `azimuthDeg` and up by `altitudeDeg`. */
export function offsetPose(pose, { azimuthDeg = 0, altitudeDeg = 0 }) {
  return { azimuthDeg: pose.azimuthDeg + azimuthDeg, altitudeDeg: pose.altitudeDeg + altitudeDeg };
}

/** Returns the angle on the sky between the screen center and a screen point. */
export function measureOffCenterDeg({ x, y }) {
  return (
    Math.atan(Math.hypot(x - SCREEN_CENTER.x, y - SCREEN_CENTER.y) / FOCAL_LENGTH_PT) *
    (180 / Math.PI)
  );
}

/** Returns the direction from the screen center to a point: 0° is up, and 90° is right. */
export function measureScreenAngleDeg({ x, y }) {
  return Math.atan2(x - SCREEN_CENTER.x, SCREEN_CENTER.y - y) * (180 / Math.PI);
}
