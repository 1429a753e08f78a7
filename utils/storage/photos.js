import * as v from 'valibot';

import { recoverListItems } from './storedFormat';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

const PHOTO_SCHEMA = v.object({
  id: v.string(),
  // Not a URI, because the path of the iOS app container changes on update.
  fileName: v.string(),
  takenAt: TIMESTAMP_SCHEMA,
  caption: v.string(),
  // Null in an entry that was recovered from its file alone.
  centerAltDeg: v.nullable(v.number()),
  centerAzDeg: v.nullable(v.number()),
  labels: v.array(v.string()),
  isExportPending: v.boolean(),
});

/** The index of saved photos, in no particular order. */
export const PHOTOS_STORE = {
  name: 'photos',
  schema: v.array(PHOTO_SCHEMA),
  defaultValue: [],
  recoverValue: (text) => recoverListItems(text, PHOTO_SCHEMA),
};
