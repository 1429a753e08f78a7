// Searches need a body's position at many nearby times. Quadratic interpolation between a few
// ephemeris samples is much cheaper than evaluating the series each time.
import { computeAngularRadiusDeg } from './bodies';
import { computeGeocentricEquatorial } from './geocentricPosition';
import { computeObserverOffsetEnu } from './observerOffset';
import { computeEquatorialToEnu } from './skyRotation';
import { toDegrees } from '../math/angle';
import { DAY_MS, HOUR_MS } from '../math/duration';
import { transformVector } from '../math/matrix';
import { computeLength, subtractVectors } from '../math/vector';

/** These steps keep the interpolation error at about 1″. */
const SAMPLE_STEP_MS = { sun: 2 * DAY_MS, moon: 4 * HOUR_MS };
const PLANET_SAMPLE_STEP_MS = 13 * HOUR_MS;

/**
 * Returns `timeMs => position` approximating `computeGeocentricEquatorial`, exact at
 * `originTimeMs`.
 */
export function createGeocentricInterpolator(bodyId, originTimeMs) {
  const stepMs = SAMPLE_STEP_MS[bodyId] ?? PLANET_SAMPLE_STEP_MS;
  const samplesByIndex = {};

  function getSample(index) {
    samplesByIndex[index] ??= computeGeocentricEquatorial(bodyId, originTimeMs + index * stepMs);
    return samplesByIndex[index];
  }

  return (timeMs) => {
    const stepCount = (timeMs - originTimeMs) / stepMs;
    // Each parabola spans two steps and is centered on an odd index.
    const middleIndex = 2 * Math.floor(stepCount / 2) + 1;
    const first = getSample(middleIndex - 1);
    const middle = getSample(middleIndex);
    const last = getSample(middleIndex + 1);
    const offset = stepCount - middleIndex;
    const firstWeight = (offset * (offset - 1)) / 2;
    const middleWeight = 1 - offset * offset;
    const lastWeight = (offset * (offset + 1)) / 2;
    return {
      x: firstWeight * first.x + middleWeight * middle.x + lastWeight * last.x,
      y: firstWeight * first.y + middleWeight * middle.y + lastWeight * last.y,
      z: firstWeight * first.z + middleWeight * middle.z + lastWeight * last.z,
    };
  };
}

/**
 * Returns `timeMs => { positionEnu, altitudeDeg, angularRadiusDeg }` approximating
 * `computeBodyPosition`, exact at `originTimeMs`.
 */
export function createTopocentricInterpolator(bodyId, observer, originTimeMs) {
  const interpolateGeocentric = createGeocentricInterpolator(bodyId, originTimeMs);
  const offsetEnu = computeObserverOffsetEnu(observer);
  return (timeMs) => {
    const equatorialToEnu = computeEquatorialToEnu(observer, timeMs);
    const geocentricEnu = transformVector(equatorialToEnu, interpolateGeocentric(timeMs));
    const positionEnu = subtractVectors(geocentricEnu, offsetEnu);
    const distanceAu = computeLength(positionEnu);
    return {
      positionEnu,
      altitudeDeg: toDegrees(Math.asin(positionEnu.z / distanceAu)),
      angularRadiusDeg: computeAngularRadiusDeg(bodyId, distanceAu),
    };
  };
}
