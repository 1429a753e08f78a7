import { Linking } from 'react-native';

function getPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

/**
 * Adapts a pair of Expo permission functions. A status is 'undetermined', 'granted', 'denied', or
 * 'blocked' when only the system settings can grant the permission.
 */
export function createPermissionMethods(getResponse, requestResponse) {
  return {
    getPermission: async () => getPermissionStatus(await getResponse()),
    requestPermission: async () => getPermissionStatus(await requestResponse()),
    openSystemSettings: () => Linking.openSettings(),
  };
}
