// Quadratic interpolation of `computeGeocentricEquatorial`. The rise, set and eclipse searches
// evaluate a position at many nearby times, and interpolation is faster than summing the series.
import { computeAngularRadiusDeg } from './bodies';
import { computeGeocentricEquatorial } from './geocentricPosition';
import { computeObserverOffsetEnu } from './observerOffset';
import { computeEquatorialToEnu } from './skyRotation';
import { toDegrees } from '../math/angle';
import { DAY_MS, HOUR_MS } from '../math/duration';
import { transformVector } from '../math/matrix';
import { computeLength, subtractVectors } from '../math/vector';

/** Intervals between ephemeris samples that limit the interpolation error to about 1″. */
const SAMPLE_STEP_MS_BY_BODY = { sun: 2 * DAY_MS, moon: 4 * HOUR_MS };
const PLANET_SAMPLE_STEP_MS = 13 * HOUR_MS;

/**
 * Returns `timeMs => position` approximating `computeGeocentricEquatorial`, exact at
 * `originTimeMs`.
 */
export function createGeocentricInterpolator(bodyId, originTimeMs) {
  const stepMs = SAMPLE_STEP_MS_BY_BODY[bodyId] ?? PLANET_SAMPLE_STEP_MS;
  const samplesByIndex = {};

  function getSample(index) {
    samplesByIndex[index] ??= computeGeocentricEquatorial(bodyId, originTimeMs + index * stepMs);
    return samplesByIndex[index];
  }

  return (timeMs) => {
    const stepCount = (timeMs - originTimeMs) / stepMs;
    // `middleIndex` is odd, so each parabola spans 2 × `stepMs` and adds only two samples.
    const middleIndex = 2 * Math.floor(stepCount / 2) + 1;
    const firstSample = getSample(middleIndex - 1);
    const middleSample = getSample(middleIndex);
    const lastSample = getSample(middleIndex + 1);
    const offset = stepCount - middleIndex;
    const firstWeight = (offset * (offset - 1)) / 2;
    const middleWeight = 1 - offset * offset;
    const lastWeight = (offset * (offset + 1)) / 2;
    return {
      x: firstWeight * firstSample.x + middleWeight * middleSample.x + lastWeight * lastSample.x,
      y: firstWeight * firstSample.y + middleWeight * middleSample.y + lastWeight * lastSample.y,
      z: firstWeight * firstSample.z + middleWeight * middleSample.z + lastWeight * lastSample.z,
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
