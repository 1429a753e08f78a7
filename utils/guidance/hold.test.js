import { startGuidanceRun } from '../../tests/support/guidanceRun';

const TARGET = { azimuthDeg: 200, altitudeDeg: 40 };
const INSIDE_POSE = { azimuthDeg: 200, altitudeDeg: 41.99 };
const OUTSIDE_POSE = { azimuthDeg: 200, altitudeDeg: 42.01 };

function holdOnTarget(options) {
  const run = startGuidanceRun({ pose: INSIDE_POSE, target: TARGET });
  run.sendSamples(options);
  return run;
}

test('400 ms on target gives holdFraction 0.4', () => {
  expect(holdOnTarget({ durationMs: 400 }).overlay.holdFraction).toBe(0.4);
});

test('an aim 2.01° from the target stays in the state guiding for 5 s', () => {
  const run = holdOnTarget({ durationMs: 5000, pose: OUTSIDE_POSE });
  expect(run.status.state).toBe('guiding');
});

test.each([8, 200, 500])('the hold takes 1 s with a sample every %d ms', (intervalMs) => {
  const run = holdOnTarget({ durationMs: 2000, intervalMs });
  expect(run.getEffects('playHaptic')).toMatchObject([{ timeMs: 1000 }]);
});

test.each([
  ['leaving 2°', { pose: OUTSIDE_POSE }],
  ['a gap of more than 500 ms', { intervalMs: 501 }],
])('%s restarts the hold', (_, interruption) => {
  const run = holdOnTarget({ durationMs: 900 });
  run.sendSample(interruption);
  run.sendSample({ pose: INSIDE_POSE, intervalMs: 0 });
  expect(run).toMatchObject({ status: { state: 'onTarget' }, overlay: { holdFraction: 0 } });
});

test('samples with equal timestamps do not advance the hold', () => {
  const run = holdOnTarget({ durationMs: 100 });
  for (let count = 0; count < 200; count++) run.sendSample({ intervalMs: 0 });
  expect(run.overlay.holdFraction).toBe(0.1);
});

test('scene updates without a new sample do not advance the hold', () => {
  const run = holdOnTarget({ durationMs: 600 });
  run.sendSamples({ durationMs: 600, pose: null });
  expect(run.overlay.holdFraction).toBe(0.6);
});
