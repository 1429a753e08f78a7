import { IDLE_SESSION, reduceGuidance } from './guidanceReducer';
import { startGuidanceRun } from '../../tests/support/guidanceRun';

const TARGET = { azimuthDeg: 90, altitudeDeg: 30 };
const SET_TARGET = { azimuthDeg: 90, altitudeDeg: -1 };
const NO_GUIDANCE = { arrowAngleRad: null, distanceDeg: null, instruction: null, holdFraction: 0 };

function createFoundRun(conditions) {
  const run = startGuidanceRun({ pose: TARGET, target: TARGET, ...conditions });
  run.sendSamples({ durationMs: 1000 });
  return run;
}

describe.each([
  ['unavailable', { target: null }],
  ['belowHorizon', { target: SET_TARGET }],
  ['solarExclusion', { target: TARGET, sun: { azimuthDeg: 90, altitudeDeg: 59 } }],
])('%s', (state, conditions) => {
  test('has no arrow, instruction or hold, and is announced once', () => {
    const run = startGuidanceRun({ ...conditions, pose: conditions.target ?? TARGET });
    run.sendSamples({ durationMs: 7000 });
    expect(run.session).toMatchObject({ state, ...NO_GUIDANCE });
    expect(run.effects).toEqual([{ type: 'announce', phrases: [{ type: state }], timeMs: 0 }]);
  });

  test('is classified without an orientation', () => {
    expect(startGuidanceRun({ ...conditions, pose: null }).session.state).toBe(state);
  });

  test('is classified at a chosen time', () => {
    expect(startGuidanceRun({ ...conditions, isLiveSky: false }).session.state).toBe(state);
  });

  test('interrupts a hold', () => {
    const run = startGuidanceRun({ pose: TARGET, target: TARGET });
    run.sendSamples({ durationMs: 900 });
    run.sendSample(conditions);
    expect(run.session).toMatchObject({ state, ...NO_GUIDANCE });
    expect(run.getUtterances()).toEqual(['holdStill', state]);
  });

  test('is replaced by guidance, spoken at once, when its cause ends', () => {
    const run = startGuidanceRun(conditions);
    run.sendSample({ target: TARGET, sun: { azimuthDeg: 270, altitudeDeg: -5 } });
    expect(run.session.state).toBe('guiding');
    expect(run.getUtterances()).toEqual([state, 'move']);
  });
});

describe('guiding', () => {
  test.each([
    ['31° from the Sun', TARGET, { azimuthDeg: 90, altitudeDeg: 61 }],
    [
      '15° from a Sun that has set',
      { azimuthDeg: 90, altitudeDeg: 10 },
      { azimuthDeg: 90, altitudeDeg: -5 },
    ],
  ])('applies to a target %s', (_, target, sun) => {
    expect(startGuidanceRun({ target, sun }).session.state).toBe('guiding');
  });

  test('reports the distance, arrow and instruction', () => {
    const run = startGuidanceRun({ pose: { azimuthDeg: 90, altitudeDeg: 10 }, target: TARGET });
    expect(run.session).toMatchObject({
      targetId: 'jupiter',
      state: 'guiding',
      distanceDeg: expect.closeTo(20),
      arrowAngleRad: expect.closeTo(0),
      instruction: { type: 'move', direction: 'up', size: 'medium' },
    });
  });

  test('has no arrow or speech before the first orientation', () => {
    const run = startGuidanceRun({ pose: null, target: TARGET });
    expect(run.session).toMatchObject({ state: 'guiding', ...NO_GUIDANCE });
    expect(run.effects).toEqual([]);
  });
});

describe('found', () => {
  test('signals success, announces and logs once', () => {
    const run = createFoundRun();
    run.sendSamples({ durationMs: 10000 });
    expect(run.effects.filter(({ timeMs }) => timeMs > 0)).toEqual([
      { type: 'signalSuccess', timeMs: 1000 },
      { type: 'announce', phrases: [{ type: 'found' }], timeMs: 1000 },
      { type: 'logFind', targetId: 'jupiter', timeMs: 1000 },
    ]);
  });

  test('signals success but logs nothing at a chosen time', () => {
    const run = createFoundRun({ isLiveSky: false });
    expect(run.getEffects('signalSuccess')).toHaveLength(1);
    expect(run.getEffects('logFind')).toEqual([]);
  });

  test('lasts 3 s whatever the phone and the target do, then becomes idle', () => {
    const run = createFoundRun();
    run.sendSample({ intervalMs: 2999, pose: null, target: SET_TARGET });
    expect(run.session.state).toBe('found');
    run.sendSample({ intervalMs: 1 });
    expect(run.session).toBe(IDLE_SESSION);
  });

  test('is not repeated after a pause', () => {
    const run = createFoundRun();
    run.dispatchEvent({ type: 'pause' });
    run.sendSamples({ durationMs: 5000 });
    expect(run.getEffects('logFind')).toHaveLength(1);
    expect(run.session).toBe(IDLE_SESSION);
  });
});

describe('events', () => {
  test('cancel ends the run and stops speech', () => {
    const run = startGuidanceRun({ target: TARGET });
    expect(run.dispatchEvent({ type: 'cancel' })).toEqual([{ type: 'stopSpeech' }]);
    expect(run.session).toBe(IDLE_SESSION);
  });

  test('start replaces a run and discards its hold', () => {
    const run = startGuidanceRun({ pose: TARGET, target: TARGET });
    run.sendSamples({ durationMs: 980 });
    run.dispatchEvent({ type: 'start', targetId: 'mars', voice: true });
    run.sendSamples({ durationMs: 2000 });
    expect(run.getEffects('logFind')).toEqual([
      { type: 'logFind', targetId: 'mars', timeMs: 2000 },
    ]);
  });

  test('start stops the speech of the run that it replaces', () => {
    const run = startGuidanceRun({ target: TARGET });
    expect(run.dispatchEvent({ type: 'start', targetId: 'mars', voice: true })).toEqual([
      { type: 'stopSpeech' },
    ]);
  });

  test('pause stops speech and resets the hold', () => {
    const run = startGuidanceRun({ pose: TARGET, target: TARGET });
    run.sendSamples({ durationMs: 980 });
    expect(run.dispatchEvent({ type: 'pause' })).toEqual([{ type: 'stopSpeech' }]);
    run.sendSample();
    expect(run.session).toMatchObject({ state: 'onTarget', holdFraction: 0 });
  });

  test('an idle session ignores a sample', () => {
    expect(reduceGuidance(IDLE_SESSION, { type: 'sample' })).toEqual({
      session: IDLE_SESSION,
      effects: [],
    });
  });

  test.each(['pause', 'cancel'])('%s stops speech that outlasts the session', (type) => {
    expect(reduceGuidance(IDLE_SESSION, { type })).toEqual({
      session: IDLE_SESSION,
      effects: [{ type: 'stopSpeech' }],
    });
  });

  test('an unknown event type throws', () => {
    const run = startGuidanceRun({ target: TARGET });
    expect(() => run.dispatchEvent({ type: 'resume' })).toThrow('event.type: resume');
  });
});
