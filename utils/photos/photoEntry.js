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

/** Returns the index entry of a photo file that has none. */
export function createRecoveredEntry(id) {
  return {
    id,
    fileName: getFileNames(id).photo,
    takenAt: new Date(Number(id)).toISOString(),
    caption: '',
    centerAltDeg: null,
    centerAzDeg: null,
    labels: [],
    // The usual cause is a restored backup, whose gallery already has the photo.
    isExportPending: false,
  };
}

/** Returns a copy of `photos` with the latest capture first. */
export function sortNewestFirst(photos) {
  return [...photos].sort((first, second) => Number(second.id) - Number(first.id));
}
