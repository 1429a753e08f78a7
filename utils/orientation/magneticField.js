import { model as createMagneticModel } from 'geomagnetism';

import { clampValue } from '../math/scalar';

// The interval that geomagnetism's models cover. Outside it the library throws or, with
// `allowOutOfBoundsModel`, logs an error and extrapolates without limit. Declination typically
// drifts by 0.1° to 0.2° a year, so the nearest covered date stays well within compass error.
const MODEL_START_TIME_MS = Date.UTC(2015, 0, 1);
const MODEL_END_TIME_MS = Date.UTC(2029, 10, 1);

const NANOTESLA_PER_MICROTESLA = 1000;
const METERS_PER_KM = 1000;

/**
 * Returns the World Magnetic Model's field at the observer: declination (east positive),
 * inclination (down positive) and intensity. `timeMs` is the real time, never a chosen one.
 */
export function computeMagneticField({ lat, lon, elevationM = 0 }, timeMs) {
  const date = new Date(clampValue(timeMs, MODEL_START_TIME_MS, MODEL_END_TIME_MS));
  const field = createMagneticModel(date).point([lat, lon, elevationM / METERS_PER_KM]);
  return {
    declinationDeg: field.decl,
    inclinationDeg: field.incl,
    intensityMicrotesla: field.f / NANOTESLA_PER_MICROTESLA,
  };
}
