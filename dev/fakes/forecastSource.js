import { listHourTimesMs } from '../../utils/forecast/hourTimes';
import { ClockMismatchError } from '../../utils/forecast/parseForecast';
import { HOUR_MS } from '../../utils/math/duration';

/** Cloud cover for 24 hours from the current one, by the scenario's `forecast`. */
const CLOUD_PCT_SERIES = {
  clear: [
    24, 12, 5, 0, 0, 8, 18, 36, 52, 64, 78, 90, 100, 96, 84, 70, 58, 44, 34, 26, 20, 28, 42, 55,
  ],
  cloudy: [
    88, 94, 100, 100, 97, 90, 82, 76, 80, 91, 100, 100, 95, 86, 72, 60, 54, 62, 75, 84, 92, 98, 100,
    96,
  ],
};

/** Returns a forecast source that resolves or rejects according to `scenario.forecast`. */
export function createFakeForecastSource(scenario, clock) {
  return {
    async get() {
      if (scenario.forecast === 'failing') throw new Error('Simulated forecast network failure');
      if (scenario.forecast === 'refused') {
        throw Object.assign(new Error('Simulated forecast status 429'), { status: 429 });
      }
      if (scenario.forecast === 'clockMismatch') throw new ClockMismatchError(-2 * HOUR_MS);
      return listHourTimesMs(clock.getTimeMs()).map((timeMs, index) => ({
        time: new Date(timeMs).toISOString(),
        cloudPct: CLOUD_PCT_SERIES[scenario.forecast][index],
      }));
    },
  };
}
