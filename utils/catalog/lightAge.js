const LIGHT_AGE_MAGNITUDE_LIMIT = 3;
/** The parallaxes of distant stars support no more digits than this. */
const SIGNIFICANT_DIGIT_COUNT = 2;

/**
 * Returns the years that the light of `star` has travelled, or null unless it is a star brighter
 * than magnitude 3 with a known distance.
 */
export function getLightAgeYears({ kind, mag, distanceLy }) {
  if (kind !== 'star' || mag >= LIGHT_AGE_MAGNITUDE_LIMIT || distanceLy === null) return null;
  return Number(distanceLy.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
