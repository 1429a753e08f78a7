import * as v from 'valibot';

import { roundToTenth } from '../math/scalar';

export const COORDINATE_LIMITS_DEG = { lat: 90, lon: 180 };

function createCoordinateSchema(limitDeg) {
  return v.pipe(v.number(), v.minValue(-limitDeg), v.maxValue(limitDeg));
}

export const LATITUDE_SCHEMA = createCoordinateSchema(COORDINATE_LIMITS_DEG.lat);
export const LONGITUDE_SCHEMA = createCoordinateSchema(COORDINATE_LIMITS_DEG.lon);

/** Rounds `coordinateDeg` to 0.1°, about 10 km. The result is never -0. */
export function roundCoordinate(coordinateDeg) {
  return roundToTenth(coordinateDeg);
}

/**
 * Returns the observer at `lat` and `lon`. `source` is 'gps' or 'manual'. `elevationM` is 0: a
 * coarse fix has none, and 1 km moves the Moon by less than 1″ and the station by about 0.1°.
 */
export function createObserver({ lat, lon, source, fixTime = null }) {
  return {
    lat,
    lon,
    roundedLat: roundCoordinate(lat),
    roundedLon: roundCoordinate(lon),
    elevationM: 0,
    source,
    fixTime,
  };
}
