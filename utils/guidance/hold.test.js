import { startGuidanceRun } from '../../tests/support/guidanceRun';

const TARGET = { azimuthDeg: 200, altitudeDeg: 40 };
const INSIDE_POSE = { azimuthDeg: 200, altitudeDeg: 41.99 };
const OUTSIDE_POSE = { azimuthDeg: 200, altitudeDeg: 42.01 };

function holdOnTarget(options) {
  const run = startGuidanceRun({ pose: INSIDE_POSE, target: TARGET });
  run.sendSamples(options);
  return run;
}

test('the ring fills in proportion to elapsed time', () => {
  expect(holdOnTarget({ durationMs: 400 }).session).toMatchObject({
    state: 'onTarget',
    holdFraction: 0.4,
  });
});

test('an aim just outside 2° never starts the hold', () => {
  const run = holdOnTarget({ durationMs: 5000, pose: OUTSIDE_POSE });
  expect(run.session).toMatchObject({ state: 'guiding', holdFraction: 0 });
});

test.each([8, 200, 500])('the hold takes 1 s with a sample every %d ms', (intervalMs) => {
  const run = holdOnTarget({ durationMs: 2000, intervalMs });
  expect(run.getEffects('signalSuccess')).toMatchObject([{ timeMs: 1000 }]);
});

test.each([
  ['leaving 2°', { pose: OUTSIDE_POSE }],
  ['a gap of more than 500 ms', { intervalMs: 501 }],
  ['a sample without an orientation', { pose: null }],
])('%s restarts the hold', (_, interruption) => {
  const run = holdOnTarget({ durationMs: 900 });
  run.sendSample(interruption);
  run.sendSample({ pose: INSIDE_POSE, intervalMs: 0 });
  expect(run.session).toMatchObject({ state: 'onTarget', holdFraction: 0 });
});

test('samples with equal timestamps do not advance the hold', () => {
  const run = holdOnTarget({ durationMs: 100 });
  for (let count = 0; count < 200; count++) run.sendSample({ intervalMs: 0 });
  expect(run.session.holdFraction).toBe(0.1);
});
