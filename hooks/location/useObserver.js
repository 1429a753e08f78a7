import { createContext, useContext, useMemo } from 'react';

import { useDeviceFix } from './useDeviceFix';
import { createObserver } from '../../utils/location/observer';
import { usePermissions } from '../usePermissions';
import { useSettings, useUpdateSettings } from '../useSettings';

const ObserverContext = createContext(null);

function getLocationStatus({ observer, isManual, permissionStatus, hasFailed }) {
  if (observer) return hasFailed ? 'stale' : 'ready';
  if (isManual) return 'unset';
  if (hasFailed) return 'noFix';
  return ['loading', 'granted'].includes(permissionStatus) ? 'locating' : 'noPermission';
}

/** Derives the observer from the device location or the manual coordinates. */
export function ObserverProvider({ children }) {
  const { locationMode, manualLat, manualLon } = useSettings();
  const permissionStatus = usePermissions().locationPermission.status;
  const isManual = locationMode === 'manual';
  const { fix, hasFailed, retryFix } = useDeviceFix(!isManual && permissionStatus === 'granted');

  const observer = useMemo(() => {
    if (!isManual) return fix && createObserver({ ...fix, source: 'gps' });
    if (manualLat === null || manualLon === null) return null;
    return createObserver({ lat: manualLat, lon: manualLon, source: 'manual' });
  }, [fix, isManual, manualLat, manualLon]);

  const locationStatus = getLocationStatus({ observer, isManual, permissionStatus, hasFailed });
  const value = useMemo(
    () => ({ observer, locationStatus, retryFix }),
    [observer, locationStatus, retryFix]
  );
  return <ObserverContext value={value}>{children}</ObserverContext>;
}

/**
 * Returns `{ observer, locationStatus, retryFix }`. With an observer, `locationStatus` is 'ready',
 * or 'stale' if a new fix failed. Without one it is 'locating', 'noPermission', 'noFix' or 'unset'.
 */
export function useObserver() {
  return useContext(ObserverContext);
}

/**
 * Returns `selectDeviceLocation()`, which also requests the permission. Call it only from a tap.
 */
export function useSelectDeviceLocation() {
  const updateSettings = useUpdateSettings();
  const { locationPermission } = usePermissions();
  return function selectDeviceLocation() {
    updateSettings({ locationMode: 'device' });
    locationPermission.requestAccess();
  };
}
