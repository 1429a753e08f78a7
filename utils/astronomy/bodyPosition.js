import { BODY_IDS, computeAngularRadiusDeg } from './bodies';
import { computeApparentVectors, computeEarthState } from './geocentricPosition';
import { computeMagnitude } from './magnitude';
import { computeObserverOffsetEnu } from './observerOffset';
import { computeEquatorialToEnu } from './skyRotation';
import { toRadians } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { multiplyMatrices, transformVector } from '../math/matrix';
import { computeLength, computeSeparationDeg, scaleVector, subtractVectors } from '../math/vector';

function computeObserverState(observer, timeMs) {
  const earthState = computeEarthState(timeMs);
  const equatorialToEnu = computeEquatorialToEnu(observer, timeMs);
  return {
    earthState,
    eclipticToEnu: multiplyMatrices(equatorialToEnu, earthState.eclipticToEquatorial),
    offsetEnu: computeObserverOffsetEnu(observer),
  };
}

function computeTopocentricPosition(bodyId, { earthState, eclipticToEnu, offsetEnu }) {
  const vectors = computeApparentVectors(bodyId, earthState);
  const geocentricEnu = transformVector(eclipticToEnu, vectors.geocentricEcliptic);
  const topocentricEnu = subtractVectors(geocentricEnu, offsetEnu);
  const distanceAu = computeLength(topocentricEnu);
  const { altitudeDeg, azimuthDeg } = toHorizontalCoordinates(topocentricEnu);
  const phaseAngleDeg =
    bodyId === 'sun'
      ? 0
      : computeSeparationDeg(vectors.geocentricEcliptic, vectors.heliocentricEcliptic);
  return {
    id: bodyId,
    directionEnu: scaleVector(topocentricEnu, 1 / distanceAu),
    altitudeDeg,
    azimuthDeg,
    magnitude: computeMagnitude(bodyId, vectors, phaseAngleDeg),
    distanceAu,
    angularRadiusDeg: computeAngularRadiusDeg(bodyId, distanceAu),
    illuminatedFraction: (1 + Math.cos(toRadians(phaseAngleDeg))) / 2,
  };
}

/**
 * Returns the apparent, topocentric, airless position of one of `BODY_IDS`: `{ id, directionEnu,
 * altitudeDeg, azimuthDeg, magnitude, distanceAu, angularRadiusDeg, illuminatedFraction }`.
 * Magnitude and phase are geocentric, as in almanacs.
 */
export function computeBodyPosition(bodyId, observer, timeMs) {
  return computeTopocentricPosition(bodyId, computeObserverState(observer, timeMs));
}

/** Returns the result of `computeBodyPosition` for every body, in the order of `BODY_IDS`. */
export function computeBodyPositions(observer, timeMs) {
  const observerState = computeObserverState(observer, timeMs);
  return BODY_IDS.map((bodyId) => computeTopocentricPosition(bodyId, observerState));
}
