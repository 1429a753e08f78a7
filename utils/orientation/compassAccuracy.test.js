import { createCompassMonitor } from './compassAccuracy';
import { createPoseMatrix } from './pose';
import { scaleVector } from '../math/vector';

const EXPECTED_FIELD = { intensityMicrotesla: 50, inclinationDeg: 60 };
const UPRIGHT_FACING_NORTH = createPoseMatrix({ azimuthDeg: 0, altitudeDeg: 0 });
const CLEAN_FIELD = { x: 0, y: -43.3, z: -25 };
const STRONG_FIELD = scaleVector(CLEAN_FIELD, 1.25);
const ZERO_FIELD = { x: 0, y: 0, z: 0 };

/**
 * Feeds `[fieldDevice, durationMs]` intervals at 5 Hz; returns the times when the result changed.
 */
function findChangeTimes(intervals, deviceToEnu = UPRIGHT_FACING_NORTH) {
  const monitor = createCompassMonitor();
  const changeTimesMs = [];
  let previousResult = false;
  intervals
    .flatMap(([fieldDevice, durationMs]) => Array(durationMs / 200).fill(fieldDevice))
    .forEach((fieldDevice, index) => {
      if (!fieldDevice) return;
      const timeMs = index * 200;
      const result = monitor.checkField({
        fieldDevice,
        deviceToEnu,
        expectedField: EXPECTED_FIELD,
        timeMs,
      });
      if (result !== previousResult) changeTimesMs.push(timeMs);
      previousResult = result;
    });
  return changeTimesMs;
}

test('accepts a field that is 15% too strong', () => {
  expect(findChangeTimes([[scaleVector(CLEAN_FIELD, 1.15), 5000]])).toEqual([]);
});

test.each([
  ['25% too strong', STRONG_FIELD],
  ['25% too weak', scaleVector(CLEAN_FIELD, 0.75)],
  ['zero', ZERO_FIELD],
  ['inclined 15° too little', { x: 0, y: -35.4, z: -35.4 }],
])('prompts after 2 s of a field that is %s', (_, fieldDevice) => {
  expect(findChangeTimes([[fieldDevice, 5000]])).toEqual([2000]);
});

test('ignores a 200 ms disturbance, prompts once for a 10 s one, and clears on recovery', () => {
  const intervals = [
    [STRONG_FIELD, 200],
    [CLEAN_FIELD, 4800],
    [STRONG_FIELD, 10000],
    [CLEAN_FIELD, 5000],
  ];
  expect(findChangeTimes(intervals)).toEqual([7000, 17000]);
});

test('keeps the prompt through a brief recovery', () => {
  expect(
    findChangeTimes([
      [STRONG_FIELD, 3000],
      [CLEAN_FIELD, 1000],
      [STRONG_FIELD, 3000],
    ])
  ).toEqual([2000]);
});

test('does not count time without readings as a disturbance', () => {
  expect(
    findChangeTimes([
      [STRONG_FIELD, 200],
      [null, 10000],
      [STRONG_FIELD, 200],
    ])
  ).toEqual([]);
});

test('checks the intensity while there is no orientation', () => {
  expect(
    findChangeTimes(
      [
        [ZERO_FIELD, 3000],
        [CLEAN_FIELD, 3000],
      ],
      null
    )
  ).toEqual([2000, 5000]);
});
