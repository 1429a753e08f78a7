const LIGHT_AGE_MAGNITUDE_LIMIT = 3;

/** Precision of the result. The parallax error in a distant star's `distanceLy` allows no more. */
const SIGNIFICANT_DIGIT_COUNT = 2;

/**
 * Returns a sky object's light travel time in years. Returns null unless `kind` is 'star', `mag` is
 * below 3 and `distanceLy` is known.
 */
export function getLightAgeYears({ kind, mag, distanceLy }) {
  if (kind !== 'star' || mag >= LIGHT_AGE_MAGNITUDE_LIMIT || distanceLy === null) return null;
  return Number(distanceLy.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
