import { listHourTimesMs } from './hourTimes';
import { computeVerdict } from './verdict';
import { EQUATORIAL_RADIUS_KM } from '../astronomy/bodies';
import { createTopocentricInterpolator } from '../astronomy/bodyInterpolator';
import { isAboveHorizon } from '../astronomy/horizon';
import { findTonight } from '../astronomy/night';
import { toRadians } from '../math/angle';
import { toEquatorialDirection } from '../math/direction';
import { HOUR_MS } from '../math/duration';
import { computeSeparationDeg } from '../math/vector';

export const MAX_CLEAR_CLOUD_PCT = 30;
const CACHE_LIFETIME_MS = 3 * HOUR_MS;

/**
 * Maximum distance from the observer to the cache's rounded location. Rounding to 0.1° adds at most
 * 7.9 km, so a move of 2 km never invalidates the cache.
 */
const MAX_CACHE_DISTANCE_KM = 10;

function computeCacheDistanceKm({ roundedLat, roundedLon }, { lat, lon }) {
  const separationDeg = computeSeparationDeg(
    toEquatorialDirection({ raDeg: roundedLon, decDeg: roundedLat }),
    toEquatorialDirection({ raDeg: lon, decDeg: lat })
  );
  return toRadians(separationDeg) * EQUATORIAL_RADIUS_KM.earth;
}

function listForecastHours(cache, computeSunPosition, timeMs) {
  const cloudPctByTimeMs = new Map(
    cache.hours.map((hour) => [Date.parse(hour.time), hour.cloudPct])
  );
  return listHourTimesMs(timeMs).map((hourTimeMs) => {
    const cloudPct = cloudPctByTimeMs.get(hourTimeMs) ?? null;
    return {
      timeMs: hourTimeMs,
      cloudPct,
      isClear: cloudPct !== null && cloudPct <= MAX_CLEAR_CLOUD_PCT,
      isNight: !isAboveHorizon(computeSunPosition(hourTimeMs + HOUR_MS / 2)),
    };
  });
}

/**
 * Summarizes `cache` for the 24 hours from `timeMs`. Returns null if `cache` is null, is for a
 * location over 10 km from `observer`, or has none of those hours.
 *
 * @returns `{ timeMs, fetchedTimeMs, isExpired, night, hours }` and the result of `computeVerdict`.
 *   An hour is `{ timeMs, cloudPct, isClear, isNight }`. `cloudPct` is null if `cache` lacks it.
 */
export function summarizeForecast(cache, observer, timeMs) {
  if (!cache || computeCacheDistanceKm(cache, observer) > MAX_CACHE_DISTANCE_KM) return null;
  const computeSunPosition = createTopocentricInterpolator('sun', observer, timeMs);
  const hours = listForecastHours(cache, computeSunPosition, timeMs);
  if (hours.every(({ cloudPct }) => cloudPct === null)) return null;

  const fetchedTimeMs = Date.parse(cache.fetchedAt);
  // Math.abs also expires the cache when the device clock is set back.
  const isExpired = Math.abs(timeMs - fetchedTimeMs) >= CACHE_LIFETIME_MS;
  const night = findTonight(observer, timeMs);
  return {
    timeMs,
    fetchedTimeMs,
    isExpired,
    night,
    hours,
    ...computeVerdict({ hours, night, timeMs, isExpired, computeSunPosition }),
  };
}
