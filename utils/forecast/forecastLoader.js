import { ignoreLoggedError } from '../logging/serviceErrors';
import { MINUTE_MS } from '../math/duration';
import { createObservable } from '../observable';

/** Minimum interval between automatic requests for one area after a failure. */
const MIN_RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** MET Norway requires a back-off after these HTTP statuses. */
const REFUSAL_STATUSES = [403, 429];
const BACKOFF_MINUTES = 15;

/** Tests whether `request`, which may be null, has the `roundedLat` and `roundedLon` of `area`. */
function isSameArea(request, area) {
  return request?.roundedLat === area.roundedLat && request?.roundedLon === area.roundedLon;
}

function classifyError(error) {
  if (REFUSAL_STATUSES.includes(error.status)) return 'refused';
  return error.code === 'clockMismatch' ? 'clockMismatch' : 'failed';
}

/** Returns the whole minutes of back-off that remain at `timeMs` after `request`, or 0. */
export function getBackoffMinutes(request, timeMs) {
  if (request?.status !== 'refused') return 0;
  const elapsedMinutes = Math.floor(Math.abs(timeMs - request.timeMs) / MINUTE_MS);
  return Math.max(BACKOFF_MINUTES - elapsedMinutes, 0);
}

/**
 * Returns 'loading', 'refused', 'clockMismatch' or 'failed' for an `area` that has no current
 * forecast, given the latest `request`. 'refused' applies to every area until the back-off ends.
 */
export function getRequestStatus(request, area, timeMs) {
  if (request?.status === 'refused') {
    return getBackoffMinutes(request, timeMs) > 0 ? 'refused' : 'failed';
  }
  return isSameArea(request, area) ? request.status : 'loading';
}

/**
 * Returns a loader that requests forecasts and writes them to `store`. A failed request leaves
 * `store` unchanged. An `area` is `{ roundedLat, roundedLon }`.
 *
 * `getRequest()` returns the latest request as `{ roundedLat, roundedLon, timeMs, status }`, or
 * null if there is none or it succeeded.
 */
export function createForecastLoader({ forecastSource, clock, store }) {
  const latestRequest = createObservable(null);

  function storeForecast({ roundedLat, roundedLon, timeMs }, hours) {
    const cache = { roundedLat, roundedLon, fetchedAt: new Date(timeMs).toISOString(), hours };
    // `updateValue` keeps `cache` in memory if the write fails.
    store.updateValue(() => cache).catch(ignoreLoggedError);
  }

  /** Requests the forecast for `area`, except during a back-off. */
  async function requestForecast({ roundedLat, roundedLon }) {
    const timeMs = clock.getTimeMs();
    if (getBackoffMinutes(latestRequest.getValue(), timeMs) > 0) return;

    const request = { roundedLat, roundedLon, timeMs, status: 'loading' };
    latestRequest.setValue(request);
    try {
      const hours = await forecastSource.get(roundedLat, roundedLon);
      if (latestRequest.getValue() !== request) return;
      storeForecast(request, hours);
      latestRequest.setValue(null);
    } catch (error) {
      if (latestRequest.getValue() !== request) return;
      latestRequest.setValue({ ...request, status: classifyError(error) });
    }
  }

  /** Calls `requestForecast` unless a request for `area` is pending or failed within 5 min. */
  async function requestForecastIfDue(area) {
    const request = latestRequest.getValue();
    const isRecent =
      isSameArea(request, area) &&
      Math.abs(clock.getTimeMs() - request.timeMs) < MIN_RETRY_INTERVAL_MS;
    if (!isRecent) await requestForecast(area);
  }

  return {
    requestForecast,
    requestForecastIfDue,
    getRequest: latestRequest.getValue,
    subscribe: latestRequest.subscribe,
  };
}
