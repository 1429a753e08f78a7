import * as v from 'valibot';

import { LATITUDE_SCHEMA, LONGITUDE_SCHEMA } from '../location/observer';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

/** Matches the decimals after the first, except the milliseconds of `fixTime`, which precede Z. */
const EXCESS_DECIMALS_PATTERN = /(?<=\.\d)\d+(?!\d*Z)/g;

/**
 * The latest fix, rounded by `roundFix`. It is used at launch until a new fix arrives. Release
 * 1.0.0 stored unrounded coordinates, so `redactText` truncates each coordinate to one decimal.
 */
export const DEVICE_FIX_STORE = {
  name: 'deviceFix',
  schema: v.nullable(
    v.object({
      lat: LATITUDE_SCHEMA,
      lon: LONGITUDE_SCHEMA,
      fixTime: TIMESTAMP_SCHEMA,
    })
  ),
  defaultValue: null,
  redactText: (text) => text.replace(EXCESS_DECIMALS_PATTERN, ''),
};
