import { computeJ2000ToEnu } from './skyRotation';
import { toEquatorialDirection, toHorizontalCoordinates } from '../math/direction';
import { transformVector } from '../math/matrix';

/**
 * Returns `{ directionEnu, altitudeDeg, azimuthDeg }`, without refraction, for `coordinates`, a
 * J2000 `{ raDeg, decDeg }`.
 */
export function computeFixedPosition(coordinates, observer, timeMs) {
  const j2000ToEnu = computeJ2000ToEnu(observer, timeMs);
  const directionEnu = transformVector(j2000ToEnu, toEquatorialDirection(coordinates));
  const { altitudeDeg, azimuthDeg } = toHorizontalCoordinates(directionEnu);
  return { directionEnu, altitudeDeg, azimuthDeg };
}
