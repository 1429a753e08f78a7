import { interpolateValue } from '../math/scalar';

/** The unrefracted altitude of the Sun's center at sunset: 34′ of refraction and a 16′ radius. */
const SUNSET_ALTITUDE_DEG = -0.833;

/** The unrefracted altitude of the Sun's center at the end of each twilight. */
export const CIVIL_TWILIGHT_END_DEG = -6;
export const NAUTICAL_TWILIGHT_END_DEG = -12;
const ASTRONOMICAL_TWILIGHT_END_DEG = -18;

/**
 * Approximate naked-eye limits under a clear sky, by descending `sunAltitudeDeg`. Venus is visible
 * at sunset, first-magnitude stars at −6°, and most stars at −12°.
 */
const MAGNITUDE_LIMITS = [
  { sunAltitudeDeg: SUNSET_ALTITUDE_DEG, magnitude: -3.5 },
  { sunAltitudeDeg: CIVIL_TWILIGHT_END_DEG, magnitude: 1.5 },
  { sunAltitudeDeg: NAUTICAL_TWILIGHT_END_DEG, magnitude: 4.5 },
  { sunAltitudeDeg: ASTRONOMICAL_TWILIGHT_END_DEG, magnitude: 6 },
];

/** Returns whether the unrefracted `sunAltitudeDeg` is above SUNSET_ALTITUDE_DEG. */
export function isDaylight(sunAltitudeDeg) {
  return sunAltitudeDeg > SUNSET_ALTITUDE_DEG;
}

/** Returns the naked-eye limiting magnitude at `sunAltitudeDeg`, from MAGNITUDE_LIMITS. */
export function computeLimitingMagnitude(sunAltitudeDeg) {
  const darkerIndex = MAGNITUDE_LIMITS.findIndex((limit) => limit.sunAltitudeDeg < sunAltitudeDeg);
  if (darkerIndex === 0) return MAGNITUDE_LIMITS[0].magnitude;
  if (darkerIndex === -1) return MAGNITUDE_LIMITS[MAGNITUDE_LIMITS.length - 1].magnitude;

  const brighterLimit = MAGNITUDE_LIMITS[darkerIndex - 1];
  const darkerLimit = MAGNITUDE_LIMITS[darkerIndex];
  const fraction =
    (sunAltitudeDeg - brighterLimit.sunAltitudeDeg) /
    (darkerLimit.sunAltitudeDeg - brighterLimit.sunAltitudeDeg);
  return interpolateValue(brighterLimit.magnitude, darkerLimit.magnitude, fraction);
}
