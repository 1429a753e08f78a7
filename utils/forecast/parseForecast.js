import * as v from 'valibot';

import { listHourTimesMs } from './hourTimes';
import { HOUR_MS } from '../math/duration';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

export const FORECAST_HOUR_SCHEMA = v.object({
  time: TIMESTAMP_SCHEMA,
  cloudPct: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
});

const TIMESERIES_SCHEMA = v.pipe(v.array(v.looseObject({ time: TIMESTAMP_SCHEMA })), v.nonEmpty());

const RESPONSE_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ properties: v.object({ timeseries: TIMESERIES_SCHEMA }) })
);

/** A series starts at the server's current hour and has 56 hourly entries, of which 24 are used. */
const MIN_CLOCK_OFFSET_MS = -HOUR_MS;
const MAX_CLOCK_OFFSET_MS = 32 * HOUR_MS;

/** The device clock is too far from the start of the series for the series to cover it. */
export class ClockMismatchError extends Error {
  constructor(clockOffsetMs) {
    super(`Device clock is clockOffsetMs=${clockOffsetMs} from the start of the forecast`);
    this.name = 'ClockMismatchError';
    this.code = 'clockMismatch';
  }
}

/**
 * Returns `{ time, cloudPct }` for the 24 hours from `timeMs`, out of the text of a MET Norway
 * Locationforecast 2.0 response.
 *
 * @throws {ClockMismatchError} If `timeMs` is over 1 h before the series or over 32 h into it.
 * @throws {Error} If the body is malformed, or one of the 24 hours has no value.
 */
export function parseForecast(responseBody, timeMs) {
  const { timeseries } = v.parse(RESPONSE_SCHEMA, responseBody).properties;
  const seriesStartTimeMs = Date.parse(timeseries[0].time);
  const clockOffsetMs = timeMs - seriesStartTimeMs;
  if (clockOffsetMs < MIN_CLOCK_OFFSET_MS || clockOffsetMs > MAX_CLOCK_OFFSET_MS) {
    throw new ClockMismatchError(clockOffsetMs);
  }

  return listHourTimesMs(Math.max(timeMs, seriesStartTimeMs)).map((hourTimeMs) => {
    const entry = timeseries.find(({ time }) => Date.parse(time) === hourTimeMs);
    const hour = {
      time: entry?.time,
      cloudPct: entry?.data?.instant?.details?.cloud_area_fraction,
    };
    if (!v.is(FORECAST_HOUR_SCHEMA, hour)) {
      const time = new Date(hourTimeMs).toISOString();
      throw new Error(`Invalid cloud_area_fraction=${hour.cloudPct} for time=${time}`);
    }
    return hour;
  });
}
