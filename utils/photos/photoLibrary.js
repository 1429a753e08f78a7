import { Mutex } from 'async-mutex';

import { createPhotoEntry, createRecoveredEntry } from './photoEntry';
import { getFileNames, listPhotoIds } from './photoFiles';
import { ignoreLoggedError } from '../logging/serviceErrors';

function createEntryUpdater(id, changes) {
  return (photos) => photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo));
}

/**
 * Returns the operations on the photo files and their index, serialized by a mutex. A photo exists
 * if its full-size file exists. `reconcileIndex` repairs the entries and thumbnails that a failed
 * or interrupted operation leaves inconsistent with those files.
 *
 * @param store the persistent store of PHOTOS_STORE
 * @param createThumbnails maps a photo to `{ thumbnail, nightThumbnail }`, all in base64
 */
export function createPhotoLibrary({
  store,
  photoStorage,
  mediaLibrary,
  logger,
  createThumbnails,
}) {
  const mutex = new Mutex();
  const getEntries = () => store.getSnapshot().value;
  const findEntry = (id) => getEntries().find((photo) => photo.id === id);

  /** Returns the first unused id from `timeMs`, which can repeat after a clock adjustment. */
  async function allocateId(timeMs) {
    const id = String(timeMs);
    const isUsed = findEntry(id) || (await photoStorage.hasFile(getFileNames(id).photo));
    return isUsed ? allocateId(timeMs + 1) : id;
  }

  async function writeThumbnails(id, jpegBase64) {
    const fileNames = getFileNames(id);
    const { thumbnail, nightThumbnail } = createThumbnails(jpegBase64);
    await photoStorage.writeFile(fileNames.thumbnail, thumbnail);
    await photoStorage.writeFile(fileNames.nightThumbnail, nightThumbnail);
  }

  async function deleteThumbnails(id) {
    const fileNames = getFileNames(id);
    await photoStorage.deleteFile(fileNames.thumbnail);
    await photoStorage.deleteFile(fileNames.nightThumbnail);
  }

  /** Resolves to the new entry. `details` is the input of `createPhotoEntry`. */
  async function savePhoto(jpegBase64, details) {
    await store.loadValue();
    const entry = createPhotoEntry(await allocateId(details.takenAtMs), details);
    try {
      await writeThumbnails(entry.id, jpegBase64);
      await photoStorage.writeFile(entry.fileName, jpegBase64);
      await store.commitValue((photos) => [...photos, entry]);
    } catch (error) {
      await photoStorage.deleteFile(entry.fileName).catch(ignoreLoggedError);
      await deleteThumbnails(entry.id).catch(ignoreLoggedError);
      throw error;
    }
    return entry;
  }

  function renamePhoto(id, caption) {
    return store.commitValue(createEntryUpdater(id, { caption }));
  }

  /** Deletes the files before the entry, because the index write can fail with full storage. */
  async function deletePhoto(id) {
    await photoStorage.deleteFile(getFileNames(id).photo);
    await deleteThumbnails(id).catch(ignoreLoggedError);
    await store
      .updateValue((photos) => photos.filter((photo) => photo.id !== id))
      .catch(ignoreLoggedError);
  }

  /**
   * Adds a photo to the gallery if `isExportPending`. Resolves to 'exported', 'denied' or 'failed'.
   */
  async function exportPhoto(id) {
    const { fileName, isExportPending } = findEntry(id);
    if (!isExportPending) return 'exported';
    try {
      if (!(await mediaLibrary.requestWriteAccess())) return 'denied';
      await mediaLibrary.addPhoto(photoStorage.getFileUri(fileName));
    } catch (error) {
      logger.logError('exportPhoto', error);
      return 'failed';
    }
    await store
      .updateValue(createEntryUpdater(id, { isExportPending: false }))
      .catch(ignoreLoggedError);
    return 'exported';
  }

  async function reconcileThumbnails(id, listedNames) {
    const { photo, thumbnail, nightThumbnail } = getFileNames(id);
    if (!listedNames.has(photo)) {
      await deleteThumbnails(id);
    } else if (!listedNames.has(thumbnail) || !listedNames.has(nightThumbnail)) {
      await writeThumbnails(id, await photoStorage.readFile(photo));
    }
  }

  /** `listFileNames` returns [] for an unreadable directory, so `hasFile` confirms each id. */
  async function findIdsWithoutFile(listedNames) {
    const ids = new Set();
    for (const { id, fileName } of getEntries()) {
      if (!listedNames.has(fileName) && !(await photoStorage.hasFile(fileName))) ids.add(id);
    }
    return ids;
  }

  /** Makes the index and the thumbnails match the photo files. Rejects if it cannot read either. */
  async function reconcileIndex() {
    await store.loadValue();
    const { status } = store.getSnapshot();
    if (status !== 'ready') throw new Error(`Photo index is unavailable: status=${status}`);

    const fileNames = await photoStorage.listFileNames();
    const listedNames = new Set(fileNames);
    const ids = listPhotoIds(fileNames);
    const incompleteIds = ids.filter((id) =>
      Object.values(getFileNames(id)).some((fileName) => !listedNames.has(fileName))
    );
    for (const id of incompleteIds) {
      await reconcileThumbnails(id, listedNames).catch((error) =>
        logger.logError('reconcileThumbnails', error)
      );
    }

    const staleIds = await findIdsWithoutFile(listedNames);
    const indexedIds = new Set(getEntries().map(({ id }) => id));
    const recoveredEntries = ids
      .filter((id) => !indexedIds.has(id) && listedNames.has(getFileNames(id).photo))
      .map(createRecoveredEntry);
    if (staleIds.size === 0 && recoveredEntries.length === 0) return;
    await store
      .updateValue((photos) => [
        ...photos.filter(({ id }) => !staleIds.has(id)),
        ...recoveredEntries,
      ])
      .catch(ignoreLoggedError);
  }

  return {
    savePhoto: (jpegBase64, details) => mutex.runExclusive(() => savePhoto(jpegBase64, details)),
    renamePhoto: (id, caption) => mutex.runExclusive(() => renamePhoto(id, caption)),
    deletePhoto: (id) => mutex.runExclusive(() => deletePhoto(id)),
    exportPhoto: (id) => mutex.runExclusive(() => exportPhoto(id)),
    reconcileIndex: () => mutex.runExclusive(reconcileIndex),
  };
}
