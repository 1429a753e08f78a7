import { createSkyPoint, SATELLITE, startGuidanceRun } from '../../tests/support/guidanceRun';

const PASS_START = { azimuthDeg: 300, altitudeDeg: 10 };
const BELOW_HORIZON = { target: { azimuthDeg: 310, altitudeDeg: -20 }, invisibilityReason: null };
const IN_SHADOW = { target: PASS_START, invisibilityReason: 'inShadow' };
const TOO_LOW = { target: { azimuthDeg: 300, altitudeDeg: 9 }, invisibilityReason: 'tooLow' };
const IN_PASS = { target: PASS_START, invisibilityReason: null, nextEvent: null };

function createPassEvent(delayS) {
  return { timeMs: 1000 * delayS, position: createSkyPoint(PASS_START) };
}

/** Starts a run for a satellite whose next visible pass starts in `delayS`. */
function startSatelliteRun(delayS, inputs) {
  return startGuidanceRun({ skyObject: SATELLITE, nextEvent: createPassEvent(delayS), ...inputs });
}

test.each([
  ['below the horizon', 600, 'awaitingPass', BELOW_HORIZON],
  ['below the horizon', 601, 'belowHorizon', BELOW_HORIZON],
  ['in shadow', 90, 'awaitingPass', IN_SHADOW],
  ['in shadow', 5400, 'guiding', IN_SHADOW],
  ['under 10°', 10, 'awaitingPass', TOO_LOW],
])('a satellite %s, %d s before a pass, starts in %s', (_, delayS, expectedState, inputs) => {
  expect(startSatelliteRun(delayS, inputs).status.state).toBe(expectedState);
});

test.each([
  [120, 'awaitingPass'],
  [5400, 'belowHorizon'],
])('centering a satellite that rises in shadow %d s before a pass keeps %s', (delayS, state) => {
  const run = startSatelliteRun(delayS, BELOW_HORIZON);
  run.sendSamples({ durationMs: 5000, pose: PASS_START, ...IN_SHADOW });
  expect(run.status.state).toBe(state);
});

describe('awaitingPass', () => {
  test('has an arrow of 40° to a pass that starts 40° below the aim', () => {
    const run = startSatelliteRun(120, {
      ...BELOW_HORIZON,
      pose: { azimuthDeg: 300, altitudeDeg: 50 },
    });
    expect(run.overlay.arrow.roundedDistanceDeg).toBe(40);
  });

  test('is announced once, without directions', () => {
    const run = startSatelliteRun(120, BELOW_HORIZON);
    run.sendSamples({ durationMs: 10000, ...TOO_LOW });
    expect(run.getUtterances()).toEqual(['awaitingPass']);
  });

  test('ends with passStart when the pass begins', () => {
    const run = startSatelliteRun(1, TOO_LOW);
    run.sendSample({ intervalMs: 1000, ...IN_PASS });
    expect(run.getUtterances().at(-1)).toBe('passStart opening move');
  });

  test('ends with passStart although Align is open', () => {
    const run = startSatelliteRun(1, TOO_LOW);
    run.dispatchEvent('openAlignment');
    run.sendSample({ intervalMs: 1000, ...IN_PASS });
    expect(run.getUtterances().at(-1)).toBe('passStart opening move');
  });

  test('is replaced at a chosen time by the phrases chosenTime and belowHorizon', () => {
    const run = startSatelliteRun(120, { ...BELOW_HORIZON, chosenTimeMs: 0 });
    expect(run.getUtterances()).toEqual(['chosenTime belowHorizon']);
  });
});

test('a visible pass that ends before the hold is followed by belowHorizon', () => {
  const run = startSatelliteRun(0, IN_PASS);
  run.sendSample({ ...IN_SHADOW, nextEvent: createPassEvent(5400) });
  expect(run.status.state).toBe('belowHorizon');
});

test('the start of a later pass keeps the result of a found satellite', () => {
  const run = startSatelliteRun(0, { ...IN_PASS, pose: PASS_START });
  run.sendSamples({ durationMs: 1000 });
  run.sendSample({ ...BELOW_HORIZON, nextEvent: createPassEvent(120) });
  run.sendSample({ intervalMs: 120000, ...IN_PASS });
  expect(run.status.foundTimeMs).toBe(1000);
});
