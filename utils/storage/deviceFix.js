import * as v from 'valibot';

import { LATITUDE_SCHEMA, LONGITUDE_SCHEMA } from '../location/observer';

/** The latest device location, so that the sky appears before a new fix arrives. */
export const DEVICE_FIX_STORE = {
  name: 'deviceFix',
  schema: v.nullable(
    v.object({
      lat: LATITUDE_SCHEMA,
      lon: LONGITUDE_SCHEMA,
      fixTime: v.pipe(v.string(), v.isoTimestamp()),
    })
  ),
  defaultValue: null,
};
