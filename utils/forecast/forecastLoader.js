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
 * `store` unchanged. `refusalStore` holds the start of the back-off, and must have been loaded
 * before a request. An `area` is `{ roundedLat, roundedLon }`.
 *
 * `getRequest()` returns the latest request as `{ roundedLat, roundedLon, timeMs, status }`, or
 * null if there is none or it succeeded. During a back-off it can lack the coordinates.
 */
export function createForecastLoader({ forecastSource, clock, store, refusalStore }) {
  const latestRequest = createObservable(null);

  function storeForecast({ roundedLat, roundedLon, timeMs }, hours) {
    const cache = { roundedLat, roundedLon, fetchedAt: new Date(timeMs).toISOString(), hours };
    // `updateValue` keeps `cache` in memory if the write fails.
    store.updateValue(() => cache).catch(ignoreLoggedError);
  }

  function storeRefusal({ timeMs }) {
    refusalStore.updateValue(() => new Date(timeMs).toISOString()).catch(ignoreLoggedError);
  }

  function getStoredRefusal() {
    const refusedAt = refusalStore.getSnapshot().value;
    return refusedAt === null ? null : { timeMs: Date.parse(refusedAt), status: 'refused' };
  }

  /** Requests the forecast for `area`, except during a back-off. */
  async function requestForecast({ roundedLat, roundedLon }) {
    const timeMs = clock.getTimeMs();
    const refusal = getStoredRefusal();
    if (getBackoffMinutes(refusal, timeMs) > 0) {
      latestRequest.setValue(refusal);
      return;
    }

    const request = { roundedLat, roundedLon, timeMs, status: 'loading' };
    latestRequest.setValue(request);
    try {
      const hours = await forecastSource.get(roundedLat, roundedLon);
      if (latestRequest.getValue() !== request) return;
      storeForecast(request, hours);
      latestRequest.setValue(null);
    } catch (error) {
      const status = classifyError(error);
      if (status === 'refused') storeRefusal(request);
      if (latestRequest.getValue() === request) latestRequest.setValue({ ...request, status });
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
