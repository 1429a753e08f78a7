import { CIVIL_TWILIGHT_END_DEG } from '../astronomy/skyBrightness';
import { HOUR_MS, MINUTE_MS } from '../math/duration';

const MIN_CLEAR_DURATION_MS = 2 * HOUR_MS;

/** Truncates to the displayed minute, so that "22:00–00:00" counts as exactly 2 h. */
function roundDownToMinute(timeMs) {
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

function computeTotalDurationMs(ranges) {
  return ranges.reduce((sumMs, { startTimeMs, endTimeMs }) => sumMs + endTimeMs - startTimeMs, 0);
}

/** Returns the `hours` that overlap `night` after `timeMs`, with the overlap's start and end. */
function clipHoursToNight(hours, night, timeMs) {
  const nightStartTimeMs = roundDownToMinute(Math.max(night.startTimeMs, timeMs));
  const nightEndTimeMs = roundDownToMinute(night.endTimeMs);
  return hours
    .map((hour) => ({
      ...hour,
      startTimeMs: Math.max(hour.timeMs, nightStartTimeMs),
      endTimeMs: Math.min(hour.timeMs + HOUR_MS, nightEndTimeMs),
    }))
    .filter(({ startTimeMs, endTimeMs }) => startTimeMs < endTimeMs);
}

function mergeAdjacentRanges(ranges) {
  const mergedRanges = [];
  for (const { startTimeMs, endTimeMs } of ranges) {
    const previousRange = mergedRanges[mergedRanges.length - 1];
    if (previousRange?.endTimeMs === startTimeMs) {
      previousRange.endTimeMs = endTimeMs;
    } else {
      mergedRanges.push({ startTimeMs, endTimeMs });
    }
  }
  return mergedRanges;
}

/**
 * Returns `{ verdict, clearRanges }` for the part of `night` after `timeMs`. `verdict` is
 * 'worthIt', 'worthItInTwilight', 'cloudy', 'tooShort', 'midnightSun' or 'unknown'. Each range is
 * `{ startTimeMs, endTimeMs }`.
 */
export function computeVerdict({ hours, night, timeMs, isExpired, computeSunPosition }) {
  if (night.kind === 'midnightSun') return { verdict: 'midnightSun', clearRanges: [] };

  const nightHours = clipHoursToNight(hours, night, timeMs);
  // Unless `isExpired`, only the last 3 of `hours` can lack `cloudPct`. They count as not clear.
  if (isExpired && nightHours.some(({ cloudPct }) => cloudPct === null)) {
    return { verdict: 'unknown', clearRanges: [] };
  }

  const clearHours = nightHours.filter(({ isClear }) => isClear);
  const clearRanges = mergeAdjacentRanges(clearHours);
  if (computeTotalDurationMs(nightHours) < MIN_CLEAR_DURATION_MS) {
    return { verdict: 'tooShort', clearRanges };
  }
  if (computeTotalDurationMs(clearHours) < MIN_CLEAR_DURATION_MS) {
    return { verdict: 'cloudy', clearRanges };
  }

  const hasDarkClearHour = clearHours.some(({ startTimeMs, endTimeMs }) => {
    const middleTimeMs = (startTimeMs + endTimeMs) / 2;
    return computeSunPosition(middleTimeMs).altitudeDeg <= CIVIL_TWILIGHT_END_DEG;
  });
  return { verdict: hasDarkClearHour ? 'worthIt' : 'worthItInTwilight', clearRanges };
}
