import { assert, pre, property } from 'fast-check';

import { startGuidanceRun } from '../../tests/support/guidanceRun';
import { POSE_ARBITRARY, SKY_POINT_ARBITRARY } from '../../tests/support/skyArbitraries';
import { toDegrees, wrapSignedDegrees } from '../math/angle';
import { toEnuDirection } from '../math/direction';
import { transformVector, transposeMatrix } from '../math/matrix';
import { createPoseMatrix } from '../orientation/pose';

function getArrowAngleDeg(run) {
  return toDegrees(run.overlay.arrow.angleRad);
}

/** Returns the largest change of the arrow between consecutive samples, 20 ms apart. */
function findLargestArrowStepDeg({ sampleCount, getPose, ...conditions }) {
  const run = startGuidanceRun({ pose: getPose(0), ...conditions });
  const stepsDeg = Array.from({ length: sampleCount }, (_, index) => {
    const previousDeg = getArrowAngleDeg(run);
    run.sendSample({ pose: getPose(index + 1) });
    return Math.abs(wrapSignedDegrees(getArrowAngleDeg(run) - previousDeg));
  });
  return Math.max(...stepsDeg);
}

describe('at night', () => {
  test('within 45° the arrow points at the projected target, at any roll', () => {
    assert(
      property(POSE_ARBITRARY, POSE_ARBITRARY, SKY_POINT_ARBITRARY, (startPose, pose, target) => {
        const run = startGuidanceRun({ pose: startPose, target });
        run.sendSample({ pose });
        const { distanceDeg } = run.session.tracking.route;
        pre(distanceDeg > 0.01 && distanceDeg <= 45);
        const { x, y } = transformVector(
          transposeMatrix(createPoseMatrix(pose)),
          toEnuDirection(target)
        );
        expect(wrapSignedDegrees(getArrowAngleDeg(run) - toDegrees(Math.atan2(x, y)))).toBeCloseTo(
          0
        );
      }),
      { numRuns: 300 }
    );
  });

  test('from azimuth 310°, the arrow points right to a target at azimuth 50°', () => {
    const run = startGuidanceRun({
      pose: { azimuthDeg: 310, altitudeDeg: 10 },
      target: { azimuthDeg: 50, altitudeDeg: 10 },
    });
    expect(getArrowAngleDeg(run)).toBeCloseTo(90);
  });

  test('beyond 70° the arrow leads around the horizon instead of through the zenith', () => {
    const run = startGuidanceRun({
      pose: { azimuthDeg: 0, altitudeDeg: 50 },
      target: { azimuthDeg: 190, altitudeDeg: 50 },
    });
    expect(getArrowAngleDeg(run)).toBeCloseTo(-90);
  });

  test('beyond 70° the arrow leads up and around instead of through the nadir', () => {
    const run = startGuidanceRun({
      pose: { azimuthDeg: 0, altitudeDeg: -50 },
      target: { azimuthDeg: 170, altitudeDeg: 10 },
    });
    expect(getArrowAngleDeg(run)).toBeGreaterThan(0);
    expect(getArrowAngleDeg(run)).toBeLessThan(90);
  });

  test.each([
    [19, 90],
    [21, -90],
  ])(
    '%d° past directly behind, an arrow that pointed right is at %d°',
    (excessDeg, expectedDeg) => {
      const run = startGuidanceRun({
        pose: { azimuthDeg: 10, altitudeDeg: 20 },
        target: { azimuthDeg: 180, altitudeDeg: 20 },
      });
      run.sendSamples({ durationMs: 500, pose: { azimuthDeg: -excessDeg, altitudeDeg: 20 } });
      expect(getArrowAngleDeg(run)).toBeCloseTo(expectedDeg);
    }
  );

  test('the arrow turns by less than 1° a sample as the distance falls from 75° to 40°', () => {
    const largestStepDeg = findLargestArrowStepDeg({
      target: { azimuthDeg: 170, altitudeDeg: 65 },
      getPose: (index) => ({ azimuthDeg: 0, altitudeDeg: 40 + index / 10 }),
      sampleCount: 350,
    });
    expect(largestStepDeg).toBeLessThan(1);
  });

  test('the arrow turns by less than 15° a sample when it changes side', () => {
    const largestStepDeg = findLargestArrowStepDeg({
      target: { azimuthDeg: 170, altitudeDeg: 20 },
      getPose: (index) => ({ azimuthDeg: -index / 2, altitudeDeg: 20 }),
      sampleCount: 120,
    });
    expect(largestStepDeg).toBeLessThan(15);
  });

  test.each([90, -90])(
    'the arrow turns by less than 1° a sample while the aim oscillates around altitude %d°',
    (altitudeDeg) => {
      const largestStepDeg = findLargestArrowStepDeg({
        target: { azimuthDeg: 100, altitudeDeg: 10 },
        getPose: (index) => ({ azimuthDeg: 0, altitudeDeg: altitudeDeg + 0.3 * (-1) ** index }),
        sampleCount: 20,
      });
      expect(largestStepDeg).toBeLessThan(1);
    }
  );

  test('the arrow is continuous in a pitch through the zenith, for any target', () => {
    assert(
      property(SKY_POINT_ARBITRARY, (target) => {
        pre(target.altitudeDeg < 70);
        const getPose = (index) => ({ azimuthDeg: 0, altitudeDeg: 80 + index / 5 });
        expect(findLargestArrowStepDeg({ target, getPose, sampleCount: 100 })).toBeLessThan(4);
      }),
      { numRuns: 50 }
    );
  });
});

describe('by day', () => {
  const SUN = { azimuthDeg: 180, altitudeDeg: 10 };

  test('the arrow passes above a Sun that lies just below the route', () => {
    const run = startGuidanceRun({
      pose: { azimuthDeg: 135, altitudeDeg: 20 },
      target: { azimuthDeg: 225, altitudeDeg: 20 },
      sun: SUN,
    });
    expect(run.status).toMatchObject({
      noticeType: 'sunDetour',
      instruction: { direction: 'upRight' },
    });
  });

  test.each([
    { azimuthDeg: 125, targetAzimuthDeg: 225, expectedDirection: 'upRight' },
    { azimuthDeg: 235, targetAzimuthDeg: 135, expectedDirection: 'upLeft' },
  ])(
    'from azimuth $azimuthDeg°, the arrow passes above a low Sun that lies just above the route',
    ({ azimuthDeg, targetAzimuthDeg, expectedDirection }) => {
      const run = startGuidanceRun({
        pose: { azimuthDeg, altitudeDeg: 5 },
        target: { azimuthDeg: targetAzimuthDeg, altitudeDeg: 3 },
        sun: SUN,
      });
      expect(run.status.instruction.direction).toBe(expectedDirection);
    }
  );

  test('the arrow points straight at a target that lies before the zone', () => {
    const run = startGuidanceRun({
      pose: { azimuthDeg: 180, altitudeDeg: 70 },
      target: { azimuthDeg: 180, altitudeDeg: 41 },
      sun: SUN,
    });
    expect(Math.abs(getArrowAngleDeg(run))).toBeCloseTo(180);
    expect(run.status.noticeType).toBeNull();
  });

  test('inside the zone the arrow points away from the Sun, even if the target is beyond it', () => {
    const run = startGuidanceRun({
      pose: { azimuthDeg: 180, altitudeDeg: -5 },
      target: { azimuthDeg: 180, altitudeDeg: 60 },
      sun: SUN,
    });
    expect(Math.abs(getArrowAngleDeg(run))).toBeCloseTo(180);
    expect(run.overlay.arrow.isWarning).toBe(true);
  });

  test('the detour keeps its side while the aim oscillates in line with the Sun', () => {
    const largestStepDeg = findLargestArrowStepDeg({
      target: { azimuthDeg: 180, altitudeDeg: 60 },
      sun: SUN,
      getPose: (index) => ({ azimuthDeg: 180 + 0.3 * (-1) ** index, altitudeDeg: -40 }),
      sampleCount: 20,
    });
    expect(largestStepDeg).toBeLessThan(2);
  });
});
