import { listHourTimesMs } from './hourTimes';
import { createTopocentricInterpolator } from '../astronomy/bodyInterpolator';
import { isAboveHorizon } from '../astronomy/horizon';
import { findTonight } from '../astronomy/night';
import { HOUR_MS } from '../math/duration';

export const MAX_CLEAR_CLOUD_PCT = 30;
const MIN_CLEAR_HOUR_COUNT = 2;
const CACHE_LIFETIME_MS = 3 * HOUR_MS;

/** An hour belongs to an interval if its middle does. */
const HALF_HOUR_MS = HOUR_MS / 2;

/** Tests whether `record`, which may be null, has the `roundedLat` and `roundedLon` of `area`. */
export function isSameArea(record, area) {
  return record?.roundedLat === area.roundedLat && record?.roundedLon === area.roundedLon;
}

function listComingHours(cache, observer, timeMs) {
  const cloudPctByTimeMs = new Map(
    cache.hours.map((hour) => [Date.parse(hour.time), hour.cloudPct])
  );
  const computeSunPosition = createTopocentricInterpolator('sun', observer, timeMs);
  return listHourTimesMs(timeMs).map((hourTimeMs) => {
    const cloudPct = cloudPctByTimeMs.get(hourTimeMs) ?? null;
    return {
      timeMs: hourTimeMs,
      cloudPct,
      isClear: cloudPct !== null && cloudPct <= MAX_CLEAR_CLOUD_PCT,
      isNight: !isAboveHorizon(computeSunPosition(hourTimeMs + HALF_HOUR_MS)),
    };
  });
}

function computeVerdict({ hours, night, timeMs, isExpired }) {
  if (night.kind === 'midnightSun') return { verdict: 'midnightSun', clearHourCount: 0 };

  const startTimeMs = Math.max(night.startTimeMs, timeMs);
  const nightHours = hours.filter((hour) => {
    const middleTimeMs = hour.timeMs + HALF_HOUR_MS;
    return middleTimeMs >= startTimeMs && middleTimeMs < night.endTimeMs;
  });
  const clearHourCount = nightHours.filter(({ isClear }) => isClear).length;
  // A current forecast can lack only the last 3 of the next 24 hours, which count as not clear.
  const coversTonight = !isExpired || nightHours.every(({ cloudPct }) => cloudPct !== null);

  if (!coversTonight) return { verdict: 'unknown', clearHourCount: 0 };
  if (nightHours.length < MIN_CLEAR_HOUR_COUNT) return { verdict: 'tooShort', clearHourCount };
  return { verdict: clearHourCount >= MIN_CLEAR_HOUR_COUNT ? 'worthIt' : 'cloudy', clearHourCount };
}

/**
 * Returns what `cache` says about the 24 hours from `timeMs`, or null if it is null, is for another
 * area, or has none of those hours.
 *
 * @returns `{ fetchedTimeMs, isExpired, night, hours, clearHourCount, verdict }`. An hour is
 *   `{ timeMs, cloudPct, isClear, isNight }`, with a null `cloudPct` past the end of the forecast.
 *   `clearHourCount` is tonight's. `verdict` is 'worthIt', 'cloudy', 'tooShort', 'midnightSun' or
 *   'unknown'.
 */
export function summarizeForecast(cache, observer, timeMs) {
  if (!isSameArea(cache, observer)) return null;
  const hours = listComingHours(cache, observer, timeMs);
  if (hours.every(({ cloudPct }) => cloudPct === null)) return null;

  const fetchedTimeMs = Date.parse(cache.fetchedAt);
  // The absolute difference expires the cache when the device clock is set back.
  const isExpired = Math.abs(timeMs - fetchedTimeMs) >= CACHE_LIFETIME_MS;
  const night = findTonight(observer, timeMs);
  const { verdict, clearHourCount } = computeVerdict({ hours, night, timeMs, isExpired });
  return { fetchedTimeMs, isExpired, night, hours, clearHourCount, verdict };
}
