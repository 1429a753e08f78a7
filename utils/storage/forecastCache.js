import * as v from 'valibot';

import { FORECAST_HOUR_SCHEMA } from '../forecast/parseForecast';
import { LATITUDE_SCHEMA, LONGITUDE_SCHEMA } from '../location/observer';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

/** The latest forecast `hours`, with the `roundedLat` and `roundedLon` of their request. */
export const FORECAST_CACHE_STORE = {
  name: 'forecastCache',
  schema: v.nullable(
    v.object({
      roundedLat: LATITUDE_SCHEMA,
      roundedLon: LONGITUDE_SCHEMA,
      fetchedAt: TIMESTAMP_SCHEMA,
      hours: v.array(FORECAST_HOUR_SCHEMA),
    })
  ),
  defaultValue: null,
};

/** The time of the latest request that ended in status 403 or 429, which starts a back-off. */
export const FORECAST_REFUSAL_STORE = {
  name: 'forecastRefusedAt',
  schema: v.nullable(TIMESTAMP_SCHEMA),
  defaultValue: null,
};
