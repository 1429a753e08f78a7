import { MINUTE_MS } from '../math/duration';
import { createObservable } from '../observable';
import { isSameArea } from './summarizeForecast';

/** For this long after a failure, only the user can repeat the request. */
const RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Returns the object that requests forecasts and writes them to `store`. A failed request leaves
 * the store unchanged. An `area` is `{ roundedLat, roundedLon }`.
 *
 * `getRequest()` returns the latest request as `{ roundedLat, roundedLon, timeMs, status }`, where
 * `status` is 'pending' or 'failed', or null if there is none or it succeeded.
 */
export function createForecastLoader({ forecastSource, clock, store }) {
  const latestRequest = createObservable(null);

  async function requestForecast({ roundedLat, roundedLon }) {
    const request = { roundedLat, roundedLon, timeMs: clock.getTimeMs(), status: 'pending' };
    latestRequest.setValue(request);
    const hours = await forecastSource.get(roundedLat, roundedLon).catch(() => null);
    if (latestRequest.getValue() !== request) return;

    if (hours) {
      const fetchedAt = new Date(request.timeMs).toISOString();
      // After a failed write, the value in memory is still used.
      store.updateValue(() => ({ roundedLat, roundedLon, fetchedAt, hours })).catch(() => {});
    }
    latestRequest.setValue(hours ? null : { ...request, status: 'failed' });
  }

  /** Makes no request if one for `area` is pending or has just failed. */
  async function requestForecastIfDue(area) {
    const request = latestRequest.getValue();
    const isRecent =
      isSameArea(request, area) && Math.abs(clock.getTimeMs() - request.timeMs) < RETRY_DELAY_MS;
    if (!isRecent) await requestForecast(area);
  }

  return {
    requestForecast,
    requestForecastIfDue,
    getRequest: latestRequest.getValue,
    subscribe: latestRequest.subscribe,
  };
}
