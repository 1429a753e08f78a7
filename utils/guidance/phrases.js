// Chooses the instruction for a route. Every threshold has hysteresis that favors the previous
// instruction, so that sensor noise does not change the words.
import {
  computeBearingDeg,
  SECTOR_WIDTH_DEG,
  toBearingDeg,
  toDirectionName,
  toScreenAngleRad,
  toTangentEnu,
} from './bearing';
import { HOLD_RADIUS_DEG } from './hold';
import { isSunHazardous, SOLAR_CLEARANCE_DEG } from './solarZone';
import { toDegrees, wrapSignedDegrees } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { transformVector } from '../math/matrix';
import { computeSeparationDeg } from '../math/vector';

const HOLD_STILL = { type: 'holdStill' };
const TURN_AROUND = { type: 'turnAround' };

const LARGE_MIN_DISTANCE_DEG = 40;
const MEDIUM_MIN_DISTANCE_DEG = 8;
const TURN_AROUND_MIN_AZIMUTH_DEG = 120;
const TURN_AROUND_MIN_DISTANCE_DEG = 45;

/** Beyond these camera altitudes gravity defines no usable "up", so words follow the screen. */
const OVERHEAD_ALTITUDE_DEG = 75;
const FLAT_ALTITUDE_DEG = -80;

const THRESHOLD_HYSTERESIS_DEG = 1;
const SECTOR_HYSTERESIS_DEG = 2;

/** Peak noise of the filtered aim. The nearer the target, the more it changes the bearing. */
const AIM_NOISE_DEG = 0.5;

// An aim on the edge of the hold radius crosses it with every tremor and never completes the hold.
// "Hold still" tolerates that for the grace period. Directions then resume until the aim is within
// the smaller radius, or the user would hold still indefinitely.
const HOLD_STILL_GRACE_MS = 2000;
const HOLD_STILL_EXIT_RADIUS_DEG = 3;
const HOLD_STILL_REENTRY_RADIUS_DEG = 1.5;

export const INITIAL_PHRASING = {
  instruction: null,
  isOverhead: false,
  isFlat: false,
  /** Null once the aim has clearly left the hold radius. */
  holdStillStartTimeMs: null,
};

function isAboveThreshold(valueDeg, thresholdDeg, wasAbove) {
  return valueDeg > thresholdDeg - (wasAbove ? THRESHOLD_HYSTERESIS_DEG : 0);
}

function selectSize(distanceDeg, previousSize) {
  if (isAboveThreshold(distanceDeg, LARGE_MIN_DISTANCE_DEG, previousSize === 'large')) {
    return 'large';
  }
  const wasMedium = previousSize === 'medium';
  return isAboveThreshold(distanceDeg, MEDIUM_MIN_DISTANCE_DEG, wasMedium) ? 'medium' : 'small';
}

function selectDirection(angleDeg, distanceDeg, previousDirection) {
  if (!previousDirection) return toDirectionName(angleDeg);
  const hysteresisDeg = SECTOR_HYSTERESIS_DEG + toDegrees(Math.atan2(AIM_NOISE_DEG, distanceDeg));
  const errorDeg = Math.abs(wrapSignedDegrees(angleDeg - toBearingDeg(previousDirection)));
  const isInSector = errorDeg <= SECTOR_WIDTH_DEG / 2 + hysteresisDeg;
  return isInSector ? previousDirection : toDirectionName(angleDeg);
}

/** "A long way" makes a step so large that it could cross the clearance that the route keeps. */
function isLargeStepSafe({ aim, bearingDeg, isAimNearSun }, sun, wasLarge) {
  if (!isSunHazardous(sun) || isAimNearSun) return true;
  const sunBearingDeg = computeBearingDeg(aim, toHorizontalCoordinates(sun.directionEnu));
  const offSunDeg = Math.abs(wrapSignedDegrees(bearingDeg - sunBearingDeg));
  const sunDistanceDeg = computeSeparationDeg(aim.directionEnu, sun.directionEnu);
  return (
    isAboveThreshold(sunDistanceDeg, SOLAR_CLEARANCE_DEG + LARGE_MIN_DISTANCE_DEG, wasLarge) ||
    isAboveThreshold(offSunDeg, 90 + SECTOR_WIDTH_DEG / 2, wasLarge)
  );
}

function selectMove({ route, deviceToEnu, sun }, usesScreenAxes, previousInstruction) {
  const angleDeg = usesScreenAxes
    ? toDegrees(toScreenAngleRad(toTangentEnu(route.aim, route.bearingDeg), deviceToEnu))
    : route.bearingDeg;
  const direction = selectDirection(angleDeg, route.distanceDeg, previousInstruction?.direction);
  const distanceSize = selectSize(route.distanceDeg, previousInstruction?.size);
  const canBeLarge = isLargeStepSafe(route, sun, previousInstruction?.size === 'large');
  const size = distanceSize === 'large' && !canBeLarge ? 'medium' : distanceSize;
  const isUnchanged =
    direction === previousInstruction?.direction && size === previousInstruction.size;
  return isUnchanged ? previousInstruction : { type: 'move', direction, size };
}

/** The user faces along the top edge of a flat phone, and along the bottom edge of one overhead. */
function computeFacingAzimuthDeg(aim, deviceToEnu) {
  const forwardDevice = { x: 0, y: aim.altitudeDeg < 0 ? 1 : -1, z: 0 };
  return toHorizontalCoordinates(transformVector(deviceToEnu, forwardDevice)).azimuthDeg;
}

function isTargetBehind({ route, deviceToEnu }, usesScreenAxes, wasBehind) {
  const { aim, target, distanceDeg } = route;
  const facingDeg = usesScreenAxes ? computeFacingAzimuthDeg(aim, deviceToEnu) : aim.azimuthDeg;
  const differenceDeg = Math.abs(wrapSignedDegrees(target.azimuthDeg - facingDeg));
  return (
    isAboveThreshold(differenceDeg, TURN_AROUND_MIN_AZIMUTH_DEG, wasBehind) &&
    isAboveThreshold(distanceDeg, TURN_AROUND_MIN_DISTANCE_DEG, wasBehind)
  );
}

/**
 * "Turn around" names no side, and people look either at the phone or level while they turn.
 * By day it is therefore safe only if the Sun's zone is above both lines of sight.
 */
function isTurnAroundSafe({ route, sun }, wasSafe) {
  if (!isSunHazardous(sun)) return true;
  const sunAltitudeDeg = toHorizontalCoordinates(sun.directionEnu).altitudeDeg;
  const clearanceDeg = sunAltitudeDeg - Math.max(route.aim.altitudeDeg, 0);
  return isAboveThreshold(clearanceDeg, SOLAR_CLEARANCE_DEG, wasSafe);
}

function selectMovement(input, usesScreenAxes, previousInstruction) {
  const wasTurnAround = previousInstruction === TURN_AROUND;
  const isTurnAround =
    isTargetBehind(input, usesScreenAxes, wasTurnAround) && isTurnAroundSafe(input, wasTurnAround);
  return isTurnAround ? TURN_AROUND : selectMove(input, usesScreenAxes, previousInstruction);
}

function isCentered({ instruction, holdStillStartTimeMs }, distanceDeg, timeMs) {
  if (instruction === HOLD_STILL) {
    const isInGracePeriod = timeMs - holdStillStartTimeMs <= HOLD_STILL_GRACE_MS;
    return distanceDeg <= (isInGracePeriod ? HOLD_STILL_EXIT_RADIUS_DEG : HOLD_RADIUS_DEG);
  }
  const isOnEdge = holdStillStartTimeMs !== null;
  return distanceDeg <= (isOnEdge ? HOLD_STILL_REENTRY_RADIUS_DEG : HOLD_RADIUS_DEG);
}

/**
 * Returns the phrasing after `input`, `{ route, targetDistanceDeg, deviceToEnu, sun }`. Its
 * `instruction` is the same object until the words change. `route` ends ahead of a moving target,
 * and "Hold still" also applies there, because the target is about to arrive.
 */
export function advancePhrasing(phrasing, input) {
  const { aim, distanceDeg, timeMs } = input.route;
  const isOverhead = isAboveThreshold(aim.altitudeDeg, OVERHEAD_ALTITUDE_DEG, phrasing.isOverhead);
  const isFlat = isAboveThreshold(-aim.altitudeDeg, -FLAT_ALTITUDE_DEG, phrasing.isFlat);

  const nearestDeg = Math.min(distanceDeg, input.targetDistanceDeg);

  if (isCentered(phrasing, nearestDeg, timeMs)) {
    const holdStillStartTimeMs =
      phrasing.instruction === HOLD_STILL ? phrasing.holdStillStartTimeMs : timeMs;
    return { instruction: HOLD_STILL, isOverhead, isFlat, holdStillStartTimeMs };
  }
  return {
    instruction: selectMovement(input, isOverhead || isFlat, phrasing.instruction),
    isOverhead,
    isFlat,
    holdStillStartTimeMs:
      nearestDeg > HOLD_STILL_EXIT_RADIUS_DEG ? null : phrasing.holdStillStartTimeMs,
  };
}
