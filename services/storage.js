import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. `getItem` resolves to null for an unused key. */
export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
};
