// A satellite is visible while it is sunlit, at least 10° high, and the Sun is below -6°. Each
// condition changes at a bounded rate, so a search can skip the time in which it cannot be met.
import { computeShadowDepthKm } from './illumination';
import { computeObserverFrame, toTopocentricEnuKm } from './observerFrame';
import { computeOrbitExtremes, propagateOrbit } from './orbit';
import { computeSunDirectionOfDate } from '../astronomy/geocentricPosition';
import { CIVIL_TWILIGHT_END_DEG } from '../astronomy/skyBrightness';
import { SIDEREAL_RATE_DEG_PER_MS } from '../astronomy/timeScales';
import { toDegrees, toRadians } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../math/duration';
import { transformVector } from '../math/matrix';
import { computeCrossProduct, computeSeparationDeg } from '../math/vector';

export const MIN_PASS_ALTITUDE_DEG = 10;
const POLAR_RADIUS_KM = 6356.752;
/** Covers Earth's flattening, and changes of `apogeeRadiusKm` from perturbations and decay. */
const FOOTPRINT_MARGIN_DEG = 1.5;
/** Earth's rotation, plus the precession of the orbital plane by at most 10° a day. */
const MAX_PLANE_RATE_DEG_PER_MS = SIDEREAL_RATE_DEG_PER_MS + 10 / DAY_MS;
/** Earth's escape speed, 11.2 km/s, is an upper bound on a satellite's speed. */
const MAX_SPEED_KM_PER_MS = 11.2 / SECOND_MS;

/** Returns the geocentric angle from the observer within which the satellite can be 10° high. */
function computeFootprintRadiusDeg(apogeeRadiusKm) {
  const cosine = (POLAR_RADIUS_KM / apogeeRadiusKm) * Math.cos(toRadians(MIN_PASS_ALTITUDE_DEG));
  return toDegrees(Math.acos(cosine)) - MIN_PASS_ALTITUDE_DEG + FOOTPRINT_MARGIN_DEG;
}

/** Returns the angle at Earth's center between the observer and the equatorial `vector`. */
function computeObserverAngleDeg(vector, { equatorialToEnu, offsetEnuKm }) {
  return computeSeparationDeg(transformVector(equatorialToEnu, vector), offsetEnuKm);
}

function computeIlluminationDelayMs(positionKm, frame, timeMs) {
  const sunDirection = computeSunDirectionOfDate(timeMs);
  const sun = toHorizontalCoordinates(transformVector(frame.equatorialToEnu, sunDirection));
  const duskDelayMs = (sun.altitudeDeg - CIVIL_TWILIGHT_END_DEG) / SIDEREAL_RATE_DEG_PER_MS;
  const shadowExitDelayMs = computeShadowDepthKm(positionKm, sunDirection) / MAX_SPEED_KM_PER_MS;
  return Math.max(duskDelayMs, shadowExitDelayMs);
}

/**
 * Returns `estimateDelayMs(timeMs)`, which is 0 if the satellite is visible at `timeMs`, and
 * otherwise a positive duration for which it stays invisible.
 */
export function createVisibilityDelayEstimator(orbitalElement, observer) {
  const { apogeeRadiusKm, perigeeRateDegPerMs } = computeOrbitExtremes(orbitalElement);
  const footprintRadiusDeg = computeFootprintRadiusDeg(apogeeRadiusKm);
  const maxApproachRateDegPerMs = perigeeRateDegPerMs + SIDEREAL_RATE_DEG_PER_MS;

  return function estimateDelayMs(timeMs) {
    const state = propagateOrbit(orbitalElement, timeMs);
    if (!state) return HOUR_MS;

    const frame = computeObserverFrame(observer, timeMs);
    const planeNormal = computeCrossProduct(state.position, state.velocity);
    const planeGapDeg =
      Math.abs(90 - computeObserverAngleDeg(planeNormal, frame)) - footprintRadiusDeg;
    const satelliteGapDeg = computeObserverAngleDeg(state.position, frame) - footprintRadiusDeg;
    if (satelliteGapDeg > 0) {
      return Math.max(
        satelliteGapDeg / maxApproachRateDegPerMs,
        planeGapDeg / MAX_PLANE_RATE_DEG_PER_MS
      );
    }

    const illuminationDelayMs = computeIlluminationDelayMs(state.position, frame, timeMs);
    if (illuminationDelayMs > 0) return illuminationDelayMs;

    const { altitudeDeg } = toHorizontalCoordinates(toTopocentricEnuKm(state.position, frame));
    return altitudeDeg >= MIN_PASS_ALTITUDE_DEG ? 0 : SECOND_MS;
  };
}
