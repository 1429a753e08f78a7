import * as v from 'valibot';

/** An ISO 8601 date and time with a time zone. */
export const TIMESTAMP_SCHEMA = v.pipe(v.string(), v.isoTimestamp());
