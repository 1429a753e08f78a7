import { createHeadingTracker } from './headingTracker';
import { createPoseQuaternion, getCameraDirection } from './pose';
import { toRadians } from '../math/angle';
import { toHorizontalCoordinates } from '../math/direction';
import { toRotationMatrix } from '../math/quaternion';

const SAMPLE_INTERVAL_MS = 20;
const ALTITUDE_DEG = 30;
const START_AZIMUTH_DEG = 100;

/** Returns the angular velocity, in device axes, of a clockwise turn about the vertical. */
function createTurnVelocity(speedDegPerS) {
  const speedRadPerS = toRadians(speedDegPerS);
  const altitudeRad = toRadians(ALTITUDE_DEG);
  return {
    x: 0,
    y: -speedRadPerS * Math.cos(altitudeRad),
    z: speedRadPerS * Math.sin(altitudeRad),
  };
}

/** Returns a phone that has rested at START_AZIMUTH_DEG until the end of the 3 s warm-up. */
function createTrackedPhone() {
  let azimuthDeg = START_AZIMUTH_DEG;
  const phone = {
    tracker: createHeadingTracker(),
    sensorTimeMs: 0,
    compassErrorDeg: 0,

    /** Passes one sample, with `overrides`, to the tracker, and returns the corrected azimuth. */
    emitSample(overrides) {
      phone.sensorTimeMs += SAMPLE_INTERVAL_MS;
      const quaternion = phone.tracker.correctSample({
        deviceToMagneticEnu: createPoseQuaternion({
          azimuthDeg: azimuthDeg + phone.compassErrorDeg,
          altitudeDeg: ALTITUDE_DEG,
        }),
        angularVelocityRadPerS: createTurnVelocity(0),
        sensorTimeMs: phone.sensorTimeMs,
        ...overrides,
      });
      return toHorizontalCoordinates(getCameraDirection(toRotationMatrix(quaternion))).azimuthDeg;
    },

    /** Emits samples while the azimuth and the compass error change at constant rates. */
    emitSamples({ durationS, turnDeg = 0, errorChangeDeg = 0, biasDegPerS = 0 }, overrides) {
      const sampleCount = (durationS * 1000) / SAMPLE_INTERVAL_MS;
      const angularVelocityRadPerS = createTurnVelocity(turnDeg / durationS + biasDegPerS);
      for (let index = 0; index < sampleCount; index++) {
        azimuthDeg += turnDeg / sampleCount;
        phone.compassErrorDeg += errorChangeDeg / sampleCount;
        phone.emitSample({ angularVelocityRadPerS, ...overrides });
      }
    },
  };
  phone.emitSamples({ durationS: 4 });
  return phone;
}

/** Returns a phone whose corrected azimuth is 108°. */
function createAlignedPhone() {
  const phone = createTrackedPhone();
  phone.tracker.addAzimuthCorrection(8);
  return phone;
}

test('returns the platform’s azimuth before the first correction', () => {
  const phone = createTrackedPhone();
  phone.emitSamples({ durationS: 1, turnDeg: 60, errorChangeDeg: 10 });
  expect(phone.emitSample()).toBeCloseTo(170);
});

test('adds corrections of 8° and −3° to the azimuth', () => {
  const phone = createAlignedPhone();
  phone.tracker.addAzimuthCorrection(-3);
  expect(phone.emitSample()).toBeCloseTo(105);
});

test('returns the platform’s azimuth after resetCorrection', () => {
  const phone = createAlignedPhone();
  phone.emitSamples({ durationS: 1, errorChangeDeg: 10 });
  phone.tracker.resetCorrection();
  phone.emitSamples({ durationS: 1, errorChangeDeg: 5 });
  expect(phone.emitSample()).toBeCloseTo(115);
});

test('removes a 10° compass error that arises in a 60° turn', () => {
  const phone = createAlignedPhone();
  phone.emitSamples({ durationS: 1, turnDeg: 60, errorChangeDeg: 10 });
  expect(phone.emitSample()).toBeCloseTo(168, 0);
});

test('removes a 110° step in the platform’s azimuth while the phone is at rest', () => {
  const phone = createAlignedPhone();
  phone.compassErrorDeg = 110;
  expect(phone.emitSample()).toBeCloseTo(108);
});

test('follows a 10° compass change with a 40 s time constant', () => {
  const phone = createAlignedPhone();
  phone.compassErrorDeg = 10;
  phone.emitSamples({ durationS: 40 });
  expect(phone.emitSample()).toBeCloseTo(108 + 10 * (1 - 1 / Math.E), 1);
});

test('follows a 90° compass change at 0.7°/s', () => {
  const phone = createAlignedPhone();
  phone.compassErrorDeg = 90;
  phone.emitSamples({ durationS: 10 });
  expect(phone.emitSample()).toBeCloseTo(108 + 7, 1);
});

test('cancels a 0.5°/s gyroscope bias that began 120 s before the correction', () => {
  const phone = createTrackedPhone();
  phone.emitSamples({ durationS: 120, biasDegPerS: 0.5 });
  phone.tracker.addAzimuthCorrection(8);
  phone.emitSamples({ durationS: 15, biasDegPerS: 0.5 });
  expect(phone.emitSample()).toBeCloseTo(108, 0);
});

test.each([
  ['a NaN quaternion', { deviceToMagneticEnu: { x: NaN, y: 0, z: 0, w: 1 } }],
  ['a NaN angular velocity', { angularVelocityRadPerS: { x: 0, y: NaN, z: 0 } }],
  ['a NaN timestamp', { sensorTimeMs: NaN }],
  ['a null angular velocity', { angularVelocityRadPerS: null }],
  ['a 500°/s gyroscope spike', { angularVelocityRadPerS: createTurnVelocity(500) }],
  [
    'a 180° azimuth outlier',
    { deviceToMagneticEnu: createPoseQuaternion({ azimuthDeg: 280, altitudeDeg: ALTITUDE_DEG }) },
  ],
  [
    'an outlier in all three axes',
    {
      deviceToMagneticEnu: createPoseQuaternion({ azimuthDeg: 10, altitudeDeg: -40, rollDeg: 70 }),
    },
  ],
])('keeps the correction after %s', (_, overrides) => {
  const phone = createAlignedPhone();
  phone.emitSample(overrides);
  phone.emitSamples({ durationS: 5 });
  expect(phone.emitSample()).toBeCloseTo(108, 1);
});

test('keeps the correction in a 60° turn without angular velocity', () => {
  const phone = createAlignedPhone();
  phone.emitSamples({ durationS: 1, turnDeg: 60 }, { angularVelocityRadPerS: null });
  expect(phone.emitSample()).toBeCloseTo(168);
});

test('keeps the correction when the source changes with a 5° azimuth difference', () => {
  const phone = createAlignedPhone();
  phone.compassErrorDeg = 5;
  phone.emitSample({ angularVelocityRadPerS: null });
  phone.compassErrorDeg = 0;
  expect(phone.emitSample()).toBeCloseTo(108);
});

test.each([200, 60000, -2000])('keeps the correction across a %d ms timestamp gap', (gapMs) => {
  const phone = createAlignedPhone();
  phone.sensorTimeMs += gapMs;
  phone.compassErrorDeg = 40;
  expect(phone.emitSample()).toBeCloseTo(148);
});

test('keeps the correction while the platform’s azimuth converges after a restart', () => {
  const phone = createAlignedPhone();
  phone.sensorTimeMs += 60000;
  phone.compassErrorDeg = 40;
  phone.emitSamples({ durationS: 2, errorChangeDeg: -40 });
  expect(phone.emitSample()).toBeCloseTo(108);
});

test('resumes tracking 3 s after a restart', () => {
  const phone = createAlignedPhone();
  phone.sensorTimeMs += 60000;
  phone.emitSamples({ durationS: 3 });
  phone.emitSamples({ durationS: 1, errorChangeDeg: 10 });
  expect(phone.emitSample()).toBeCloseTo(108, 0);
});
