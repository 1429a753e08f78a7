import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * Returns PUBLISHER_VALUES of app.config.js, the app's `version`, and this platform's `storeUrl`.
 * On iOS `playStoreUrl` is null, because App Store review rejects references to other platforms.
 */
export function readConfig() {
  const { version, extra } = Constants.expoConfig;
  if (Platform.OS === 'ios') {
    return { ...extra, version, storeUrl: extra.appStoreUrl, playStoreUrl: null };
  }
  return { ...extra, version, storeUrl: extra.playStoreUrl };
}
