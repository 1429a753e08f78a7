import { BODY_IDS, computeAngularRadiusDeg } from './bodies';
import { computeLunarEclipsePhase } from './eclipseGeometry';
import { computeApparentVectors, computeEarthState } from './geocentricPosition';
import { computeMagnitude } from './magnitude';
import { computeObserverOffsetEnu } from './observerOffset';
import { computeEquatorialToEnu } from './skyRotation';
import { toRadians } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { multiplyMatrices, transformVector } from '../math/matrix';
import {
  addVectors,
  computeLength,
  computeSeparationDeg,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../math/vector';

/** At a `phaseAngleDeg` above 1.1°, the Moon's disc cannot intersect Earth's umbra. */
const MAX_ECLIPSE_PHASE_ANGLE_DEG = 1.1;

/** A typical value, 10 magnitudes. Dust in Earth's atmosphere changes it by several magnitudes. */
const UMBRA_FLUX_FRACTION = 1e-4;

function computeObserverState(observer, timeMs) {
  const earthState = computeEarthState(timeMs);
  const equatorialToEnu = computeEquatorialToEnu(observer, timeMs);
  return {
    earthState,
    eclipticToEnu: multiplyMatrices(equatorialToEnu, earthState.eclipticToEquatorial),
    offsetEnu: computeObserverOffsetEnu(observer),
  };
}

function computeUmbralEclipse(moonEcliptic, { earthState, eclipticToEnu }) {
  const sunEcliptic = computeApparentVectors('sun', earthState).geocentricEcliptic;
  const phase = computeLunarEclipsePhase(sunEcliptic, moonEcliptic);
  if (phase.obscuration === 0) return null;
  const umbraToMoon = addVectors(normalizeVector(moonEcliptic), normalizeVector(sunEcliptic));
  return { ...phase, umbraOffsetEnu: transformVector(eclipticToEnu, scaleVector(umbraToMoon, -1)) };
}

/** Returns the increase in the Moon's magnitude, which is 0 if `eclipse` is null. */
function computeEclipseDimming(eclipse) {
  return eclipse ? -2.5 * Math.log10(1 - eclipse.obscuration + UMBRA_FLUX_FRACTION) : 0;
}

function computeTopocentricPosition(bodyId, observerState) {
  const { earthState, eclipticToEnu, offsetEnu } = observerState;
  const vectors = computeApparentVectors(bodyId, earthState);
  const geocentricEnu = transformVector(eclipticToEnu, vectors.geocentricEcliptic);
  const topocentricEnu = subtractVectors(geocentricEnu, offsetEnu);
  const distanceAu = computeLength(topocentricEnu);
  const { altitudeDeg, azimuthDeg } = toHorizontalCoordinates(topocentricEnu);
  const phaseAngleDeg =
    bodyId === 'sun'
      ? 0
      : computeSeparationDeg(vectors.geocentricEcliptic, vectors.heliocentricEcliptic);
  const canBeEclipsed = bodyId === 'moon' && phaseAngleDeg < MAX_ECLIPSE_PHASE_ANGLE_DEG;
  const eclipse = canBeEclipsed
    ? computeUmbralEclipse(vectors.geocentricEcliptic, observerState)
    : null;
  return {
    id: bodyId,
    directionEnu: scaleVector(topocentricEnu, 1 / distanceAu),
    altitudeDeg,
    azimuthDeg,
    magnitude: computeMagnitude(bodyId, vectors, phaseAngleDeg) + computeEclipseDimming(eclipse),
    distanceAu,
    angularRadiusDeg: computeAngularRadiusDeg(bodyId, distanceAu),
    illuminatedFraction: (1 + Math.cos(toRadians(phaseAngleDeg))) / 2,
    eclipse,
  };
}

/**
 * Returns a body's apparent topocentric position, without refraction: `{ id, directionEnu,
 * altitudeDeg, azimuthDeg, magnitude, distanceAu, angularRadiusDeg, illuminatedFraction, eclipse
 * }`. `magnitude` and `illuminatedFraction` are geocentric.
 *
 * `eclipse` is null unless the body is the Moon in Earth's umbra. Then it is the result of
 * `computeLunarEclipsePhase` with `umbraOffsetEnu`, a vector from the Moon to the umbra's center.
 *
 * @param bodyId an element of BODY_IDS
 * @param observer WGS 84 `{ lat, lon, elevationM }`, with `lat` and `lon` in degrees north and east
 * @param timeMs milliseconds since the Unix epoch, in the years 1900 to 2100
 */
export function computeBodyPosition(bodyId, observer, timeMs) {
  return computeTopocentricPosition(bodyId, computeObserverState(observer, timeMs));
}

/** Returns the result of `computeBodyPosition` for every body, in the order of `BODY_IDS`. */
export function computeBodyPositions(observer, timeMs) {
  const observerState = computeObserverState(observer, timeMs);
  return BODY_IDS.map((bodyId) => computeTopocentricPosition(bodyId, observerState));
}
