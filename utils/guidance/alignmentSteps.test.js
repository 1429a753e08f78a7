import { createSkyPoint, startGuidanceRun } from '../../tests/support/guidanceRun';

const TARGET = { azimuthDeg: 110, altitudeDeg: 15 };
const MOON = { azimuthDeg: 350, altitudeDeg: 35 };
const REFERENCES = [
  { skyObject: { id: 'moon' }, position: createSkyPoint(MOON) },
  { skyObject: { id: 'venus' }, position: createSkyPoint({ azimuthDeg: 250, altitudeDeg: 33 }) },
];

function openAlignment(inputs) {
  const run = startGuidanceRun({ target: TARGET, references: REFERENCES, ...inputs });
  run.dispatchEvent('openAlignment');
  return run;
}

/** Follows the arrow to the drawn Moon, then confirms with the sensed aim at `pose`. */
function confirmAt(pose) {
  const run = openAlignment();
  run.sendSample({ pose: MOON });
  run.sendSample({ pose });
  run.dispatchEvent('confirmAlignment');
  return run;
}

describe('alignLeading', () => {
  test('has an arrow of 35° to a reference 35° above the aim', () => {
    const run = openAlignment({ pose: { azimuthDeg: 350, altitudeDeg: 0 } });
    expect(run.overlay).toMatchObject({
      target: { id: 'moon' },
      arrow: { roundedDistanceDeg: 35 },
    });
  });

  test('repeats the move phrase once within 9 s', () => {
    const run = openAlignment();
    run.sendSamples({ durationMs: 9000 });
    expect(run.getUtterances().slice(1)).toEqual(['alignLeading move', 'move']);
  });

  test('returns no effect for confirmAlignment', () => {
    expect(openAlignment().dispatchEvent('confirmAlignment')).toEqual([]);
  });

  test('has no playHaptic effect after 2 s on the target', () => {
    const run = openAlignment();
    run.sendSamples({ durationMs: 2000, pose: TARGET });
    expect(run.getEffects('playHaptic')).toEqual([]);
  });

  test('sets isSkyHidden at a chosen time', () => {
    expect(openAlignment({ chosenTimeMs: 0 }).overlay.isSkyHidden).toBe(true);
  });
});

describe('alignSighting', () => {
  test('replaces the drawn sky by a level line once the reference is centered', () => {
    const run = openAlignment();
    run.sendSample({ pose: MOON });
    expect(run.overlay).toMatchObject({
      isSkyHidden: true,
      levelCenter: MOON,
      target: null,
      arrow: null,
    });
  });

  test('speaks no move phrase in 10 s with the aim 15° off the reference', () => {
    const run = openAlignment({ pose: MOON });
    run.sendSamples({ durationMs: 10000, pose: { ...MOON, azimuthDeg: 5 } });
    expect(run.getUtterances().slice(1)).toEqual(['alignSighting']);
  });

  test('has an arrow again 60° from the reference', () => {
    const run = openAlignment({ pose: MOON });
    run.sendSample({ pose: { ...MOON, altitudeDeg: -25 } });
    expect(run.overlay.arrow.roundedDistanceDeg).toBe(60);
  });
});

describe('a confirmation', () => {
  test.each([
    ['20° clockwise, across north', { azimuthDeg: 10, altitudeDeg: 35 }, -20],
    ['10° anticlockwise, 4° too high', { azimuthDeg: 340, altitudeDeg: 39 }, 10],
  ])('%s, at %j, has correctionDeg %d', (_, pose, expectedDeg) => {
    expect(confirmAt(pose).getEffects('addCorrection')).toMatchObject([
      { correctionDeg: expect.closeTo(expectedDeg) },
    ]);
  });

  describe.each([
    ['6° too low', { azimuthDeg: 340, altitudeDeg: 29 }, 'alignMismatch', 0],
    [
      '10° from Venus, at the same altitude',
      { azimuthDeg: 260, altitudeDeg: 33 },
      'alignMismatch',
      0,
    ],
    ['26° off in azimuth', { azimuthDeg: 16, altitudeDeg: 35 }, 'alignLarge', 1],
    ['on the drawn reference', MOON, 'alignUnchanged', 1],
  ])('%s', (_, pose, expectedStep, expectedCount) => {
    test(`enters ${expectedStep} without a correction`, () => {
      const run = confirmAt(pose);
      expect(run.status.alignmentStep).toBe(expectedStep);
      expect(run.getEffects('addCorrection')).toEqual([]);
    });

    test(`adds ${expectedCount} corrections when repeated`, () => {
      const run = confirmAt(pose);
      run.dispatchEvent('confirmAlignment');
      expect(run.getEffects('addCorrection')).toHaveLength(expectedCount);
    });
  });

  test('is followed by the phrases aligned, opening and move', () => {
    const run = confirmAt({ ...MOON, azimuthDeg: 0 });
    run.sendSample();
    expect(run.getUtterances().at(-1)).toBe('aligned opening move');
  });

  test('that is repeated on the drawn reference reports alreadyAligned', () => {
    const run = confirmAt(MOON);
    run.dispatchEvent('confirmAlignment');
    expect(run.getEffects('showMilestone')).toMatchObject([{ milestone: 'alreadyAligned' }]);
  });

  test('that is repeated after it was applied has no effect', () => {
    const run = confirmAt({ ...MOON, azimuthDeg: 0 });
    expect(run.dispatchEvent('confirmAlignment')).toEqual([]);
  });
});

describe('the reference', () => {
  test('changes from the Moon to Venus on skipReference', () => {
    const run = openAlignment();
    run.dispatchEvent('skipReference');
    expect(run.status.reference.skyObject.id).toBe('venus');
  });

  test('changes to Venus when the Moon leaves conditions.references', () => {
    const run = openAlignment();
    run.sendSample({ references: REFERENCES.slice(1) });
    expect(run.status.reference.skyObject.id).toBe('venus');
  });

  test('is announced once as alignNoReference if conditions.references is empty', () => {
    const run = openAlignment({ references: [] });
    run.sendSamples({ durationMs: 5000 });
    expect(run.getUtterances().slice(1)).toEqual(['alignNoReference']);
  });
});
