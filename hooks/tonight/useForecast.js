import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import {
  createForecastLoader,
  getBackoffMinutes,
  getRequestStatus,
} from '../../utils/forecast/forecastLoader';
import { summarizeForecast } from '../../utils/forecast/summarizeForecast';
import { MINUTE_MS } from '../../utils/math/duration';
import { FORECAST_CACHE_STORE, FORECAST_REFUSAL_STORE } from '../../utils/storage/forecastCache';
import { useClockTimeMs } from '../time/useClockTimeMs';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useSettings } from '../useSettings';
import { useStore, useStoredValue } from '../useStore';

const ForecastLoaderContext = createContext(null);

/** Provides one forecast loader, so that a pending request or retry delay outlives the screens. */
export function ForecastProvider({ children }) {
  const { forecastSource, clock } = useServices();
  const store = useStore(FORECAST_CACHE_STORE);
  const refusalStore = useStore(FORECAST_REFUSAL_STORE);
  const [loader] = useState(() =>
    createForecastLoader({ forecastSource, clock, store, refusalStore })
  );
  return <ForecastLoaderContext value={loader}>{children}</ForecastLoaderContext>;
}

/**
 * Returns `{ forecastStatus, summary, backoffMinutes, retryRequest }` for `observer`, and requests
 * a forecast when the cache has no current one. `forecastStatus` is 'off', 'current' or a result of
 * `getRequestStatus`. `summary` (see `summarizeForecast`) is null or expired unless
 * `forecastStatus` is 'current'.
 */
export function useForecast(observer) {
  const { cloudSharing, hasCompletedFirstRun } = useSettings();
  const isForeground = useIsForeground();
  const timeMs = useClockTimeMs(MINUTE_MS);
  const { value: cache, status: cacheStatus } = useStoredValue(FORECAST_CACHE_STORE);
  const { status: refusalStatus } = useStoredValue(FORECAST_REFUSAL_STORE);
  const loader = useContext(ForecastLoaderContext);
  const request = useSyncExternalStore(loader.subscribe, loader.getRequest);

  const summary = useMemo(
    () => (cloudSharing ? summarizeForecast(cache, observer, timeMs) : null),
    [cache, cloudSharing, observer, timeMs]
  );
  const needsRefresh = summary === null || summary.isExpired;
  const areStoresLoaded = cacheStatus !== 'loading' && refusalStatus !== 'loading';
  const canRequest = cloudSharing && hasCompletedFirstRun && isForeground && areStoresLoaded;
  const { roundedLat, roundedLon } = observer;

  // `request` and `timeMs` are not dependencies, so a failure is not retried by a timer.
  useEffect(() => {
    if (canRequest && needsRefresh) loader.requestForecastIfDue({ roundedLat, roundedLon });
  }, [canRequest, loader, needsRefresh, roundedLat, roundedLon]);

  function getForecastStatus() {
    if (!cloudSharing) return 'off';
    return needsRefresh ? getRequestStatus(request, observer, timeMs) : 'current';
  }

  return {
    forecastStatus: getForecastStatus(),
    summary,
    backoffMinutes: getBackoffMinutes(request, timeMs),
    retryRequest() {
      if (canRequest) loader.requestForecast(observer);
    },
  };
}
