import * as v from 'valibot';

import { listHourTimesMs } from './hourTimes';
import { HOUR_MS } from '../math/duration';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

export const FORECAST_HOUR_SCHEMA = v.object({
  time: TIMESTAMP_SCHEMA,
  cloudPct: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
});

const RESPONSE_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ properties: v.object({ timeseries: v.array(v.looseObject({ time: v.string() })) }) })
);

/**
 * Returns `{ time, cloudPct }` for the 24 hours from `timeMs`, out of the text of a MET Norway
 * Locationforecast 2.0 response. Throws unless each of those hours has a value.
 */
export function parseForecast(responseBody, timeMs) {
  const { timeseries } = v.parse(RESPONSE_SCHEMA, responseBody).properties;
  const findEntry = (hourTimeMs) => timeseries.find(({ time }) => Date.parse(time) === hourTimeMs);
  // If the device clock is slightly behind the server's, the series starts with the next hour.
  const hasCurrentHour = timeseries.some(({ time }) => Date.parse(time) <= timeMs);

  return listHourTimesMs(hasCurrentHour ? timeMs : timeMs + HOUR_MS).map((hourTimeMs) => {
    const entry = findEntry(hourTimeMs);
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
