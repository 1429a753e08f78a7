import * as v from 'valibot';

import { recoverListItems } from './storedFormat';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

const FIND_SCHEMA = v.object({
  id: v.string(),
  objectId: v.string(),
  // `name` is stored because a satellite can leave the orbital data. Release 1.0.0 omitted it.
  name: v.optional(v.string()),
  foundAt: TIMESTAMP_SCHEMA,
});

/** The Finds, oldest first. */
export const FINDS_STORE = {
  name: 'finds',
  schema: v.array(FIND_SCHEMA),
  defaultValue: [],
  recoverValue: (text) => recoverListItems(text, FIND_SCHEMA),
};

/** Returns the Find of `skyObject` at `timeMs`, in epoch milliseconds. */
export function createFind(skyObject, timeMs) {
  return {
    id: `${timeMs}-${skyObject.id}`,
    objectId: skyObject.id,
    name: skyObject.name,
    foundAt: new Date(timeMs).toISOString(),
  };
}

/** Returns the elements of `finds` whose `id` is not in `savedFinds`. */
export function listUnsavedFinds(finds, savedFinds) {
  const savedIds = new Set(savedFinds.map(({ id }) => id));
  return finds.filter(({ id }) => !savedIds.has(id));
}
