// A fix is a device location `{ lat, lon, fixTime }`, with `fixTime` in ISO 8601.
import { roundCoordinate } from './observer';
import { DAY_MS } from '../math/duration';

const MAX_FIX_AGE_MS = 7 * DAY_MS;

/** Returns `fix` rounded to 0.1°, the only precision that is stored and so reaches a backup. */
export function roundFix({ lat, lon, fixTime }) {
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon), fixTime };
}

/** Returns whether `lat` and `lon` are multiples of 0.1°. */
export function isFixRounded({ lat, lon }) {
  return lat === roundCoordinate(lat) && lon === roundCoordinate(lon);
}

/** Returns whether `fixTime` is over 7 days before `timeMs` or, after a clock change, after it. */
export function isFixExpired({ fixTime }, timeMs) {
  return Math.abs(timeMs - Date.parse(fixTime)) > MAX_FIX_AGE_MS;
}

/** Returns the fix with the later `fixTime`, or `fix` if they are equal. Either can be null. */
export function selectNewerFix(fix, otherFix) {
  if (!fix || !otherFix) return fix ?? otherFix;
  return Date.parse(fix.fixTime) >= Date.parse(otherFix.fixTime) ? fix : otherFix;
}
