const {
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} = require('astronomy-engine');

const START_DATE = new Date('1900-01-01T00:00Z');
const END_DATE = new Date('2101-01-01T00:00Z');
const MINUTE_MS = 60000;

function listPeakTimesMs(findFirstEclipse, findNextEclipse) {
  const peakTimesMs = [];
  let eclipse = findFirstEclipse(START_DATE);
  while (eclipse.peak.date < END_DATE) {
    peakTimesMs.push(Math.round(eclipse.peak.date.getTime() / MINUTE_MS) * MINUTE_MS);
    eclipse = findNextEclipse(eclipse.peak);
  }
  return peakTimesMs;
}

/**
 * Returns the approximate peak time of every eclipse of 1900–2100 in ascending order, keyed by
 * output file name. The app computes each eclipse's type for the observer's location.
 */
function buildEclipses() {
  return {
    'eclipses.json': {
      lunarPeakTimesMs: listPeakTimesMs(SearchLunarEclipse, NextLunarEclipse),
      solarPeakTimesMs: listPeakTimesMs(SearchGlobalSolarEclipse, NextGlobalSolarEclipse),
    },
  };
}

module.exports = { buildEclipses };
