import { createContext, useContext, useEffect, useMemo, useRef } from 'react';

import { useClockTimeMs } from './time/useClockTimeMs';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useStoredValue } from './useStore';
import { getSkyObject } from '../utils/catalog/skyObjects';
import { ignoreLoggedError } from '../utils/logging/serviceErrors';
import { MINUTE_MS } from '../utils/math/duration';
import {
  getOrbitalDataStatus,
  isOrbitalRefreshDue,
  refreshOrbitalData,
} from '../utils/satellites/orbitalData';
import { createSatellites } from '../utils/satellites/satellites';
import { ORBITAL_DATA_STORE } from '../utils/storage/orbitalData';

const SatellitesContext = createContext(null);

/** Loads ORBITAL_DATA_STORE, and refreshes it in the foreground if `isOrbitalRefreshDue`. */
export function SatellitesProvider({ children }) {
  const services = useServices();
  const { hasCompletedFirstRun } = useSettings();
  const isForeground = useIsForeground();
  const timeMs = useClockTimeMs(MINUTE_MS);
  const { value: orbitalData, status, store } = useStoredValue(ORBITAL_DATA_STORE);
  const isRefreshingRef = useRef(false);
  const canRefresh = hasCompletedFirstRun && isForeground && status !== 'loading';

  useEffect(() => {
    if (!canRefresh || isRefreshingRef.current || !isOrbitalRefreshDue(orbitalData, timeMs)) return;
    isRefreshingRef.current = true;
    refreshOrbitalData(orbitalData, services, timeMs).then((refreshedData) => {
      isRefreshingRef.current = false;
      // `updateValue` keeps `refreshedData` in memory if the write fails.
      store.updateValue(() => refreshedData).catch(ignoreLoggedError);
    });
  }, [canRefresh, orbitalData, services, store, timeMs]);

  const { elements } = orbitalData;
  const orbitalDataStatus = getOrbitalDataStatus(elements, timeMs);
  const value = useMemo(
    () => ({
      satellites: orbitalDataStatus === 'current' ? createSatellites(elements) : [],
      orbitalDataStatus,
    }),
    [elements, orbitalDataStatus]
  );
  return <SatellitesContext value={value}>{children}</SatellitesContext>;
}

/**
 * Returns `{ satellites, orbitalDataStatus }`; see `getOrbitalDataStatus`. `satellites` is empty
 * unless the status is 'current'.
 */
export function useSatellites() {
  return useContext(SatellitesContext);
}

/** Returns `findSkyObject(objectId)`: the entry of `satellites` or of the catalogue, or null. */
export function useFindSkyObject() {
  const { satellites } = useSatellites();
  return (objectId) => satellites.find(({ id }) => id === objectId) ?? getSkyObject(objectId);
}
