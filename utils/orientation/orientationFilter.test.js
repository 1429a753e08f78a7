import { createOrientationFilter } from './orientationFilter';
import { createPoseQuaternion } from './pose';
import { toDegrees } from '../math/angle';
import { computeRotationBetween } from '../math/quaternion';
import { computeLength } from '../math/vector';

/** Returns each output's angle from its input in degrees, or null where the input was dropped. */
function computeErrorsDeg(inputs, { rateHz = 60, source = 'deviceMotion' } = {}) {
  const filter = createOrientationFilter();
  return inputs.map((input, index) => {
    const deviceToMagneticEnu = createPoseQuaternion({ altitudeDeg: 30, ...input });
    const filtered = filter.filterSample({
      deviceToMagneticEnu,
      source: input.source ?? source,
      timeMs: input.timeMs ?? (index * 1000) / rateHz,
    });
    return (
      filtered && toDegrees(computeLength(computeRotationBetween(filtered, deviceToMagneticEnu)))
    );
  });
}

function toInputs(azimuthsDeg) {
  return azimuthsDeg.map((azimuthDeg) => ({ azimuthDeg }));
}

function createInputs(count, createInput) {
  return Array.from({ length: count }, (_, index) => createInput(index));
}

function expectErrorsBelow(errorsDeg, toleranceDeg) {
  expect(errorsDeg).not.toContain(null);
  expect(Math.max(...errorsDeg)).toBeLessThan(toleranceDeg);
}

const NO_ERROR = expect.closeTo(0, 6);

test('drops a single 40° outlier', () => {
  expect(computeErrorsDeg(toInputs([10, 50, 10]))).toEqual([NO_ERROR, null, NO_ERROR]);
});

test('drops non-finite samples, including the first', () => {
  expect(computeErrorsDeg(toInputs([NaN, 10, NaN, 10]))).toEqual([null, NO_ERROR, null, NO_ERROR]);
});

test('is within 5° of a 90° jump from its second sample', () => {
  const errorsDeg = computeErrorsDeg(toInputs([0, 90, 90, 90]));
  expectErrorsBelow(errorsDeg.slice(2), 5);
});

test('drops only the first sample of a 90°/s turn at 5 Hz', () => {
  const errorsDeg = computeErrorsDeg(toInputs([0, 18, 36, 54, 72, 90]), { rateHz: 5 });
  expect(errorsDeg[1]).toBeNull();
  expectErrorsBelow(errorsDeg.slice(2), 1);
});

test.each([
  ['deviceMotion', 9, false],
  ['deviceMotion', 11, true],
  ['compass', 19, false],
  ['compass', 21, true],
])('for %s, a step of %d° gives isSpike=%s', (source, stepDeg, isSpike) => {
  expect(computeErrorsDeg(toInputs([0, stepDeg]), { source })[1] === null).toBe(isSpike);
});

test.each([5, 30, 60, 120])('lags a steady 30°/s turn by less than 0.5° at %d Hz', (rateHz) => {
  const inputs = createInputs(3 * rateHz, (index) => ({ azimuthDeg: (30 * index) / rateHz }));
  expectErrorsBelow(computeErrorsDeg(inputs, { rateHz }).slice(rateHz), 0.5);
});

test('stays within 0.75° of a turn delivered in bursts of six equal timestamps', () => {
  const inputs = createInputs(180, (index) => ({
    azimuthDeg: index / 2,
    timeMs: 100 * Math.floor(index / 6),
  }));
  expectErrorsBelow(computeErrorsDeg(inputs).slice(60), 0.75);
});

test('stays within 2° when the azimuth wraps from 359° to 1°', () => {
  expectErrorsBelow(computeErrorsDeg(toInputs([359, 359.5, 0, 0.5, 1, 1, 1])), 2);
});

test.each([0, 90, 180, 270])(
  'stays within 2° of a pitch through the horizon and the zenith at azimuth %d°',
  (azimuthDeg) => {
    const inputs = createInputs(240, (index) => ({ azimuthDeg, altitudeDeg: index / 2 - 20 }));
    expectErrorsBelow(computeErrorsDeg(inputs), 2);
  }
);

test('resets to the first sample after a 5 s gap', () => {
  const inputs = [{ azimuthDeg: 0 }, { azimuthDeg: 120, timeMs: 5000 }];
  expect(computeErrorsDeg(inputs)).toEqual([NO_ERROR, NO_ERROR]);
});

test('resets to the first sample of a new source', () => {
  const inputs = [{ azimuthDeg: 0 }, { azimuthDeg: 8, source: 'compass' }];
  expect(computeErrorsDeg(inputs)).toEqual([NO_ERROR, NO_ERROR]);
});
