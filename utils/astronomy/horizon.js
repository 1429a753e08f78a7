/** The airless altitude of the apparent horizon: standard refraction raises an object by 34′. */
export const HORIZON_ALTITUDE_DEG = -34 / 60;

/** Returns the angle of the upper limb above the apparent horizon; 0 at rise and at set. */
export function computeHorizonClearanceDeg({ altitudeDeg, angularRadiusDeg = 0 }) {
  'worklet';
  return altitudeDeg + angularRadiusDeg - HORIZON_ALTITUDE_DEG;
}

/** Tests whether airless `{ altitudeDeg, angularRadiusDeg = 0 }` lies between rise and set. */
export function isAboveHorizon(position) {
  'worklet';
  return computeHorizonClearanceDeg(position) >= 0;
}
