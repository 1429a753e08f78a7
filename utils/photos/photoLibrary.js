import { Mutex } from 'async-mutex';

import { createPhotoEntry, createRecoveredEntry } from './photoEntry';
import { getFileNames, listPhotoIds } from './photoFiles';

/** For a step whose failure leaves a state that `reconcileIndex` or the next write repairs. */
function ignoreError() {}

function changeEntry(id, changes) {
  return (photos) => photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo));
}

/**
 * Returns the operations that keep the photo files and their index consistent. They run one at a
 * time. A file is written before its entry and deleted after it, so an interruption can leave only
 * a file without an entry, which `reconcileIndex` recovers.
 *
 * @param store the persistent store of PHOTOS_STORE
 * @param createThumbnails maps a photo to `{ thumbnail, nightThumbnail }`, all in base64
 */
export function createPhotoLibrary({ store, photoStorage, mediaLibrary, createThumbnails }) {
  const mutex = new Mutex();
  const getEntries = () => store.getSnapshot().value;
  const findEntry = (id) => getEntries().find((photo) => photo.id === id);

  /** The clock can be set back, so a capture time can recur. */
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
      await photoStorage.deleteFile(entry.fileName).catch(ignoreError);
      await deleteThumbnails(entry.id).catch(ignoreError);
      throw error;
    }
    return entry;
  }

  function renamePhoto(id, caption) {
    return store.commitValue(changeEntry(id, { caption }));
  }

  async function deletePhoto(id) {
    const entry = findEntry(id);
    if (!entry) return;
    await store.commitValue((photos) => photos.filter((photo) => photo.id !== id));
    try {
      await photoStorage.deleteFile(entry.fileName);
    } catch (error) {
      await store.updateValue((photos) => [...photos, entry]).catch(ignoreError);
      throw error;
    }
    await deleteThumbnails(id).catch(ignoreError);
  }

  /** Copies a photo to the gallery, once. Resolves to 'exported', 'denied' or 'failed'. */
  async function exportPhoto(id) {
    const { fileName, isExportPending } = findEntry(id);
    if (!isExportPending) return 'exported';
    try {
      if (!(await mediaLibrary.requestWriteAccess())) return 'denied';
      await mediaLibrary.addPhoto(photoStorage.getFileUri(fileName));
    } catch {
      return 'failed';
    }
    await store.updateValue(changeEntry(id, { isExportPending: false })).catch(ignoreError);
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

  /** Both platforms list an unreadable directory as empty, so each absence is confirmed. */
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
    for (const id of incompleteIds) await reconcileThumbnails(id, listedNames).catch(ignoreError);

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
      .catch(ignoreError);
  }

  const serializeCalls =
    (operation) =>
    (...args) =>
      mutex.runExclusive(() => operation(...args));

  return {
    savePhoto: serializeCalls(savePhoto),
    renamePhoto: serializeCalls(renamePhoto),
    deletePhoto: serializeCalls(deletePhoto),
    exportPhoto: serializeCalls(exportPhoto),
    reconcileIndex: serializeCalls(reconcileIndex),
  };
}
