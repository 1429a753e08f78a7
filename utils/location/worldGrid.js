// The world grid is an equirectangular map of `size`, which is `{ width, height }`.
import { clampValue } from '../math/scalar';

/** Returns the map position `{ x, y }`, in pt, of `lat` and `lon`. */
export function toGridPoint({ lat, lon }, { width, height }) {
  return { x: ((lon + 180) / 360) * width, y: ((90 - lat) / 180) * height };
}

/** Returns `{ lat, lon }` at `x` and `y`, in whole degrees because 1° is about 1 pt on the map. */
export function toGridCoordinates({ x, y }, { width, height }) {
  return {
    lat: Math.round(90 - 180 * clampValue(y / height, 0, 1)),
    lon: Math.round(360 * clampValue(x / width, 0, 1) - 180),
  };
}
