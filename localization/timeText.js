import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDateTime } from '../utils/format/dateTime';
import { HOUR_MS } from '../utils/math/duration';

/** Within 12 h of `referenceTimeMs`, a time of day is unambiguous without a date. */
const UNAMBIGUOUS_OFFSET_MS = 12 * HOUR_MS;

const DAY_KEYS_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function needsDate(timeMs, referenceTimeMs) {
  return (
    !isSameDay(timeMs, referenceTimeMs) &&
    Math.abs(timeMs - referenceTimeMs) >= UNAMBIGUOUS_OFFSET_MS
  );
}

/** Returns formatters for the device's time zone. With `hasZoneName`, times include its name. */
export function createTimeFormatters(t, hasZoneName) {
  /** Returns "04:35". */
  function formatTime(timeMs) {
    return formatDateTime(timeMs, 'time', hasZoneName);
  }

  /** Returns "9 Jan 2027, 04:35". */
  function formatFullTime(timeMs) {
    return formatDateTime(timeMs, 'dateTime', hasZoneName);
  }

  function formatParts(timeMs) {
    return { time: formatTime(timeMs), day: formatDateTime(timeMs, 'day') };
  }

  /** Returns "at 04:35", or "on 9 Jan at 04:35" if `needsDate(timeMs, referenceTimeMs)`. */
  function formatEventTime(timeMs, referenceTimeMs) {
    return t(needsDate(timeMs, referenceTimeMs) ? 'onDayAtTime' : 'atTime', formatParts(timeMs));
  }

  /** Returns "04:35", or "9 Jan, 04:35" if `needsDate(timeMs, referenceTimeMs)`. */
  function formatShortEventTime(timeMs, referenceTimeMs) {
    return needsDate(timeMs, referenceTimeMs)
      ? t('dayAndTime', formatParts(timeMs))
      : formatTime(timeMs);
  }

  function appendRelativeDay(timeText, timeMs, realTimeMs) {
    const dayKey = DAY_KEYS_BY_OFFSET[differenceInCalendarDays(timeMs, realTimeMs)] ?? 'otherDay';
    return t(`time:relativeDays.${dayKey}`, { time: timeText, day: formatDateTime(timeMs, 'day') });
  }

  /** Returns "04:35", "04:35 tomorrow" or "04:35 on 9 Jan", where today is at `realTimeMs`. */
  function formatRelativeTime(timeMs, realTimeMs) {
    return appendRelativeDay(formatTime(timeMs), timeMs, realTimeMs);
  }

  /**
   * Returns "22:00–05:00" or "02:00–05:00 tomorrow". The day is that of `startTimeMs`, or that of
   * `endTimeMs` if the range lasts 12 h or more.
   */
  function formatTimeRange({ startTimeMs, endTimeMs }, realTimeMs) {
    const rangeText = t('time:range', {
      start: formatDateTime(startTimeMs, 'time'),
      end: formatTime(endTimeMs),
    });
    const dayTimeMs = needsDate(endTimeMs, startTimeMs) ? endTimeMs : startTimeMs;
    return appendRelativeDay(rangeText, dayTimeMs, realTimeMs);
  }

  return {
    formatTime,
    formatFullTime,
    formatEventTime,
    formatShortEventTime,
    formatRelativeTime,
    formatTimeRange,
  };
}
