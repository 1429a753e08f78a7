import { getSkyObject } from './skyObjects';
import { getStar, STAR_CATALOG } from './starCatalog';
import { computeBodyPositions } from '../astronomy/bodyPosition';
import { isAboveHorizon } from '../astronomy/horizon';
import { computeJ2000ToEnu } from '../astronomy/skyRotation';
import { toHorizontalCoordinates } from '../math/direction';
import { transformVector } from '../math/matrix';
import { getPackedVector } from '../math/vector';

/** Shares one rotation matrix, which `computeObjectPosition` would compute for each star. */
function locateStars(starIndices, observer, timeMs) {
  const j2000ToEnu = computeJ2000ToEnu(observer, timeMs);
  return starIndices.map((index) => {
    const skyObject = getStar(index);
    const directionJ2000 = getPackedVector(STAR_CATALOG.directionsJ2000, index);
    const directionEnu = transformVector(j2000ToEnu, directionJ2000);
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
  const starIndices = [];
  for (let index = 0; STAR_CATALOG.magnitudes[index] <= maxMagnitude; index++) {
    // An empty label marks the fainter star of a pair that the unaided eye does not resolve.
    if (STAR_CATALOG.labels[index]) starIndices.push(index);
  }
  return [...locateMoonAndPlanets(observer, timeMs), ...locateStars(starIndices, observer, timeMs)];
}
