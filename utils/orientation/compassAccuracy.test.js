import { createCompassMonitor } from './compassAccuracy';
import { createPoseMatrix } from './pose';
import { scaleVector } from '../math/vector';

const EXPECTED_FIELD = { intensityMicrotesla: 50, inclinationDeg: 60 };
const UPRIGHT_FACING_NORTH = createPoseMatrix({ azimuthDeg: 0, altitudeDeg: 0 });
const CLEAN_FIELD = { x: 0, y: -43.3, z: -25 };
const STRONG_FIELD = scaleVector(CLEAN_FIELD, 1.25);
const ZERO_FIELD = { x: 0, y: 0, z: 0 };

const READING_INTERVAL_MS = 200;

/**
 * Passes each `[fieldDevice, durationMs]` of `intervals` to a monitor at 5 Hz, and returns its last
 * result. A null `fieldDevice` is an interval without readings.
 */
function checkIntervals(intervals, deviceToEnu = UPRIGHT_FACING_NORTH) {
  const monitor = createCompassMonitor();
  let needsCalibration = null;
  let timeMs = 0;
  for (const [fieldDevice, durationMs] of intervals) {
    const endTimeMs = timeMs + durationMs;
    for (; timeMs < endTimeMs; timeMs += READING_INTERVAL_MS) {
      const reading = { fieldDevice, deviceToEnu, expectedField: EXPECTED_FIELD, timeMs };
      if (fieldDevice) needsCalibration = monitor.checkField(reading);
    }
  }
  return needsCalibration;
}

test('needs no calibration after 5 s of a field that is 15% too strong', () => {
  expect(checkIntervals([[scaleVector(CLEAN_FIELD, 1.15), 5000]])).toBe(false);
});

test.each([
  ['25% too strong', STRONG_FIELD],
  ['25% too weak', scaleVector(CLEAN_FIELD, 0.75)],
  ['zero', ZERO_FIELD],
  ['inclined by 45° instead of 60°', { x: 0, y: -35.4, z: -35.4 }],
])('needs calibration after 2.2 s of a field that is %s', (_, fieldDevice) => {
  expect(checkIntervals([[fieldDevice, 2200]])).toBe(true);
});

test('needs no calibration during the first 2 s of a disturbance', () => {
  expect(checkIntervals([[STRONG_FIELD, 2000]])).toBe(false);
});

test.each([
  ['200 ms of a clean field', [CLEAN_FIELD, 200]],
  ['10 s without readings', [null, 10000]],
])('needs no calibration after two 2 s disturbances separated by %s', (_, interruption) => {
  expect(checkIntervals([[STRONG_FIELD, 2000], interruption, [STRONG_FIELD, 2000]])).toBe(false);
});

test.each([
  [2000, true],
  [2200, false],
])('%d ms after a 10 s disturbance ends, the result is %s', (durationMs, expected) => {
  const intervals = [
    [STRONG_FIELD, 10000],
    [CLEAN_FIELD, durationMs],
  ];
  expect(checkIntervals(intervals)).toBe(expected);
});

test.each([
  ['zero', true, ZERO_FIELD],
  ['clean', false, CLEAN_FIELD],
])('with deviceToEnu = null, the result for a %s field is %s', (_, expected, fieldDevice) => {
  expect(checkIntervals([[fieldDevice, 3000]], null)).toBe(expected);
});
