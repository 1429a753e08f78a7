// Eye safety. `sun` is the Sun's `{ directionEnu, altitudeDeg, azimuthDeg }` at the clock's time,
// never at a chosen time.
import { computeBearingDeg } from './bearing';
import { toDegrees, toRadians, wrapSignedDegrees } from '../math/angle';
import { clampValue, interpolateValue } from '../math/scalar';
import { computeSeparationDeg } from '../math/vector';

export const SOLAR_EXCLUSION_RADIUS_DEG = 30;

/**
 * The zone applies above this `sun.altitudeDeg`, which is reached at least 8 min before sunrise.
 */
const MIN_HAZARDOUS_SUN_ALTITUDE_DEG = -3;

/** Minimum distance of a route from the Sun: SOLAR_EXCLUSION_RADIUS_DEG plus 5° for hand tremor. */
export const SOLAR_CLEARANCE_DEG = 35;

/** Added to SOLAR_EXCLUSION_RADIUS_DEG for a direction that was inside the zone. */
const EXIT_HYSTERESIS_DEG = 2;

/** At this `depthDeg` inside `clearanceDeg`, the route leads directly away from the Sun. */
const RADIAL_EXIT_DEPTH_DEG = 10;

/** Maximum `travelDeg`. A more distant Sun causes no deflection. */
const LOOKAHEAD_DEG = 90;

/** Bias of `selectSide` toward `previousSide`. */
const SIDE_HYSTERESIS_DEG = 20;

/** Below this `sun.altitudeDeg`, a route under the Sun is within one 10° step of the horizon. */
const LOW_SUN_ALTITUDE_DEG = SOLAR_CLEARANCE_DEG + 10;

/**
 * If the bearing from `sun` to `aim` or `target` exceeds this, the route can pass under the Sun.
 */
const BELOW_SUN_MIN_BEARING_DEG = 135;

/** Returns whether `sun` is above the horizon or about to rise. */
export function isSunHazardous(sun) {
  return sun.altitudeDeg > MIN_HAZARDOUS_SUN_ALTITUDE_DEG;
}

/** Returns whether a direction is in the exclusion zone, with hysteresis if `wasInside`. */
export function isInSolarZone(directionEnu, sun, wasInside = false) {
  const radiusDeg = SOLAR_EXCLUSION_RADIUS_DEG + (wasInside ? EXIT_HYSTERESIS_DEG : 0);
  return isSunHazardous(sun) && computeSeparationDeg(directionEnu, sun.directionEnu) <= radiusDeg;
}

/**
 * Returns the half-width of the sector of bearings, centered on the Sun's, in which travelling
 * `travelDeg` comes within `clearanceDeg` of the Sun. It is continuous in all three arguments.
 */
function computeBlockedHalfAngleDeg({ sunDistanceDeg, clearanceDeg, travelDeg }) {
  const depthDeg = clearanceDeg - sunDistanceDeg;
  if (depthDeg >= 0) {
    return interpolateValue(90, 180, Math.min(depthDeg / RADIAL_EXIT_DEPTH_DEG, 1));
  }
  if (travelDeg <= -depthDeg) return 0;

  // Spherical law of cosines in the triangle of aim, Sun and widest reachable boundary point.
  const sunDistanceRad = toRadians(sunDistanceDeg);
  const clearanceCosine = Math.cos(toRadians(clearanceDeg));
  const tangentLengthRad = Math.acos(Math.cos(sunDistanceRad) / clearanceCosine);
  const reachRad = Math.min(toRadians(travelDeg), tangentLengthRad);
  if (reachRad === 0) return 90;
  const halfAngleCosine =
    (clearanceCosine - Math.cos(sunDistanceRad) * Math.cos(reachRad)) /
    (Math.sin(sunDistanceRad) * Math.sin(reachRad));
  return toDegrees(Math.acos(clampValue(halfAngleCosine, -1, 1)));
}

/**
 * Returns the side on which to pass the Sun: 1 for the right, −1 for the left. That is the side of
 * `offsetDeg`, unless the turn crosses the azimuth of a Sun below LOW_SUN_ALTITUDE_DEG.
 */
function selectSide({ aim, target, sun, turnDeg }, offsetDeg, previousSide) {
  const sunTurnFraction = wrapSignedDegrees(sun.azimuthDeg - aim.azimuthDeg) / turnDeg;
  const crossesLowSun =
    sun.altitudeDeg < LOW_SUN_ALTITUDE_DEG && sunTurnFraction > 0 && sunTurnFraction < 1;
  const upperSide = -Math.sign(turnDeg);
  const hysteresisDeg = previousSide === upperSide ? SIDE_HYSTERESIS_DEG : 0;
  const hasEndBelowSun =
    Math.abs(computeBearingDeg(sun, aim)) > BELOW_SUN_MIN_BEARING_DEG + hysteresisDeg ||
    Math.abs(computeBearingDeg(sun, target)) > BELOW_SUN_MIN_BEARING_DEG;
  if (crossesLowSun && !hasEndBelowSun) return upperSide;
  return offsetDeg + previousSide * SIDE_HYSTERESIS_DEG >= 0 ? 1 : -1;
}

/**
 * Returns the angle to add to `bearingDeg` so that it leads around, or out of, the Sun's zone:
 * positive to pass on the right, 0 if nothing obstructs it. `previousDeflectionDeg` keeps the side.
 *
 * @param input `{ aim, target, sun, turnDeg, bearingDeg }`, as in `computeRoute`
 */
export function computeSolarDeflectionDeg(input, previousDeflectionDeg) {
  const { aim, target, sun, bearingDeg } = input;
  if (!isSunHazardous(sun)) return 0;
  const targetElongationDeg = computeSeparationDeg(target.directionEnu, sun.directionEnu);
  const halfAngleDeg = computeBlockedHalfAngleDeg({
    sunDistanceDeg: computeSeparationDeg(aim.directionEnu, sun.directionEnu),
    // A target between SOLAR_EXCLUSION_RADIUS_DEG and SOLAR_CLEARANCE_DEG must stay reachable.
    clearanceDeg: clampValue(targetElongationDeg, SOLAR_EXCLUSION_RADIUS_DEG, SOLAR_CLEARANCE_DEG),
    travelDeg: Math.min(computeSeparationDeg(aim.directionEnu, target.directionEnu), LOOKAHEAD_DEG),
  });

  const offsetDeg = wrapSignedDegrees(bearingDeg - computeBearingDeg(aim, sun));
  if (Math.abs(offsetDeg) >= halfAngleDeg) return 0;
  return selectSide(input, offsetDeg, Math.sign(previousDeflectionDeg)) * halfAngleDeg - offsetDeg;
}
