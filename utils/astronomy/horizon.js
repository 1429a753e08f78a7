/** The unrefracted altitude of the apparent horizon, where standard refraction is 34′. */
export const HORIZON_ALTITUDE_DEG = -34 / 60;

/** Below this `altitudeDeg`, haze, trees or buildings often hide an object. */
export const MIN_UNOBSTRUCTED_ALTITUDE_DEG = 10;

/** Returns the angle of the upper limb above the apparent horizon; 0 at rise and at set. */
export function computeHorizonClearanceDeg({ altitudeDeg, angularRadiusDeg = 0 }) {
  'worklet';
  return altitudeDeg + angularRadiusDeg - HORIZON_ALTITUDE_DEG;
}

/** Returns whether the upper limb of the unrefracted `position` is above the apparent horizon. */
export function isAboveHorizon(position) {
  'worklet';
  return computeHorizonClearanceDeg(position) >= 0;
}
