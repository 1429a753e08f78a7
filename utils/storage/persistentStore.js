import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import { ignoreLoggedError } from '../logging/serviceErrors';
import { createObservable } from '../observable';
import { decodeStoredValue, encodeStoredValue, getStorageKey } from './storedFormat';

const READ_TIMEOUT_MS = 5000;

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
 * @param definition `{ name, schema, defaultValue, recoverValue, redactText }`. The last two are
 *   optional and receive unreadable text: `recoverValue` returns its usable part, and `redactText`
 *   returns the text to back up.
 */
export function createPersistentStore(storage, definition) {
  const { name, schema, defaultValue } = definition;
  const { recoverValue = () => defaultValue, redactText = (text) => text } = definition;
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
  let textToBackUp = null;

  function publishSnapshot(changes) {
    const fields = { ...snapshot.getValue(), ...changes };
    const value = pendingUpdaters.reduce((result, updater) => updater(result), fields.savedValue);
    snapshot.setValue({ ...fields, value });
  }

  async function writeValue(value) {
    if (textToBackUp !== null) {
      await backUpUnreadableText(storage, key, textToBackUp);
      textToBackUp = null;
    }
    await storage.setItem(key, encodeStoredValue(value));
  }

  async function readValue() {
    const text = await pTimeout(storage.getItem(key), { milliseconds: READ_TIMEOUT_MS });
    const value = text === null ? defaultValue : decodeStoredValue(text, schema);
    if (value !== undefined) return { value, wasCorrupt: false };

    textToBackUp = redactText(text);
    const recoveredValue = recoverValue(text);
    // With full storage, `recoveredValue` still loads, and the next write repeats the backup.
    await writeValue(recoveredValue).catch(ignoreLoggedError);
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
      await writeValue(value);
      pendingUpdaters.splice(0, writtenUpdaterCount);
      publishSnapshot({ savedValue: value, hasUnsavedChanges: false });
    });
  }

  /** Writes the pending updates. Rejects if the write fails. */
  async function flushChanges() {
    try {
      await commitValue((value) => value);
    } catch (error) {
      publishSnapshot({ hasUnsavedChanges: pendingUpdaters.length > 0 });
      throw error;
    }
  }

  /** Applies `updater` synchronously. If the write rejects, the update stays pending. */
  function updateValue(updater) {
    pendingUpdaters.push(updater);
    publishSnapshot();
    return flushChanges();
  }

  /** Reads the value unless `status` is 'ready'. Never rejects: a failure sets 'readFailed'. */
  function loadValue() {
    return mutex.runExclusive(ensureLoaded).catch(ignoreLoggedError);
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
