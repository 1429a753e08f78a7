import { SETTINGS_STORE } from '../../utils/storage/settings';
import {
  decodeStoredValue,
  encodeStoredValue,
  getStorageKey,
} from '../../utils/storage/storedFormat';

const SETTINGS_KEY = getStorageKey(SETTINGS_STORE.name);

/** Returns a storage service over `textsByKey`, which is a plain object or `localStorage`. */
export function createFakeStorage(scenario, textsByKey) {
  return {
    getItem: async (key) => textsByKey[key] ?? null,
    async setItem(key, text) {
      if (scenario.storage === 'full') throw new Error(`Simulated full storage for key=${key}`);
      textsByKey[key] = text;
    },
  };
}

/** Returns the settings in `textsByKey`, or undefined if it has no readable ones. */
export function readStoredSettings(textsByKey) {
  return decodeStoredValue(textsByKey[SETTINGS_KEY], SETTINGS_STORE.schema);
}

/** Merges `changes` into the settings in `textsByKey`, before the app starts. */
export function writeStoredSettings(textsByKey, changes) {
  const settings = readStoredSettings(textsByKey) ?? SETTINGS_STORE.defaultValue;
  textsByKey[SETTINGS_KEY] = encodeStoredValue({ ...settings, ...changes });
}
