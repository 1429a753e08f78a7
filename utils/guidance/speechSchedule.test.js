import { startGuidanceRun } from '../../tests/support/guidanceRun';

const TARGET = { azimuthDeg: 0, altitudeDeg: 30 };

function createPoseBelowTarget(distanceDeg) {
  return { azimuthDeg: 0, altitudeDeg: TARGET.altitudeDeg - distanceDeg };
}

function getSpeechTimes(run) {
  return run.getEffects('announce').map(({ timeMs }) => timeMs);
}

describe('directions', () => {
  test('come at once, then every 3 s', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.sendSamples({ durationMs: 10000 });
    expect(getSpeechTimes(run)).toEqual([0, 3000, 6000, 9000]);
  });

  test('are computed when spoken, and are the words on the card', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.sendSamples({ durationMs: 2980 });
    const [{ phrases }] = run.sendSample({ pose: { azimuthDeg: 0, altitudeDeg: 35 } });
    expect(phrases).toEqual([{ type: 'move', direction: 'down', size: 'small' }]);
    expect(phrases[0]).toBe(run.session.instruction);
  });

  test('resume at once after a pause', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.dispatchEvent({ type: 'pause' });
    run.sendSample({ intervalMs: 100 });
    expect(getSpeechTimes(run)).toEqual([0, 100]);
  });
});

describe('the voice toggle', () => {
  function createMutedRun() {
    const run = startGuidanceRun({ target: TARGET });
    run.dispatchEvent({ type: 'setVoice', voice: false });
    return run;
  }

  test('stops speech when turned off', () => {
    const run = createMutedRun();
    expect(run.session.voice).toBe(false);
    expect(run.getEffects('stopSpeech')).toHaveLength(1);
  });

  test('leaves announcements on for screen readers', () => {
    const run = createMutedRun();
    run.sendSamples({ durationMs: 3000 });
    expect(getSpeechTimes(run)).toEqual([0, 3000]);
  });

  test('speaks at once when turned on', () => {
    const run = createMutedRun();
    run.dispatchEvent({ type: 'setVoice', voice: true });
    run.sendSample({ intervalMs: 100 });
    expect(getSpeechTimes(run)).toEqual([0, 100]);
  });
});

describe('holdStill', () => {
  /** Crosses the 2° boundary five times a second, ending inside it. */
  function oscillateAtBoundary(durationMs) {
    const run = startGuidanceRun({ pose: createPoseBelowTarget(1.9), target: TARGET });
    while (run.timeMs < durationMs) {
      run.sendSample({ intervalMs: 200, pose: createPoseBelowTarget(2.1) });
      run.sendSample({ intervalMs: 200, pose: createPoseBelowTarget(1.9) });
    }
    return run;
  }

  test('interrupts a direction on entering 2°', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.sendSample({ pose: createPoseBelowTarget(1.9) });
    expect(run.getUtterances()).toEqual(['move', 'holdStill']);
  });

  test('is said once while the aim oscillates at the boundary', () => {
    expect(oscillateAtBoundary(2800).getUtterances()).toEqual(['holdStill']);
  });

  test('is replaced by directions if the aim stays at the boundary', () => {
    expect(oscillateAtBoundary(6000).getUtterances()).toEqual(['holdStill', 'move', 'move']);
  });

  test('is said again once the aim moves well inside', () => {
    const run = oscillateAtBoundary(4000);
    run.sendSample({ pose: createPoseBelowTarget(1) });
    expect(run.getUtterances()).toEqual(['holdStill', 'move', 'holdStill']);
  });
});

describe('sunWarning', () => {
  const NEAR_SUN_POSE = { azimuthDeg: 70, altitudeDeg: 30 };

  function enterSolarZone() {
    const run = startGuidanceRun({ target: TARGET, sun: { azimuthDeg: 90, altitudeDeg: 30 } });
    run.sendSample({ intervalMs: 500, pose: NEAR_SUN_POSE });
    return run;
  }

  test('interrupts, and is followed by a direction away from the Sun', () => {
    expect(enterSolarZone().getEffects('announce')[1]).toMatchObject({
      timeMs: 500,
      phrases: [{ type: 'sunWarning' }, { type: 'move', direction: 'left' }],
    });
  });

  test('has time to finish before the next direction', () => {
    const run = enterSolarZone();
    run.sendSamples({ durationMs: 7000 });
    expect(getSpeechTimes(run)).toEqual([0, 500, 6500]);
  });

  test('is not cut off by holdStill', () => {
    const run = enterSolarZone();
    expect(run.sendSample({ intervalMs: 500, pose: TARGET })).toEqual([]);
  });

  test.each([
    [30.5, 1],
    [40, 2],
  ])(
    'after withdrawing to %d° and returning, has been said %d times',
    (distanceDeg, expectedCount) => {
      const run = enterSolarZone();
      run.sendSample({ pose: { azimuthDeg: 90, altitudeDeg: 30 - distanceDeg } });
      run.sendSample({ pose: NEAR_SUN_POSE });
      expect(run.getUtterances().slice(1)).toEqual(Array(expectedCount).fill('sunWarning move'));
    }
  );
});

test('screenRelative is said once in a run', () => {
  const overheadPose = { azimuthDeg: 0, altitudeDeg: 80 };
  const run = startGuidanceRun({ pose: overheadPose, target: TARGET });
  run.sendSamples({ durationMs: 6000, pose: { azimuthDeg: 0, altitudeDeg: 60 } });
  run.sendSamples({ durationMs: 3000, pose: overheadPose });
  expect(run.getUtterances()).toEqual(['screenRelative move', 'move', 'move']);
});

test('inShadow is said once, with the first direction after the target enters the shadow', () => {
  const run = startGuidanceRun({ target: { ...TARGET, isSunlit: true } });
  run.sendSamples({ durationMs: 9000, target: { ...TARGET, isSunlit: false } });
  expect(run.getUtterances()).toEqual(['move', 'inShadow move', 'move']);
  expect(run.session.isInShadow).toBe(true);
});
