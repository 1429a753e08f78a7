import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android writes a value larger than its 2 MB cursor window, but cannot read it back. */
const MAX_VALUE_BYTES = 1.9e6;

/** A persistent key-value store of strings. `getItem` resolves to null for a missing `key`. */
export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),

  async setItem(key, text) {
    const { byteLength } = new TextEncoder().encode(text);
    if (byteLength > MAX_VALUE_BYTES) {
      throw new RangeError(`Value of key=${key} has ${byteLength} bytes; limit=${MAX_VALUE_BYTES}`);
    }
    await AsyncStorage.setItem(key, text);
  },
};
