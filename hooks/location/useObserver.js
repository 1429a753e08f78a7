import { createContext, useContext, useMemo } from 'react';

import { useDeviceFix } from './useDeviceFix';
import { createObserver } from '../../utils/location/observer';
import { usePermissions } from '../usePermissions';
import { useSettings } from '../useSettings';

const ObserverContext = createContext(null);

function selectDeviceStatus(permissionStatus, { fix, isExpired, hasFailed }) {
  if (permissionStatus === 'loading') return 'locating';
  if (permissionStatus !== 'granted') return 'noPermission';
  if (fix && !isExpired) return hasFailed ? 'stale' : 'ready';
  if (!hasFailed) return 'locating';
  return fix ? 'expired' : 'noFix';
}

/** Derives `observer` from the device fix or, if `locationMode` is 'manual', from the settings. */
export function ObserverProvider({ children }) {
  const { locationMode, manualLat, manualLon } = useSettings();
  const permissionStatus = usePermissions().locationPermission.status;
  const isManual = locationMode === 'manual';
  const deviceFix = useDeviceFix(!isManual && permissionStatus === 'granted');
  const { fix, retryFix, confirmFix } = deviceFix;

  const manualStatus = manualLat === null || manualLon === null ? 'unset' : 'ready';
  const locationStatus = isManual ? manualStatus : selectDeviceStatus(permissionStatus, deviceFix);
  const hasObserver = locationStatus === 'ready' || locationStatus === 'stale';

  const observer = useMemo(() => {
    if (!hasObserver) return null;
    if (isManual) return createObserver({ lat: manualLat, lon: manualLon, source: 'manual' });
    return createObserver({ ...fix, source: 'gps' });
  }, [fix, hasObserver, isManual, manualLat, manualLon]);

  const value = useMemo(
    () => ({ observer, locationStatus, fix, retryFix, confirmFix }),
    [observer, locationStatus, fix, retryFix, confirmFix]
  );
  return <ObserverContext value={value}>{children}</ObserverContext>;
}

/**
 * Returns `{ observer, locationStatus }`, and `fix`, `retryFix` and `confirmFix` of `useDeviceFix`.
 * With an `observer`, `locationStatus` is 'ready', or 'stale' if the latest request failed. Without
 * one it is 'locating', 'noPermission', 'noFix', 'unset', or 'expired' before `confirmFix()`.
 */
export function useObserver() {
  return useContext(ObserverContext);
}
