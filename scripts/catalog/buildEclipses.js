const {
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} = require('astronomy-engine');

const START_DATE = new Date('1900-01-01T00:00Z');
const END_DATE = new Date('2101-01-01T00:00Z');
const MINUTE_MS = 60000;

function listEclipses(findFirstEclipse, findNextEclipse) {
  const rows = [];
  let eclipse = findFirstEclipse(START_DATE);
  while (eclipse.peak.date < END_DATE) {
    const peakTimeMs = Math.round(eclipse.peak.date.getTime() / MINUTE_MS) * MINUTE_MS;
    rows.push({ peakTimeMs, type: eclipse.kind });
    eclipse = findNextEclipse(eclipse.peak);
  }
  return rows;
}

/**
 * Returns the approximate peak and the global type of every eclipse of 1900–2100 in time order,
 * keyed by output file name. A hybrid solar eclipse has the type that it shows at its peak.
 */
function buildEclipses() {
  return {
    'eclipses.json': {
      lunar: listEclipses(SearchLunarEclipse, NextLunarEclipse),
      solar: listEclipses(SearchGlobalSolarEclipse, NextGlobalSolarEclipse),
    },
  };
}

module.exports = { buildEclipses };
