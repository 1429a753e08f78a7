/**
 * The fakes' parameters. In a browser each field is a query parameter; see docs/development.md.
 */
export const DEFAULT_SCENARIO = {
  // London, when Jupiter is up and Venus is down.
  timeUtc: '2027-01-07T22:00:00Z',
  lat: 51.5,
  lon: -0.1,
  skipFirstRun: false,
  nightMode: false,
  reduceMotion: false,
  screenReader: false,
  /** 'granted', 'denied' or 'failing' */
  camera: 'granted',
  /** 'granted', 'denied' or 'failing' */
  location: 'granted',
  /** 'deviceMotion', 'compass' or 'none' */
  sensors: 'deviceMotion',
  compassBiasDeg: 0,
  compassDisturbed: false,
  /** 'canned' or 'failing' */
  orbitalData: 'canned',
  /** 'clear', 'cloudy', 'failing', 'refused' or 'clockMismatch' */
  forecast: 'clear',
  /** 'unlocked', 'locked' or 'failing' */
  purchase: 'unlocked',
  /** 'working' or 'full' */
  storage: 'working',
  /** 'granted' or 'denied' */
  gallery: 'granted',
};

const PARSERS_BY_TYPE = {
  boolean: (text) => text === '1' || text === 'true',
  number: Number,
  string: String,
};

/** Returns DEFAULT_SCENARIO with the fields that the URL query `queryText` sets. */
export function parseScenario(queryText) {
  const query = new URLSearchParams(queryText);
  return Object.fromEntries(
    Object.entries(DEFAULT_SCENARIO).map(([name, defaultValue]) => [
      name,
      query.has(name) ? PARSERS_BY_TYPE[typeof defaultValue](query.get(name)) : defaultValue,
    ])
  );
}
