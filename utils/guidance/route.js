// The direction in which the aim should move next. It does not depend on the phone's roll.
import { computeBearingDeg, toTangentEnu } from './bearing';
import { computeSolarDeflectionDeg, isInSolarZone } from './solarZone';
import { toDegrees, toRadians, wrapSignedDegrees } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { SECOND_MS } from '../math/duration';
import { clampValue, computeSmoothstep, interpolateValue } from '../math/scalar';
import { computeSeparationDeg } from '../math/vector';

/** The route is the great circle up to the first distance and a body turn beyond the second. */
const DIRECT_ROUTE_MAX_DEG = 45;
const BODY_TURN_MIN_DEG = 70;

/** A turn keeps its side until the target is this far past directly behind. */
const TURN_HYSTERESIS_DEG = 20;

/** Beyond this altitude, up or down, a small movement changes the camera's azimuth greatly. */
const POLAR_BLEND_ALTITUDE_DEG = 70;

/** A smaller deflection does not start a detour, so that noise does not toggle `isDetour`. */
const MIN_DETOUR_DEFLECTION_DEG = 1;

// When the route changes side, the bearing swings over in about 0.3 s. The second term lets it
// keep up with a fast turn or a jump of the aim.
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

  // At the zenith and nadir that bearing would spin with noise, so follow the target's meridian.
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
  // The previous tangent stays valid across the zenith, where its bearing reverses.
  const startDeg = computeBearingDeg(aim, toHorizontalCoordinates(previousRoute.arrowEnu));
  const changeDeg = wrapSignedDegrees(bearingDeg - startDeg);
  return startDeg + clampValue(changeDeg, -maxChangeDeg, maxChangeDeg);
}

/**
 * Returns the route from `aimEnu` to `targetEnu`. `bearingDeg` is the direction to move in, and
 * `arrowEnu` is its tangent vector, except while that swings over after a change of side.
 * `previousRoute` is the last result, or null.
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
