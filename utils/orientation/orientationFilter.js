// The One Euro filter (Casiez, Roussel and Vogel, 2012) on a quaternion: a low-pass whose cutoff
// rises with angular speed, which limits jitter at rest and lag in a turn.
import { toDegrees } from '../math/angle';
import { SECOND_MS } from '../math/duration';
import { computeRotationBetween, isFiniteQuaternion, rotateQuaternion } from '../math/quaternion';
import { addVectors, computeLength, scaleVector } from '../math/vector';

/** `speedFloorRadPerS` exceeds the speed that the source's noise alone produces. */
const PARAMETERS_BY_SOURCE = {
  deviceMotion: { minCutoffHz: 1, betaHzPerRadPerS: 40, speedFloorRadPerS: 0.06, spikeDeg: 10 },
  compass: { minCutoffHz: 0.3, betaHzPerRadPerS: 4, speedFloorRadPerS: 0.3, spikeDeg: 20 },
};
const VELOCITY_CUTOFF_HZ = 0.5;

/** Lower bound of `intervalS`, because queued samples are delivered with equal `timeMs`. */
const MIN_INTERVAL_S = 1 / 120;

/** Maximum interval between samples. A longer one resets the filter state. */
const MAX_SAMPLE_INTERVAL_MS = 1000;

function toTimeConstantS(cutoffHz) {
  return 1 / (2 * Math.PI * cutoffHz);
}

function createInitialState(sample) {
  return {
    acceptedSample: sample,
    filtered: sample.deviceToMagneticEnu,
    velocityRadPerS: { x: 0, y: 0, z: 0 },
  };
}

function isContinuation(previousSample, sample) {
  return (
    sample.source === previousSample.source &&
    sample.timeMs - previousSample.timeMs <= MAX_SAMPLE_INTERVAL_MS
  );
}

/** `stepRad` is the rotation vector from the last accepted sample to `sample`. */
function advanceState(state, sample, stepRad) {
  const { minCutoffHz, betaHzPerRadPerS, speedFloorRadPerS } = PARAMETERS_BY_SOURCE[sample.source];
  const elapsedS = (sample.timeMs - state.acceptedSample.timeMs) / SECOND_MS;
  const intervalS = Math.max(elapsedS, MIN_INTERVAL_S);

  // `velocityRadPerS` is filtered as a vector, so that zero-mean noise adds nothing to the speed.
  const velocityTimeConstantS = toTimeConstantS(VELOCITY_CUTOFF_HZ);
  const velocityRadPerS = scaleVector(
    addVectors(scaleVector(state.velocityRadPerS, velocityTimeConstantS), stepRad),
    1 / (velocityTimeConstantS + intervalS)
  );

  const excessSpeedRadPerS = Math.max(0, computeLength(velocityRadPerS) - speedFloorRadPerS);
  const cutoffHz = minCutoffHz + betaHzPerRadPerS * excessSpeedRadPerS;
  const gain = intervalS / (intervalS + toTimeConstantS(cutoffHz));
  const errorRad = computeRotationBetween(state.filtered, sample.deviceToMagneticEnu);
  const filtered = rotateQuaternion(state.filtered, scaleVector(errorRad, gain));
  return { acceptedSample: sample, filtered, velocityRadPerS };
}

/**
 * Creates a filter. `filterSample({ deviceToMagneticEnu, source, timeMs })` returns the filtered
 * quaternion, or null for a dropped sample: a non-finite one, or the first of a jump.
 */
export function createOrientationFilter() {
  let state = null;
  let wasJump = false;

  function filterSample(sample) {
    if (!isFiniteQuaternion(sample.deviceToMagneticEnu)) return null;
    if (state === null || !isContinuation(state.acceptedSample, sample)) {
      state = createInitialState(sample);
      wasJump = false;
      return state.filtered;
    }

    const stepRad = computeRotationBetween(
      state.acceptedSample.deviceToMagneticEnu,
      sample.deviceToMagneticEnu
    );
    const isJump = toDegrees(computeLength(stepRad)) > PARAMETERS_BY_SOURCE[sample.source].spikeDeg;
    const isSpike = isJump && !wasJump;
    wasJump = isJump;
    if (isSpike) return null;

    state = advanceState(state, sample, stepRad);
    return state.filtered;
  }

  return { filterSample };
}
