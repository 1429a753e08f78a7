import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { createForecastLoader } from '../../utils/forecast/forecastLoader';
import { isSameArea, summarizeForecast } from '../../utils/forecast/summarizeForecast';
import { MINUTE_MS } from '../../utils/math/duration';
import { FORECAST_CACHE_STORE } from '../../utils/storage/forecastCache';
import { useClockTimeMs } from '../time/useClockTimeMs';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useSettings } from '../useSettings';
import { useStoredValue } from '../useStore';

/** Screens that share a cache share a loader, which remembers a failure after they close. */
const loadersByStore = new WeakMap();

function getLoader(store, { forecastSource, clock }) {
  if (!loadersByStore.has(store)) {
    loadersByStore.set(store, createForecastLoader({ forecastSource, clock, store }));
  }
  return loadersByStore.get(store);
}

function getForecastStatus({ cloudSharing, needsRefresh, hasFailed }) {
  if (!cloudSharing) return 'off';
  if (!needsRefresh) return 'current';
  return hasFailed ? 'failed' : 'loading';
}

/**
 * Returns `{ forecastStatus, summary, retryRequest }` for `observer`, and requests a forecast when
 * the cache has no current one. `forecastStatus` is 'off', 'loading', 'failed' or 'current'.
 * `summary` (see `summarizeForecast`) is null or expired unless the status is 'current'.
 */
export function useForecast(observer) {
  const { cloudSharing, hasCompletedFirstRun } = useSettings();
  const isForeground = useIsForeground();
  const timeMs = useClockTimeMs(MINUTE_MS);
  const { value: cache, status, store } = useStoredValue(FORECAST_CACHE_STORE);
  const loader = getLoader(store, useServices());
  const request = useSyncExternalStore(loader.subscribe, loader.getRequest);

  const summary = useMemo(
    () => (cloudSharing ? summarizeForecast(cache, observer, timeMs) : null),
    [cache, cloudSharing, observer, timeMs]
  );
  const needsRefresh = summary === null || summary.isExpired;
  const canRequest = cloudSharing && hasCompletedFirstRun && isForeground && status !== 'loading';
  const { roundedLat, roundedLon } = observer;

  // Neither a failure nor a clock tick changes these dependencies, so a failure is not retried.
  useEffect(() => {
    if (canRequest && needsRefresh) loader.requestForecastIfDue({ roundedLat, roundedLon });
  }, [canRequest, loader, needsRefresh, roundedLat, roundedLon]);

  const hasFailed = isSameArea(request, observer) && request.status === 'failed';
  return {
    forecastStatus: getForecastStatus({ cloudSharing, needsRefresh, hasFailed }),
    summary,
    retryRequest() {
      if (canRequest) loader.requestForecast(observer);
    },
  };
}
