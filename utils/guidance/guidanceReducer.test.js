import { PLANET, startGuidanceRun } from '../../tests/support/guidanceRun';

const TARGET = { azimuthDeg: 90, altitudeDeg: 30 };
const SET_TARGET = { azimuthDeg: 90, altitudeDeg: -1 };
const GROUND_POSE = { azimuthDeg: 90, altitudeDeg: -60 };
const MARS = { ...PLANET, id: 'mars' };
const CHOSEN_TIME_MS = Date.parse('2027-01-08T04:15Z');

/** Returns a run whose hold completed at 1,000 ms. */
function createFoundRun(inputs) {
  const run = startGuidanceRun({ pose: TARGET, target: TARGET, ...inputs });
  run.sendSamples({ durationMs: 1000 });
  return run;
}

describe.each([
  ['unavailable', { target: null }],
  ['belowHorizon', { target: SET_TARGET }],
  ['solarExclusion', { target: TARGET, sun: { azimuthDeg: 90, altitudeDeg: 59 } }],
])('%s', (state, inputs) => {
  test('has no overlay', () => {
    expect(startGuidanceRun(inputs).overlay).toBeNull();
  });

  test('has one announcement as its only effect in 7 s on target', () => {
    const run = startGuidanceRun({ ...inputs, pose: inputs.target ?? TARGET });
    run.sendSamples({ durationMs: 7000 });
    expect(run.effects).toEqual([{ type: 'announce', phrases: [{ type: state }], timeMs: 0 }]);
  });

  test('is entered without an orientation', () => {
    expect(startGuidanceRun({ ...inputs, pose: null }).status.state).toBe(state);
  });

  test('is entered at a chosen time', () => {
    expect(startGuidanceRun({ ...inputs, chosenTimeMs: CHOSEN_TIME_MS }).status.state).toBe(state);
  });

  test('interrupts a hold of 900 ms', () => {
    const run = startGuidanceRun({ pose: TARGET, target: TARGET });
    run.sendSamples({ durationMs: 900 });
    run.sendSamples({ durationMs: 900, ...inputs });
    expect(run.getUtterances()).toEqual(['opening holdStill', state]);
  });

  test('is followed by the opening phrase on the first unblocked sample', () => {
    const run = startGuidanceRun(inputs);
    run.sendSample({ target: TARGET, sun: { azimuthDeg: 270, altitudeDeg: -5 } });
    expect(run.getUtterances()).toEqual([state, 'opening move']);
  });
});

test.each([
  { sunAltitudeDeg: 39, expectedState: 'solarExclusion' },
  { sunAltitudeDeg: 41, expectedState: 'guiding' },
  { sunAltitudeDeg: -2.9, expectedState: 'solarExclusion' },
  { sunAltitudeDeg: -3.1, expectedState: 'guiding' },
])(
  'a target at 10° in line with a Sun at $sunAltitudeDeg° gives $expectedState',
  ({ sunAltitudeDeg, expectedState }) => {
    const run = startGuidanceRun({
      target: { azimuthDeg: 90, altitudeDeg: 10 },
      sun: { azimuthDeg: 90, altitudeDeg: sunAltitudeDeg },
    });
    expect(run.status.state).toBe(expectedState);
  }
);

describe('guiding', () => {
  test('an aim 20° below the target gives an upward arrow of 20°', () => {
    const run = startGuidanceRun({ pose: { azimuthDeg: 90, altitudeDeg: 10 }, target: TARGET });
    expect(run.overlay.arrow).toMatchObject({
      angleRad: expect.closeTo(0),
      roundedDistanceDeg: 20,
    });
  });

  test('has no effect before the first orientation', () => {
    expect(startGuidanceRun({ pose: null, target: TARGET }).effects).toEqual([]);
  });

  test('has no arrow once the orientation is more than 1 s old', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.sendSample({ intervalMs: 1001, pose: null });
    expect(run.overlay.arrow).toBeNull();
  });
});

describe('a completed hold', () => {
  test('has each success effect once', () => {
    const run = createFoundRun();
    run.sendSamples({ durationMs: 10000 });
    expect(run.effects.filter(({ timeMs }) => timeMs > 0)).toMatchObject([
      { type: 'playHaptic', timeMs: 1000 },
      { type: 'playChime', timeMs: 1000 },
      { type: 'saveFind', find: { objectId: 'jupiter' }, timeMs: 1000 },
      { type: 'announce', phrases: [{ type: 'found' }, { type: 'successLine' }], timeMs: 1000 },
    ]);
  });

  test('saves no Find at a chosen time', () => {
    const run = createFoundRun({ chosenTimeMs: CHOSEN_TIME_MS });
    expect(run.status.state).toBe('found');
    expect(run.getEffects('saveFind')).toEqual([]);
  });

  test('plays no chime while muted', () => {
    const run = startGuidanceRun({ pose: TARGET, target: TARGET });
    run.dispatchEvent('mute');
    run.sendSamples({ durationMs: 1000 });
    expect(run.status.state).toBe('found');
    expect(run.getEffects('playChime')).toEqual([]);
  });

  test.each([
    [2999, 'found'],
    [3000, 'idle'],
  ])('is followed after %d ms by the state %s', (intervalMs, expectedState) => {
    const run = createFoundRun();
    run.sendSample({ intervalMs, pose: null, target: SET_TARGET });
    expect(run.status.state).toBe(expectedState);
  });

  test('is not repeated after a pause', () => {
    const run = createFoundRun();
    run.dispatchEvent('pause');
    run.dispatchEvent('unpause');
    run.sendSamples({ durationMs: 5000 });
    expect(run.getUtterances()).toEqual(['opening holdStill', 'found successLine']);
  });

  test('speaks the success line again when its key changes', () => {
    const run = createFoundRun();
    run.sendSample({ intervalMs: 9000, successLine: { hint: { key: 'twilight' } } });
    expect(run.getUtterances().slice(2)).toEqual(['successLine']);
  });
});

describe('after success, with the phone lowered', () => {
  function lowerPhone() {
    const run = createFoundRun();
    run.sendSamples({ durationMs: 10000, pose: GROUND_POSE });
    return run;
  }

  test('an aim 90° from the target has an arrow of 90°', () => {
    expect(lowerPhone().overlay.arrow.roundedDistanceDeg).toBe(90);
  });

  test('no utterance follows the success line within 10 s', () => {
    expect(lowerPhone().getUtterances().at(-1)).toBe('found successLine');
  });

  test('resume speaks the phrases opening and raisePhone', () => {
    const run = lowerPhone();
    run.dispatchEvent('resume');
    expect(run.getUtterances().at(-1)).toBe('opening raisePhone');
  });

  test('a second hold after resume saves no second Find', () => {
    const run = lowerPhone();
    run.dispatchEvent('resume');
    run.sendSamples({ durationMs: 1100, pose: TARGET });
    expect(run.status.state).toBe('found');
    expect(run.getEffects('saveFind')).toHaveLength(1);
  });

  test('an aim in the Sun’s zone speaks sunWarning', () => {
    const run = lowerPhone();
    const sun = { azimuthDeg: 200, altitudeDeg: 30 };
    run.sendSample({ sun, pose: { azimuthDeg: 180, altitudeDeg: 30 } });
    expect(run.getUtterances().at(-1)).toBe('sunWarning move');
  });
});

test('a return to the live sky after a success at a chosen time allows one Find', () => {
  const run = createFoundRun({ chosenTimeMs: CHOSEN_TIME_MS });
  run.sendSamples({ durationMs: 1100, chosenTimeMs: null });
  expect(run.getEffects('saveFind')).toHaveLength(1);
});

describe.each([
  ['end', undefined],
  ['start', { skyObject: MARS }],
])('%s', (type, fields) => {
  test('has only the effect stopSpeech', () => {
    const run = startGuidanceRun({ target: TARGET });
    expect(run.dispatchEvent(type, fields)).toEqual([{ type: 'stopSpeech' }]);
  });

  test('has the effect releaseTime after a chooseTime event', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.dispatchEvent('chooseTime', { chosenTimeMs: CHOSEN_TIME_MS });
    run.dispatchEvent(type, fields);
    expect(run.getEffects('releaseTime')).toMatchObject([{ chosenTimeMs: CHOSEN_TIME_MS }]);
  });

  test('keeps isVoiceOn false after mute', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.dispatchEvent('mute');
    run.dispatchEvent(type, fields);
    expect(run.status.isVoiceOn).toBe(false);
  });
});

test('start discards a hold of 980 ms', () => {
  const run = startGuidanceRun({ pose: TARGET, target: TARGET });
  run.sendSamples({ durationMs: 980 });
  run.dispatchEvent('start', { skyObject: MARS });
  run.sendSamples({ durationMs: 2000 });
  expect(run.getEffects('saveFind')).toMatchObject([{ find: { objectId: 'mars' }, timeMs: 1980 }]);
});

describe('pause', () => {
  test('has only the effect stopSpeech', () => {
    const run = startGuidanceRun({ target: TARGET });
    expect(run.dispatchEvent('pause')).toEqual([{ type: 'stopSpeech' }]);
  });

  test('resets a hold of 980 ms, although samples continue on target', () => {
    const run = startGuidanceRun({ pose: TARGET, target: TARGET });
    run.sendSamples({ durationMs: 980 });
    run.dispatchEvent('pause');
    run.sendSamples({ durationMs: 2000 });
    run.dispatchEvent('unpause');
    expect(run.overlay).toMatchObject({ isFound: false, holdFraction: 0 });
  });
});
