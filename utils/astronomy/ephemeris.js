// Each coordinate is Σ Tⁿ · amplitude · cos(phase + frequency · T), with T in Julian centuries.
// A series holds one flat `[amplitude, phase, frequency, ...]` array per power n, largest term
// first.
import EPHEMERIS from '../../assets/data/ephemeris.json';

const VALUES_PER_TERM = 3;

function evaluateSeries(series, centuries, maxTermCount) {
  // A local `cos` avoids one lookup of the global `Math` per term on Hermes.
  const { cos, min } = Math;
  let sum = 0;
  for (let power = series.length - 1; power >= 0; power--) {
    const terms = series[power];
    const endIndex = min(terms.length, maxTermCount * VALUES_PER_TERM);
    sum *= centuries;
    for (let index = 0; index < endIndex; index += VALUES_PER_TERM) {
      sum += terms[index] * cos(terms[index + 1] + terms[index + 2] * centuries);
    }
  }
  return sum;
}

/**
 * Returns the geometric position in AU, in the mean ecliptic frame of date: heliocentric for
 * `'earth'` and the planets, geocentric for `'moon'`. `maxTermCount` limits the terms per power.
 */
export function computeEclipticPosition(bodyId, centuries, maxTermCount = Infinity) {
  const { longitude, latitude, distance, meanDistanceAu } = EPHEMERIS[bodyId];
  const longitudeRad = evaluateSeries(longitude, centuries, maxTermCount);
  const latitudeRad = evaluateSeries(latitude, centuries, maxTermCount);
  const distanceAu = evaluateSeries(distance, centuries, maxTermCount) * meanDistanceAu;
  const planeDistanceAu = distanceAu * Math.cos(latitudeRad);
  return {
    x: planeDistanceAu * Math.cos(longitudeRad),
    y: planeDistanceAu * Math.sin(longitudeRad),
    z: distanceAu * Math.sin(latitudeRad),
  };
}
