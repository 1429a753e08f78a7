// The world grid is an equirectangular map of `size`, which is `{ width, height }`.
import { clampValue } from '../math/scalar';

/** Returns the map position of `lat` and `lon`. */
export function toGridPoint({ lat, lon }, { width, height }) {
  return { x: ((lon + 180) / 360) * width, y: ((90 - lat) / 180) * height };
}

/** Returns the coordinates at a map position, in whole degrees because a degree is about 1 pt. */
export function toGridCoordinates({ x, y }, { width, height }) {
  return {
    lat: Math.round(90 - 180 * clampValue(y / height, 0, 1)),
    lon: Math.round(360 * clampValue(x / width, 0, 1) - 180),
  };
}
