import { HOUR_MS } from '../../utils/math/duration';

const HOURLY_ENTRY_COUNT = 56;
const ENTRY_COUNT = 86;

function getHourOffset(entryIndex) {
  return entryIndex + 5 * Math.max(0, entryIndex - HOURLY_ENTRY_COUNT + 1);
}

/**
 * Returns a body in the format of MET Norway's Locationforecast 2.0: 56 hourly entries from
 * `startUtc`, and then entries 6 h apart. `getCloudPct(hourOffset)` gives each entry's cloud cover.
 */
export function formatForecastResponse(startUtc, getCloudPct = () => 10) {
  const timeseries = Array.from({ length: ENTRY_COUNT }, (_, entryIndex) => {
    const hourOffset = getHourOffset(entryIndex);
    const time = new Date(Date.parse(startUtc) + hourOffset * HOUR_MS).toISOString();
    const details = {
      air_temperature: 17.6,
      cloud_area_fraction: getCloudPct(hourOffset),
      relative_humidity: 75.9,
    };
    return { time: time.replace('.000', ''), data: { instant: { details } } };
  });
  const meta = { updated_at: startUtc, units: { cloud_area_fraction: '%' } };
  return JSON.stringify({ type: 'Feature', properties: { meta, timeseries } });
}
