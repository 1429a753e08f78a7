import * as v from 'valibot';

import { LATITUDE_SCHEMA, LONGITUDE_SCHEMA } from '../location/observer';

export const MAGNITUDE_LIMIT_RANGE = { minimum: 2, maximum: 6 };
export const BRIGHTEN_RANGE = { minimum: 0, maximum: 3 };

function createStepSchema({ minimum, maximum }) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** A missing or invalid field takes its fallback, and the other fields keep their values. */
const SETTINGS_SCHEMA = v.object({
  hasCompletedFirstRun: v.fallback(v.boolean(), false),
  locationMode: v.fallback(v.picklist(['device', 'manual']), 'device'),
  manualLat: v.fallback(v.nullable(LATITUDE_SCHEMA), null),
  manualLon: v.fallback(v.nullable(LONGITUDE_SCHEMA), null),
  cloudSharing: v.fallback(v.boolean(), false),
  voiceDefault: v.fallback(v.boolean(), true),
  magLimit: v.fallback(createStepSchema(MAGNITUDE_LIMIT_RANGE), 3),
  showSatellites: v.fallback(v.boolean(), true),
  showDeepSky: v.fallback(v.boolean(), true),
  showLines: v.fallback(v.boolean(), true),
  nightMode: v.fallback(v.boolean(), false),
  brighten: v.fallback(createStepSchema(BRIGHTEN_RANGE), 0),
});

/**
 * `cloudSharing` is true only in `defaultValue`, which the first run displays before any request.
 * A damaged value can have been an opt-out, so its fallback is false.
 */
export const SETTINGS_STORE = {
  name: 'settings',
  schema: SETTINGS_SCHEMA,
  defaultValue: { ...v.getFallbacks(SETTINGS_SCHEMA), cloudSharing: true },
  recoverValue: () => v.getFallbacks(SETTINGS_SCHEMA),
};
