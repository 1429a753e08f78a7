import * as v from 'valibot';

import { recoverListItems } from './storedFormat';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

const FIND_SCHEMA = v.object({
  id: v.string(),
  objectId: v.string(),
  foundAt: TIMESTAMP_SCHEMA,
});

/** The Finds, oldest first. */
export const FINDS_STORE = {
  name: 'finds',
  schema: v.array(FIND_SCHEMA),
  defaultValue: [],
  recoverValue: (text) => recoverListItems(text, FIND_SCHEMA),
};

/** Returns the Find of `objectId` at `timeMs`. */
export function createFind(objectId, timeMs) {
  return { id: `${timeMs}-${objectId}`, objectId, foundAt: new Date(timeMs).toISOString() };
}
