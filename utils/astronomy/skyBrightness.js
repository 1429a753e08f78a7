import { interpolateValue } from '../math/scalar';

/** The Sun's center is at this geometric altitude at sunrise and sunset. */
const SUNSET_ALTITUDE_DEG = -0.833;

/** Each twilight ends when the Sun's center is at this geometric altitude. */
export const CIVIL_TWILIGHT_END_DEG = -6;
export const NAUTICAL_TWILIGHT_END_DEG = -12;
const ASTRONOMICAL_TWILIGHT_END_DEG = -18;

/**
 * Approximate naked-eye limits under a clear sky, by descending solar altitude: Venus shows at
 * sunset, first-magnitude stars at the end of civil twilight, and most stars after nautical.
 */
const MAGNITUDE_LIMITS = [
  { sunAltitudeDeg: SUNSET_ALTITUDE_DEG, magnitude: -3.5 },
  { sunAltitudeDeg: CIVIL_TWILIGHT_END_DEG, magnitude: 1.5 },
  { sunAltitudeDeg: NAUTICAL_TWILIGHT_END_DEG, magnitude: 4.5 },
  { sunAltitudeDeg: ASTRONOMICAL_TWILIGHT_END_DEG, magnitude: 6 },
];

/** Returns whether the Sun is up at the geometric altitude `sunAltitudeDeg`. */
export function isDaylight(sunAltitudeDeg) {
  return sunAltitudeDeg > SUNSET_ALTITUDE_DEG;
}

/** Estimates the magnitude of the faintest point of light that the unaided eye can see. */
export function computeLimitingMagnitude(sunAltitudeDeg) {
  const darkerIndex = MAGNITUDE_LIMITS.findIndex((limit) => limit.sunAltitudeDeg < sunAltitudeDeg);
  if (darkerIndex === 0) return MAGNITUDE_LIMITS[0].magnitude;
  if (darkerIndex === -1) return MAGNITUDE_LIMITS[MAGNITUDE_LIMITS.length - 1].magnitude;

  const brighter = MAGNITUDE_LIMITS[darkerIndex - 1];
  const darker = MAGNITUDE_LIMITS[darkerIndex];
  const fraction =
    (sunAltitudeDeg - brighter.sunAltitudeDeg) / (darker.sunAltitudeDeg - brighter.sunAltitudeDeg);
  return interpolateValue(brighter.magnitude, darker.magnitude, fraction);
}
