import * as v from 'valibot';

import { recoverListItems } from './storedFormat';
import { TIMESTAMP_SCHEMA } from '../timestampSchema';

const PHOTO_SCHEMA = v.object({
  id: v.string(),
  // `fileName` is not a URI, because the path of the iOS app container changes on update.
  fileName: v.string(),
  takenAt: TIMESTAMP_SCHEMA,
  caption: v.string(),
  // `centerAltDeg` and `centerAzDeg` are null in an entry from `createRecoveredEntry`.
  centerAltDeg: v.nullable(v.number()),
  centerAzDeg: v.nullable(v.number()),
  labels: v.array(v.string()),
  isExportPending: v.boolean(),
});

/** The index of saved photos, unsorted. */
export const PHOTOS_STORE = {
  name: 'photos',
  schema: v.array(PHOTO_SCHEMA),
  defaultValue: [],
  recoverValue: (text) => recoverListItems(text, PHOTO_SCHEMA),
};
