import { toRadians } from '../../utils/math/angle';
import { toEnuDirection } from '../../utils/math/direction';
import { SECOND_MS } from '../../utils/math/duration';
import { transformVector, transposeMatrix } from '../../utils/math/matrix';
import {
  computeRotationBetween,
  rotateQuaternion,
  toRotationMatrix,
} from '../../utils/math/quaternion';
import { scaleVector } from '../../utils/math/vector';
import { createObservable } from '../../utils/observable';
import { computeMagneticField } from '../../utils/orientation/magneticField';
import { createPoseMatrix, createPoseQuaternion } from '../../utils/orientation/pose';

const SAMPLE_INTERVAL_MS = 1000 / 60;
const FIELD_INTERVAL_MS = 200;

const TILT_NOISE_DEG = 0.15;
const YAW_NOISE_DEG_BY_SOURCE = { deviceMotion: 0.5, compass: 3 };
const DISTURBED_INTENSITY_FACTOR = 2;

/** Returns uniform noise whose RMS is `rmsDeg`. */
function sampleNoiseRad(rmsDeg) {
  return toRadians(rmsDeg) * Math.sqrt(12) * (Math.random() - 0.5);
}

/** Returns the mean angular velocity between two samples, in rad/s and device axes. */
function computeAngularVelocity(start, end) {
  const turnRad = computeRotationBetween(start.deviceToMagneticEnu, end.deviceToMagneticEnu);
  const enuToDevice = transposeMatrix(toRotationMatrix(start.deviceToMagneticEnu));
  const intervalS = (end.sensorTimeMs - start.sensorTimeMs) / SECOND_MS;
  return scaleVector(transformVector(enuToDevice, turnRad), 1 / intervalS);
}

/**
 * Returns `{ getPose, setPose, subscribeToPose, orientation }`: a phone's true pose, and the
 * orientation service that measures it with noise and `scenario.compassBiasDeg`.
 */
export function createSimulatedPhone(scenario, clock) {
  const source = scenario.sensors;
  const field = computeMagneticField({ ...scenario, elevationM: 0 }, clock.getTimeMs());
  const truePose = createObservable({ azimuthDeg: 170, altitudeDeg: 35, rollDeg: 0 });
  let previousSample = null;

  function createSample() {
    const pose = truePose.getValue();
    const azimuthDeg = pose.azimuthDeg - field.declinationDeg + scenario.compassBiasDeg;
    const deviceToMagneticEnu = rotateQuaternion(createPoseQuaternion({ ...pose, azimuthDeg }), {
      x: sampleNoiseRad(TILT_NOISE_DEG),
      y: sampleNoiseRad(TILT_NOISE_DEG),
      z: sampleNoiseRad(YAW_NOISE_DEG_BY_SOURCE[source]),
    });
    const timeMs = clock.getElapsedMs();
    const sample = { deviceToMagneticEnu, sensorTimeMs: timeMs, source, timeMs };
    // `angularVelocityRadPerS` includes the noise, because a phone integrates it to get the sample.
    const angularVelocityRadPerS =
      source === 'deviceMotion' && previousSample
        ? computeAngularVelocity(previousSample, sample)
        : null;
    previousSample = sample;
    return { ...sample, angularVelocityRadPerS };
  }

  function measureField() {
    const fieldEnu = scaleVector(
      toEnuDirection({ azimuthDeg: field.declinationDeg, altitudeDeg: -field.inclinationDeg }),
      field.intensityMicrotesla * (scenario.compassDisturbed ? DISTURBED_INTENSITY_FACTOR : 1)
    );
    return transformVector(transposeMatrix(createPoseMatrix(truePose.getValue())), fieldEnu);
  }

  function subscribe({ onSample, onSourceChange, onMagneticField }) {
    onSourceChange(source);
    if (source === 'none') return () => {};
    const timers = [
      setInterval(() => onSample(createSample()), SAMPLE_INTERVAL_MS),
      setInterval(() => onMagneticField(measureField()), FIELD_INTERVAL_MS),
    ];
    return () => timers.forEach((timer) => clearInterval(timer));
  }

  return {
    getPose: truePose.getValue,
    setPose({ azimuthDeg, altitudeDeg, rollDeg = 0 }) {
      truePose.setValue({ azimuthDeg, altitudeDeg, rollDeg });
    },
    subscribeToPose: truePose.subscribe,
    orientation: { subscribe },
  };
}
