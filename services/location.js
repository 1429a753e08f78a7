import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import { createPermissionMethods } from './permission';

/** `getCurrentPositionAsync` has no timeout option and can stay pending on both platforms. */
const POSITION_REQUEST_TIMEOUT_MS = 10000;

function convertToFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    fixTime: new Date(timestamp).toISOString(),
  };
}

/** The coarse device location. A fix is `{ lat, lon, fixTime }`. */
export const location = {
  ...createPermissionMethods(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync
  ),

  /** Resolves to the fix that the system has cached, or null. */
  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position && convertToFix(position);
  },

  /** Resolves to a new fix, or rejects after POSITION_REQUEST_TIMEOUT_MS. */
  async getCurrentFix() {
    const request = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
    return convertToFix(await pTimeout(request, { milliseconds: POSITION_REQUEST_TIMEOUT_MS }));
  },
};
