import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * Returns the publisher values of app.config.js, the app version, and this platform's `storeUrl`.
 */
export function readConfig() {
  const { version, extra } = Constants.expoConfig;
  const storeUrl = (Platform.OS === 'ios' && extra.appStoreUrl) || extra.playStoreUrl;
  return { ...extra, version, storeUrl };
}
