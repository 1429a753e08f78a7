import { computeSatelliteMagnitude, computeShadowDepthKm } from './illumination';
import { computeObserverFrame, toTopocentricEnuKm } from './observerFrame';
import { propagateOrbit } from './orbit';
import { computeSunDirectionOfDate } from '../astronomy/geocentricPosition';
import { isAboveHorizon } from '../astronomy/horizon';
import { SIDEREAL_RATE_DEG_PER_MS } from '../astronomy/timeScales';
import { toRadians } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { SECOND_MS } from '../math/duration';
import { transformVector } from '../math/matrix';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  computeSeparationDeg,
  scaleVector,
  subtractVectors,
} from '../math/vector';

const EARTH_ANGULAR_VELOCITY_RAD_PER_S = {
  x: 0,
  y: 0,
  z: toRadians(SIDEREAL_RATE_DEG_PER_MS * SECOND_MS),
};

/** Even at geostationary range, the apparent horizon is less than this below the ENU plane. */
const CULLING_DEPTH_KM = 500;

function computeTopocentricPosition(noradId, { position, velocity }, frame, sunDirection) {
  const topocentricEnuKm = toTopocentricEnuKm(position, frame);
  const rangeKm = computeLength(topocentricEnuKm);
  const directionEnu = scaleVector(topocentricEnuKm, 1 / rangeKm);
  const { altitudeDeg, azimuthDeg } = toHorizontalCoordinates(directionEnu);

  const rotationVelocity = computeCrossProduct(EARTH_ANGULAR_VELOCITY_RAD_PER_S, position);
  const velocityEnu = transformVector(
    frame.equatorialToEnu,
    subtractVectors(velocity, rotationVelocity)
  );
  const radialVelocityEnu = scaleVector(directionEnu, computeDotProduct(velocityEnu, directionEnu));

  const isSunlit = computeShadowDepthKm(position, sunDirection) === 0;
  const sunDirectionEnu = transformVector(frame.equatorialToEnu, sunDirection);
  const phaseAngleDeg = 180 - computeSeparationDeg(directionEnu, sunDirectionEnu);
  return {
    directionEnu,
    directionRateEnuPerS: scaleVector(subtractVectors(velocityEnu, radialVelocityEnu), 1 / rangeKm),
    altitudeDeg,
    azimuthDeg,
    rangeKm,
    isSunlit,
    magnitude: isSunlit ? computeSatelliteMagnitude(noradId, rangeKm, phaseAngleDeg) : null,
  };
}

/**
 * Returns the airless `{ directionEnu, directionRateEnuPerS, altitudeDeg, azimuthDeg, rangeKm,
 * isSunlit, magnitude }`, or null if the element set gives no position at `timeMs`. `magnitude`
 * is null in Earth's shadow and for a satellite of unknown brightness.
 */
export function computeSatellitePosition(orbitalElement, observer, timeMs) {
  const state = propagateOrbit(orbitalElement, timeMs);
  if (!state) return null;
  const frame = computeObserverFrame(observer, timeMs);
  const sunDirection = computeSunDirectionOfDate(timeMs);
  return computeTopocentricPosition(orbitalElement.noradId, state, frame, sunDirection);
}

/**
 * Returns `{ id, name, isStation, isSunlit, directionEnu, directionRateEnuPerS, magnitude }` for
 * each of `satellites` that is to be drawn: above the horizon, and either sunlit or a station.
 */
export function computeSatellitePositions(satellites, observer, timeMs) {
  const frame = computeObserverFrame(observer, timeMs);
  const sunDirection = computeSunDirectionOfDate(timeMs);
  const drawnSatellites = [];
  for (let index = 0; index < satellites.length; index++) {
    const { id, name, isStation, orbitalElement } = satellites[index];
    const state = orbitalElement && propagateOrbit(orbitalElement, timeMs);
    if (!state || toTopocentricEnuKm(state.position, frame).z < -CULLING_DEPTH_KM) continue;

    const position = computeTopocentricPosition(orbitalElement.noradId, state, frame, sunDirection);
    const { isSunlit, directionEnu, directionRateEnuPerS, magnitude } = position;
    if (isAboveHorizon(position) && (isSunlit || isStation)) {
      drawnSatellites.push({
        id,
        name,
        isStation,
        isSunlit,
        directionEnu,
        directionRateEnuPerS,
        magnitude,
      });
    }
  }
  return drawnSatellites;
}
