import { applyDrag } from './dragPose';
import { createPoseMatrix } from './pose';
import { toEnuDirection } from '../math/direction';
import { transformVector, transposeMatrix } from '../math/matrix';

const FOCAL_LENGTH_PT = 634;

test.each([-30, 0, 60])(
  'a drag of (8, −5) pt moves the center point by (8, −5) pt at altitude %d°',
  (altitudeDeg) => {
    const startPose = { azimuthDeg: 100, altitudeDeg };
    const pose = applyDrag(startPose, { deltaXPt: 8, deltaYPt: -5 }, FOCAL_LENGTH_PT);
    const { x, y, z } = transformVector(
      transposeMatrix(createPoseMatrix(pose)),
      toEnuDirection(startPose)
    );
    expect((FOCAL_LENGTH_PT * x) / -z).toBeCloseTo(8, 0);
    expect((FOCAL_LENGTH_PT * y) / z).toBeCloseTo(-5, 0);
  }
);

test('a 500 pt drag from altitude 80° is clamped to 89.9°', () => {
  const pose = applyDrag(
    { azimuthDeg: 0, altitudeDeg: 80 },
    { deltaXPt: 0, deltaYPt: 500 },
    FOCAL_LENGTH_PT
  );
  expect(pose).toEqual({ azimuthDeg: 0, altitudeDeg: 89.9 });
});

test('a 10 pt drag at the zenith changes azimuth 0° to more than 355°', () => {
  const pose = applyDrag(
    { azimuthDeg: 0, altitudeDeg: 90 },
    { deltaXPt: 10, deltaYPt: 0 },
    FOCAL_LENGTH_PT
  );
  expect(pose.azimuthDeg).toBeGreaterThan(355);
});
