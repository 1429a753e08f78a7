import { getSkyObject } from './skyObjects';
import { listBrightStars } from './starCatalog';
import { computeBodyPositions } from '../astronomy/bodyPosition';
import { isAboveHorizon } from '../astronomy/horizon';
import { computeJ2000ToEnu } from '../astronomy/skyRotation';
import { toEquatorialDirection, toHorizontalCoordinates } from '../math/direction';
import { transformVector } from '../math/matrix';

/** Shares one rotation matrix, which `computeObjectPosition` would compute for each star. */
function locateStars(stars, observer, timeMs) {
  const j2000ToEnu = computeJ2000ToEnu(observer, timeMs);
  return stars.map((skyObject) => {
    const directionEnu = transformVector(j2000ToEnu, toEquatorialDirection(skyObject));
    const { altitudeDeg, azimuthDeg } = toHorizontalCoordinates(directionEnu);
    const isUp = isAboveHorizon({ altitudeDeg });
    return {
      skyObject,
      position: { directionEnu, altitudeDeg, azimuthDeg, magnitude: skyObject.mag, isUp },
    };
  });
}

function locateMoonAndPlanets(observer, timeMs) {
  return computeBodyPositions(observer, timeMs)
    .filter(({ id }) => id !== 'sun')
    .map((position) => ({
      skyObject: getSkyObject(position.id),
      position: { ...position, isUp: isAboveHorizon(position) },
    }));
}

/** Returns `{ skyObject, position }` for the Moon, the planets and the stars to `maxMagnitude`. */
export function listBrightObjects({ observer, timeMs, maxMagnitude }) {
  const stars = listBrightStars(maxMagnitude);
  return [...locateMoonAndPlanets(observer, timeMs), ...locateStars(stars, observer, timeMs)];
}
