import { PLANET, startGuidanceRun } from '../../tests/support/guidanceRun';

const TARGET = { azimuthDeg: 0, altitudeDeg: 30 };

function createPoseBelowTarget(distanceDeg) {
  return { azimuthDeg: 0, altitudeDeg: TARGET.altitudeDeg - distanceDeg };
}

function getSpeechTimesMs(run) {
  return run.getEffects('announce').map(({ timeMs }) => timeMs);
}

describe('directions', () => {
  test('follow the opening, then repeat every 3 s', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.sendSamples({ durationMs: 12000 });
    expect(getSpeechTimesMs(run)).toEqual([0, 5000, 8000, 11000]);
  });

  test('wait 6.5 s after the opening for a 22-character name', () => {
    const skyObject = { ...PLANET, name: 'Large Magellanic Cloud' };
    const run = startGuidanceRun({ skyObject, target: TARGET });
    run.sendSamples({ durationMs: 7000 });
    expect(getSpeechTimesMs(run)).toEqual([0, 6500]);
  });

  test('use the latest aim: 5° above the target gives a small move down', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.sendSamples({ durationMs: 4960 });
    run.sendSample({ pose: { azimuthDeg: 0, altitudeDeg: 35 } });
    const [{ phrases }] = run.sendSample();
    expect(phrases).toEqual([{ type: 'move', direction: 'down', size: 'small' }]);
  });

  test('resume immediately after a pause', () => {
    const run = startGuidanceRun({ target: TARGET });
    run.dispatchEvent('pause');
    run.dispatchEvent('unpause');
    expect(run.getUtterances()).toEqual(['opening move', 'move']);
  });
});

describe('mute', () => {
  function createMutedRun() {
    const run = startGuidanceRun({ target: TARGET });
    run.dispatchEvent('mute');
    return run;
  }

  test('has one stopSpeech effect', () => {
    expect(createMutedRun().getEffects('stopSpeech')).toHaveLength(1);
  });

  test('leaves no announcement in the next 10 s', () => {
    const run = createMutedRun();
    run.sendSamples({ durationMs: 10000 });
    expect(getSpeechTimesMs(run)).toEqual([0]);
  });

  test('keeps the announcement of success, for screen readers', () => {
    const run = createMutedRun();
    run.sendSamples({ durationMs: 1100, pose: TARGET });
    expect(run.getUtterances().at(-1)).toBe('found successLine');
  });

  test('followed by unmute repeats the opening immediately', () => {
    const run = createMutedRun();
    run.dispatchEvent('unmute');
    expect(run.getUtterances()).toEqual(['opening move', 'opening move']);
  });
});

describe('holdStill', () => {
  /** Returns a run at 2,000 ms, when its opening has ended, with no recorded effects. */
  function finishOpening() {
    const run = startGuidanceRun({ target: TARGET });
    run.sendSamples({ durationMs: 2000 });
    run.effects = [];
    return run;
  }

  /** Crosses the 2° boundary five times a second, ending inside it. */
  function oscillateAtBoundary(durationMs) {
    const run = finishOpening();
    const endTimeMs = run.timeMs + durationMs;
    run.sendSample({ intervalMs: 0, pose: createPoseBelowTarget(1.9) });
    while (run.timeMs < endTimeMs) {
      run.sendSample({ intervalMs: 200, pose: createPoseBelowTarget(2.1) });
      run.sendSample({ intervalMs: 200, pose: createPoseBelowTarget(1.9) });
    }
    return run;
  }

  test('interrupts a direction on entering 2°', () => {
    const run = finishOpening();
    run.sendSample({ pose: createPoseBelowTarget(1.9) });
    expect(run.getUtterances()).toEqual(['holdStill']);
  });

  test('does not interrupt the opening', () => {
    const run = startGuidanceRun({ target: TARGET });
    expect(run.sendSample({ pose: createPoseBelowTarget(1.9) })).toEqual([]);
  });

  test('is spoken once while the aim oscillates at the boundary for 2.8 s', () => {
    expect(oscillateAtBoundary(2800).getUtterances()).toEqual(['holdStill']);
  });

  test('is replaced by directions if the aim stays at the boundary for 6 s', () => {
    expect(oscillateAtBoundary(6000).getUtterances()).toEqual(['holdStill', 'move', 'move']);
  });

  test('is spoken again once the aim moves within 1°', () => {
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

  test('interrupts the opening with a direction away from the Sun', () => {
    expect(enterSolarZone().getEffects('announce')[1]).toMatchObject({
      timeMs: 500,
      phrases: [{ type: 'sunWarning' }, { type: 'move', direction: 'left' }],
    });
  });

  test('precedes the opening of a run that starts inside the zone', () => {
    const sun = { azimuthDeg: 90, altitudeDeg: 30 };
    const run = startGuidanceRun({ pose: NEAR_SUN_POSE, target: TARGET, sun });
    expect(run.getUtterances()).toEqual(['sunWarning opening move']);
  });

  test('delays the next direction by 6 s', () => {
    const run = enterSolarZone();
    run.sendSamples({ durationMs: 7000 });
    expect(getSpeechTimesMs(run)).toEqual([0, 500, 6500]);
  });

  test('is not interrupted by holdStill after 500 ms', () => {
    const run = enterSolarZone();
    expect(run.sendSample({ intervalMs: 500, pose: TARGET })).toEqual([]);
  });

  test.each([
    [30.5, 1],
    [40, 2],
  ])(
    'after withdrawing to %d° and returning, has been spoken %d times',
    (distanceDeg, expectedCount) => {
      const run = enterSolarZone();
      run.sendSample({ pose: { azimuthDeg: 90, altitudeDeg: 30 - distanceDeg } });
      run.sendSample({ pose: NEAR_SUN_POSE });
      expect(run.getUtterances().slice(1)).toEqual(Array(expectedCount).fill('sunWarning move'));
    }
  );
});

test('sunDetour is spoken once in a run', () => {
  const run = startGuidanceRun({
    pose: { azimuthDeg: 100, altitudeDeg: 30 },
    target: TARGET,
    sun: { azimuthDeg: 50, altitudeDeg: 30 },
  });
  run.sendSamples({ durationMs: 11000 });
  expect(run.getUtterances()).toEqual(['opening sunDetour move', 'move', 'move']);
});

test('screenRelative is spoken once in a run', () => {
  const overheadPose = { azimuthDeg: 0, altitudeDeg: 80 };
  const run = startGuidanceRun({ pose: overheadPose, target: TARGET });
  run.sendSamples({ durationMs: 8000, pose: { azimuthDeg: 0, altitudeDeg: 60 } });
  run.sendSamples({ durationMs: 3000, pose: overheadPose });
  expect(run.getUtterances()).toEqual(['opening screenRelative move', 'move', 'move']);
});

test('inShadow is spoken once for a target that starts in Earth’s shadow', () => {
  const run = startGuidanceRun({ target: TARGET, invisibilityReason: 'inShadow' });
  run.sendSamples({ durationMs: 11000 });
  expect(run.getUtterances()).toEqual(['opening inShadow move', 'move', 'move']);
});
