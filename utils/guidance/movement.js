// Selects the movement that follows a route. Each threshold has hysteresis that favors
// `previousInstruction`, so that sensor noise does not change the result.
import {
  computeBearingDeg,
  SECTOR_WIDTH_DEG,
  toBearingDeg,
  toDirectionName,
  toScreenAngleRad,
  toTangentEnu,
} from './bearing';
import { isSunHazardous, SOLAR_CLEARANCE_DEG, SOLAR_EXCLUSION_RADIUS_DEG } from './solarZone';
import { toDegrees, toRadians, wrapSignedDegrees } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { transformVector } from '../math/matrix';
import { computeSeparationDeg } from '../math/vector';

const TURN_AROUND = { type: 'turnAround' };
const RAISE_PHONE = { type: 'raisePhone' };

const LARGE_MIN_DISTANCE_DEG = 40;
const MEDIUM_MIN_DISTANCE_DEG = 8;
const TURN_AROUND_MIN_AZIMUTH_DEG = 120;
const TURN_AROUND_MIN_DISTANCE_DEG = 45;

/** The largest rotation that a user makes for each `size`: 35° or 10°, plus 30%. */
const MAX_STEPS_DEG = { large: 45.5, medium: 13 };

/** Below this `aim.altitudeDeg`, a 67° field of view contains no sky. */
const GROUND_ALTITUDE_DEG = -35;

const THRESHOLD_HYSTERESIS_DEG = 1;
const SECTOR_HYSTERESIS_DEG = 2;

/** Peak noise of the filtered aim. Its effect on the bearing grows as `distanceDeg` falls. */
const AIM_NOISE_DEG = 0.5;

/** Returns `valueDeg > thresholdDeg`, with the threshold 1° lower if `wasAbove`. */
export function isAboveThreshold(valueDeg, thresholdDeg, wasAbove) {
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

/** Returns `previousInstruction` if it equals `instruction`, so that `===` detects a change. */
function reuseIfEqual(instruction, previousInstruction) {
  const isEqual =
    instruction.type === previousInstruction?.type &&
    instruction.direction === previousInstruction.direction &&
    instruction.size === previousInstruction.size;
  return isEqual ? previousInstruction : instruction;
}

/**
 * Returns the largest `size`, up to `maxSize`, whose longest step along `stepBearingDeg` stays
 * outside the Sun's zone. A route with `isDetour` is curved, so it allows no 'large' step.
 */
function limitSizeNearSun({ route, sun }, stepBearingDeg, maxSize, previousSize) {
  if (!isSunHazardous(sun) || route.isAimNearSun) return maxSize;
  const sunDistanceDeg = computeSeparationDeg(route.aim.directionEnu, sun.directionEnu);
  const approachFraction = Math.cos(toRadians(stepBearingDeg - computeBearingDeg(route.aim, sun)));

  function isStepSafe(size) {
    const remainingDeg = sunDistanceDeg - approachFraction * MAX_STEPS_DEG[size];
    return isAboveThreshold(remainingDeg, SOLAR_EXCLUSION_RADIUS_DEG, size === previousSize);
  }

  if (maxSize === 'large' && !route.isDetour && isStepSafe('large')) return 'large';
  return maxSize !== 'small' && isStepSafe('medium') ? 'medium' : 'small';
}

function selectDirectionalMove(input, usesScreenAxes, previousInstruction) {
  const { route, deviceToEnu } = input;
  const angleDeg = usesScreenAxes
    ? toDegrees(toScreenAngleRad(toTangentEnu(route.aim, route.bearingDeg), deviceToEnu))
    : route.bearingDeg;
  const direction = selectDirection(angleDeg, route.distanceDeg, previousInstruction?.direction);
  const stepBearingDeg = route.bearingDeg + toBearingDeg(direction) - angleDeg;
  const maxSize = selectSize(route.distanceDeg, previousInstruction?.size);
  const size = limitSizeNearSun(input, stepBearingDeg, maxSize, previousInstruction?.size);
  return reuseIfEqual({ type: 'move', direction, size }, previousInstruction);
}

/**
 * With `usesScreenAxes`, the user faces the device's +y axis if `aim` is down, and −y if it is up.
 */
function computeFacingAzimuthDeg({ route: { aim }, deviceToEnu }, usesScreenAxes) {
  if (!usesScreenAxes) return aim.azimuthDeg;
  const forwardDevice = { x: 0, y: aim.altitudeDeg < 0 ? 1 : -1, z: 0 };
  return toHorizontalCoordinates(transformVector(deviceToEnu, forwardDevice)).azimuthDeg;
}

function isTargetBehind({ target, distanceDeg }, facingAzimuthDeg, wasBehind) {
  const differenceDeg = Math.abs(wrapSignedDegrees(target.azimuthDeg - facingAzimuthDeg));
  return (
    isAboveThreshold(differenceDeg, TURN_AROUND_MIN_AZIMUTH_DEG, wasBehind) &&
    isAboveThreshold(distanceDeg, TURN_AROUND_MIN_DISTANCE_DEG, wasBehind)
  );
}

/**
 * TURN_AROUND names no side, and the user looks either along `route.aim` or level while turning.
 * It is safe only if the Sun is SOLAR_CLEARANCE_DEG above both.
 */
function isTurnAroundSafe({ route, sun }, wasSafe) {
  if (!isSunHazardous(sun)) return true;
  const clearanceDeg = sun.altitudeDeg - Math.max(route.aim.altitudeDeg, 0);
  return isAboveThreshold(clearanceDeg, SOLAR_CLEARANCE_DEG, wasSafe);
}

/** RAISE_PHONE names no altitude, so it is safe only if the Sun is behind the user. */
function isRaiseSafe(sun, facingAzimuthDeg, wasSafe) {
  const differenceDeg = Math.abs(wrapSignedDegrees(sun.azimuthDeg - facingAzimuthDeg));
  return !isSunHazardous(sun) || isAboveThreshold(differenceDeg, 90, wasSafe);
}

/**
 * Returns the movement of the phone for `input`, `{ route, deviceToEnu, sun }`: RAISE_PHONE,
 * TURN_AROUND or `{ type: 'move', direction, size }`.
 */
export function selectMovement(input, usesScreenAxes, previousInstruction) {
  const { route, sun } = input;
  const facingAzimuthDeg = computeFacingAzimuthDeg(input, usesScreenAxes);

  const wasRaise = previousInstruction === RAISE_PHONE;
  const isAimAtGround = isAboveThreshold(-route.aim.altitudeDeg, -GROUND_ALTITUDE_DEG, wasRaise);
  if (isAimAtGround && isRaiseSafe(sun, facingAzimuthDeg, wasRaise)) return RAISE_PHONE;

  const wasTurn = previousInstruction === TURN_AROUND;
  if (isTargetBehind(route, facingAzimuthDeg, wasTurn) && isTurnAroundSafe(input, wasTurn)) {
    return TURN_AROUND;
  }
  return selectDirectionalMove(input, usesScreenAxes, previousInstruction);
}

/** Returns `{ type: 'drag', direction, size }`. The finger moves opposite to `route.bearingDeg`. */
export function selectDrag({ bearingDeg, distanceDeg }, previousInstruction) {
  const direction = selectDirection(bearingDeg + 180, distanceDeg, previousInstruction?.direction);
  const size = selectSize(distanceDeg, previousInstruction?.size);
  return reuseIfEqual({ type: 'drag', direction, size }, previousInstruction);
}
