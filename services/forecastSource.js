import { fetchText } from './httpClient';
import { parseForecast } from '../utils/forecast/parseForecast';
import { roundCoordinate } from '../utils/location/observer';

/** Rounds `coordinateDeg` to 0.1°, so that no caller can send more precision or "-0.0". */
function formatCoordinate(coordinateDeg) {
  return roundCoordinate(coordinateDeg).toFixed(1);
}

/**
 * Returns `{ get(roundedLat, roundedLon) }`, which resolves to 24 hourly `{ time, cloudPct }` from
 * MET Norway's Locationforecast 2.0, or from a proxy of it, at `config.forecastUrl`.
 */
export function createForecastSource({ config, clock }) {
  // MET Norway rejects a generic User-Agent. This value contains no device identifier.
  const headers = { 'User-Agent': `Upyonder/${config.version} ${config.forecastContact}`.trim() };
  return {
    async get(roundedLat, roundedLon) {
      const params = { lat: formatCoordinate(roundedLat), lon: formatCoordinate(roundedLon) };
      const responseBody = await fetchText(config.forecastUrl, { params, headers });
      return parseForecast(responseBody, clock.getTimeMs());
    },
  };
}
