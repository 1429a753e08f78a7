// A route gives the bearing in which the camera's aim should move. It is independent of roll.
import { computeBearingDeg, toTangentEnu } from './bearing';
import { computeSolarDeflectionDeg, isInSolarZone } from './solarZone';
import { toDegrees, toRadians, wrapSignedDegrees } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { SECOND_MS } from '../math/duration';
import { clampValue, computeSmoothstep, interpolateValue } from '../math/scalar';
import { computeSeparationDeg } from '../math/vector';

/** Between these values of `distanceDeg`, the route blends from the great circle to a body turn. */
const DIRECT_ROUTE_MAX_DEG = 45;
const BODY_TURN_MIN_DEG = 70;

/** `turnDeg` keeps its sign until its magnitude exceeds 180° by this much. */
const TURN_HYSTERESIS_DEG = 20;

/** Beyond this magnitude of `aim.altitudeDeg`, `aim.azimuthDeg` is ill-conditioned. */
const POLAR_BLEND_ALTITUDE_DEG = 70;

/** A smaller deflection does not start a detour, so that noise does not toggle `isDetour`. */
const MIN_DETOUR_DEFLECTION_DEG = 1;

// Limits on the rotation of `arrowEnu`. MAX_SLEW_DEG_PER_S makes a reversal last about 0.3 s.
// MAX_SLEW_DEG_PER_AIM_DEG multiplies `movementDeg`, so that the arrow does not lag in a fast turn.
const MAX_SLEW_DEG_PER_S = 540;
const MAX_SLEW_DEG_PER_AIM_DEG = 4;

function toSkyPoint(directionEnu) {
  const { altitudeDeg, azimuthDeg } = toHorizontalCoordinates(directionEnu);
  return { directionEnu, altitudeDeg, azimuthDeg };
}

/** Returns the azimuth to turn through, positive to the right, within ±200°. */
function computeTurnDeg(aim, target, previousTurnDeg) {
  const shortestTurnDeg = wrapSignedDegrees(target.azimuthDeg - aim.azimuthDeg);
  const continuedTurnDeg = previousTurnDeg + wrapSignedDegrees(shortestTurnDeg - previousTurnDeg);
  return Math.abs(continuedTurnDeg) <= 180 + TURN_HYSTERESIS_DEG
    ? continuedTurnDeg
    : shortestTurnDeg;
}

/** Returns the bearing that closes the differences in azimuth and altitude together. */
function computeBodyTurnBearingDeg(aim, target, turnDeg) {
  const sidewaysDeg = turnDeg * Math.cos(toRadians(aim.altitudeDeg));
  const bearingDeg = toDegrees(Math.atan2(sidewaysDeg, target.altitudeDeg - aim.altitudeDeg));

  // At ±90° noise rotates `bearingDeg`, so it blends into the bearing of the target's meridian.
  const downwardDeg = turnDeg < 0 ? -180 : 180;
  const meridianBearingDeg = aim.altitudeDeg < 0 ? turnDeg : downwardDeg - turnDeg;
  const polarWeight = computeSmoothstep(POLAR_BLEND_ALTITUDE_DEG, 90, Math.abs(aim.altitudeDeg));
  return interpolateValue(bearingDeg, meridianBearingDeg, polarWeight);
}

function computeUnobstructedBearingDeg({ aim, target, turnDeg, distanceDeg }) {
  // Both bearings derive from `turnDeg`, so they lie on the same side and blend without wrapping.
  const directBearingDeg = computeBearingDeg(
    { altitudeDeg: aim.altitudeDeg, azimuthDeg: 0 },
    { altitudeDeg: target.altitudeDeg, azimuthDeg: turnDeg }
  );
  return interpolateValue(
    directBearingDeg,
    computeBodyTurnBearingDeg(aim, target, turnDeg),
    computeSmoothstep(DIRECT_ROUTE_MAX_DEG, BODY_TURN_MIN_DEG, distanceDeg)
  );
}

function limitSlew({ aim, bearingDeg, timeMs }, previousRoute) {
  const elapsedS = Math.abs(timeMs - previousRoute.timeMs) / SECOND_MS;
  const movementDeg = computeSeparationDeg(aim.directionEnu, previousRoute.aim.directionEnu);
  const maxChangeDeg = MAX_SLEW_DEG_PER_S * elapsedS + MAX_SLEW_DEG_PER_AIM_DEG * movementDeg;
  // `previousRoute.arrowEnu` stays valid across the zenith, where its `bearingDeg` reverses.
  const startDeg = computeBearingDeg(aim, toHorizontalCoordinates(previousRoute.arrowEnu));
  const changeDeg = wrapSignedDegrees(bearingDeg - startDeg);
  return startDeg + clampValue(changeDeg, -maxChangeDeg, maxChangeDeg);
}

/**
 * Returns the route from `aimEnu` to `targetEnu`. `bearingDeg` is the direction to move in, and
 * `arrowEnu` is its tangent vector, rate-limited by `limitSlew`. `previousRoute` is the last
 * result, if any.
 */
export function computeRoute({ aimEnu, targetEnu, sun, timeMs }, previousRoute) {
  const aim = toSkyPoint(aimEnu);
  const target = toSkyPoint(targetEnu);
  const distanceDeg = computeSeparationDeg(aimEnu, targetEnu);
  const turnDeg = computeTurnDeg(aim, target, previousRoute?.turnDeg ?? 0);
  const unobstructedDeg = computeUnobstructedBearingDeg({ aim, target, turnDeg, distanceDeg });
  const deflectionDeg = computeSolarDeflectionDeg(
    { aim, target, sun, turnDeg, bearingDeg: unobstructedDeg },
    previousRoute?.deflectionDeg ?? 0
  );
  const bearingDeg = unobstructedDeg + deflectionDeg;

  const isAimNearSun = isInSolarZone(aimEnu, sun, previousRoute?.isAimNearSun);
  const minDeflectionDeg = previousRoute?.isDetour ? 0 : MIN_DETOUR_DEFLECTION_DEG;
  const isDetour = isAimNearSun || Math.abs(deflectionDeg) > minDeflectionDeg;

  const isDirect = distanceDeg <= DIRECT_ROUTE_MAX_DEG && !isDetour;
  const arrowBearingDeg =
    isDirect || !previousRoute ? bearingDeg : limitSlew({ aim, bearingDeg, timeMs }, previousRoute);
  const arrowEnu = toTangentEnu(aim, arrowBearingDeg);
  return {
    timeMs,
    aim,
    target,
    distanceDeg,
    turnDeg,
    deflectionDeg,
    bearingDeg,
    arrowEnu,
    isAimNearSun,
    isDetour,
  };
}
