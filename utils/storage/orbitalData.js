import * as v from 'valibot';

import { ORBITAL_GROUPS, REQUEST_OUTCOMES } from '../satellites/orbitalData';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

const LAST_REQUEST_SCHEMA = v.nullable(
  v.object({ timeMs: v.number(), outcome: v.picklist(REQUEST_OUTCOMES) })
);

const ORBITAL_DATA_SCHEMA = v.object({
  elements: v.array(
    v.object({
      noradId: v.number(),
      name: v.string(),
      epoch: TIMESTAMP_SCHEMA,
      line1: v.string(),
      line2: v.string(),
      group: v.picklist(ORBITAL_GROUPS),
      fetchedAt: TIMESTAMP_SCHEMA,
    })
  ),
  lastRequests: v.object({ stations: LAST_REQUEST_SCHEMA, visual: LAST_REQUEST_SCHEMA }),
});

/** The `elements` of all ORBITAL_GROUPS, and the last request for each group. */
export const ORBITAL_DATA_STORE = {
  name: 'orbitalData',
  schema: ORBITAL_DATA_SCHEMA,
  defaultValue: { elements: [], lastRequests: { stations: null, visual: null } },
};
