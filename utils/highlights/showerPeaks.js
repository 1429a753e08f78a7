import METEOR_SHOWERS from '../../assets/data/meteor-showers.json';
import { computeEclipticPosition } from '../astronomy/ephemeris';
import { toJulianCenturies } from '../astronomy/timeScales';
import { toDegrees, wrapSignedDegrees } from '../math/angle';
import { DAY_MS } from '../math/duration';

const MAX_PEAK_OFFSET_DAYS = 3;

/** The general precession in longitude (IAU 1976). */
const PRECESSION_DEG_PER_CENTURY = 5029.0966 / 3600;

/** Returns the Sun's longitude from the J2000 equinox, which fixes a shower's peak in any year. */
function computeSolarLongitudeDeg(timeMs) {
  const centuries = toJulianCenturies(timeMs);
  const earth = computeEclipticPosition('earth', centuries);
  return toDegrees(Math.atan2(-earth.y, -earth.x)) - PRECESSION_DEG_PER_CENTURY * centuries;
}

/**
 * Returns the showers whose peak night is at most 3 days from `night`. Each has `peakOffsetDays`,
 * an integer that is 0 on the night nearest to the peak and negative after it.
 */
export function findShowersNearPeak(night) {
  const midnightMs = (night.startTimeMs + night.endTimeMs) / 2;
  const longitudeDeg = computeSolarLongitudeDeg(midnightMs);
  const rateDegPerDay = wrapSignedDegrees(
    computeSolarLongitudeDeg(midnightMs + DAY_MS) - longitudeDeg
  );
  return METEOR_SHOWERS.map((shower) => {
    const offsetDeg = wrapSignedDegrees(shower.peakSolarLongitudeDeg - longitudeDeg);
    // Adding 0 converts -0 to 0.
    return { ...shower, peakOffsetDays: Math.round(offsetDeg / rateDegPerDay) + 0 };
  }).filter(({ peakOffsetDays }) => Math.abs(peakOffsetDays) <= MAX_PEAK_OFFSET_DAYS);
}
