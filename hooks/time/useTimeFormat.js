import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../utils/format/dateTime';
import { HOUR_MS } from '../../utils/math/duration';
import { useSettings } from '../useSettings';

/** Within this time, a time of day is clear without its date, even after midnight. */
const UNAMBIGUOUS_OFFSET_MS = 12 * HOUR_MS;

function needsDate(timeMs, referenceTimeMs) {
  return (
    !isSameDay(timeMs, referenceTimeMs) &&
    Math.abs(timeMs - referenceTimeMs) >= UNAMBIGUOUS_OFFSET_MS
  );
}

/**
 * Returns formatters for times of day. Times are in the device's zone, and name it when the
 * location is manual, because that location may be in another zone.
 */
export function useTimeFormat() {
  const { t } = useTranslation();
  const hasZoneName = useSettings().locationMode === 'manual';
  return useMemo(() => {
    const formatTime = (timeMs) => formatDateTime(timeMs, 'time', hasZoneName);
    const formatParts = (timeMs) => ({
      time: formatTime(timeMs),
      day: formatDateTime(timeMs, 'day'),
    });
    return {
      formatTime,
      formatFullTime: (timeMs) => formatDateTime(timeMs, 'dateTime', hasZoneName),
      /** Returns "at 04:35", or "on 9 Jan at 04:35" for an event far from `referenceTimeMs`. */
      formatEventTime: (timeMs, referenceTimeMs) =>
        t(needsDate(timeMs, referenceTimeMs) ? 'onDayAtTime' : 'atTime', formatParts(timeMs)),
      /** Returns "04:35", or "9 Jan, 04:35" for an event far from `referenceTimeMs`. */
      formatShortEventTime: (timeMs, referenceTimeMs) =>
        needsDate(timeMs, referenceTimeMs)
          ? t('dayAndTime', formatParts(timeMs))
          : formatTime(timeMs),
    };
  }, [hasZoneName, t]);
}
