import { getFileNames } from './photoFiles';
import { toHorizontalCoordinates } from '../math/direction';
import { getCameraDirection } from '../orientation/pose';

/** Returns the index entry of a new photo. */
export function createPhotoEntry(id, { takenAtMs, caption, deviceToEnu, labels }) {
  const { altitudeDeg, azimuthDeg } = toHorizontalCoordinates(getCameraDirection(deviceToEnu));
  return {
    id,
    fileName: getFileNames(id).photo,
    takenAt: new Date(takenAtMs).toISOString(),
    caption,
    centerAltDeg: altitudeDeg,
    centerAzDeg: azimuthDeg,
    labels,
    isExportPending: true,
  };
}

/** Returns an index entry for the unindexed photo file with `id`. */
export function createRecoveredEntry(id) {
  return {
    id,
    fileName: getFileNames(id).photo,
    takenAt: new Date(Number(id)).toISOString(),
    caption: '',
    centerAltDeg: null,
    centerAzDeg: null,
    labels: [],
    // The original save normally exported the photo, so `true` would duplicate it in the gallery.
    isExportPending: false,
  };
}

/** Returns a copy of `photos` in descending order of `id`. */
export function sortNewestFirst(photos) {
  return [...photos].sort((first, second) => Number(second.id) - Number(first.id));
}
