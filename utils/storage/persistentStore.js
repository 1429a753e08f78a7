import { Mutex } from 'async-mutex';

import { createObservable } from '../observable';
import { decodeStoredValue, encodeStoredValue, getStorageKey } from './storedFormat';

/**
 * Copies `text` to the first unused key `<key>:unreadable:<index>`, unless one already holds it.
 */
async function backUpUnreadableText(storage, key, text) {
  for (let index = 0; ; index++) {
    const backupKey = `${key}:unreadable:${index}`;
    const backupText = await storage.getItem(backupKey);
    if (backupText === text) return;
    if (backupText === null) return storage.setItem(backupKey, text);
  }
}

/**
 * Returns the in-memory view of one stored value. Storage operations run one at a time, and nothing
 * is written before a read has succeeded.
 *
 * The snapshot is `{ value, savedValue, status, wasCorrupt, hasUnsavedChanges }`. `savedValue` is
 * what storage holds, and `value` adds the pending updates. `status` is 'loading', 'ready' or
 * 'readFailed'. `hasUnsavedChanges` is true from a failed write of an update to the next success.
 *
 * @param storage the storage service
 * @param definition `{ name, schema, defaultValue, recoverValue }`. The optional
 *   `recoverValue(text)` returns what is still usable in unreadable text.
 */
export function createPersistentStore(storage, definition) {
  const { name, schema, defaultValue, recoverValue = () => defaultValue } = definition;
  const key = getStorageKey(name);
  const mutex = new Mutex();
  const snapshot = createObservable({
    value: defaultValue,
    savedValue: defaultValue,
    status: 'loading',
    wasCorrupt: false,
    hasUnsavedChanges: false,
  });
  const pendingUpdaters = [];

  function publishSnapshot(changes) {
    const fields = { ...snapshot.getValue(), ...changes };
    const value = pendingUpdaters.reduce((result, updater) => updater(result), fields.savedValue);
    snapshot.setValue({ ...fields, value });
  }

  async function readValue() {
    const text = await storage.getItem(key);
    const value = text === null ? defaultValue : decodeStoredValue(text, schema);
    if (value !== undefined) return { value, wasCorrupt: false };

    const recoveredValue = recoverValue(text);
    await backUpUnreadableText(storage, key, text);
    await storage.setItem(key, encodeStoredValue(recoveredValue));
    return { value: recoveredValue, wasCorrupt: true };
  }

  async function ensureLoaded() {
    if (snapshot.getValue().status === 'ready') return;
    try {
      const { value, wasCorrupt } = await readValue();
      publishSnapshot({ savedValue: value, status: 'ready', wasCorrupt });
    } catch (error) {
      publishSnapshot({ status: 'readFailed' });
      throw error;
    }
  }

  /** Applies `updater` only if its result can be written. Otherwise rejects and changes nothing. */
  function commitValue(updater) {
    return mutex.runExclusive(async () => {
      await ensureLoaded();
      const writtenUpdaterCount = pendingUpdaters.length;
      const value = updater(snapshot.getValue().value);
      await storage.setItem(key, encodeStoredValue(value));
      pendingUpdaters.splice(0, writtenUpdaterCount);
      publishSnapshot({ savedValue: value, hasUnsavedChanges: false });
    });
  }

  /** Writes the changes that are so far only in memory. */
  async function flushChanges() {
    try {
      await commitValue((value) => value);
    } catch (error) {
      publishSnapshot({ hasUnsavedChanges: pendingUpdaters.length > 0 });
      throw error;
    }
  }

  /** Applies `updater` at once. If the write rejects, the next successful write includes it. */
  function updateValue(updater) {
    pendingUpdaters.push(updater);
    publishSnapshot();
    return flushChanges();
  }

  /** Reads the value unless it is loaded. A failure is reported by the snapshot's `status`. */
  function loadValue() {
    return mutex.runExclusive(ensureLoaded).catch(() => {});
  }

  return {
    getSnapshot: snapshot.getValue,
    subscribe: snapshot.subscribe,
    loadValue,
    updateValue,
    commitValue,
    flushChanges,
  };
}
