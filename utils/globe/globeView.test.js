import { GLOBES } from './globes';
import { computeDragRotation, computeFittedRadiusPt } from './globeView';

test('with the north pole to the right, a drag to the left raises only the latitude', () => {
  const rotation = computeDragRotation({ deltaXPt: -100, deltaYPt: 0 }, 100, 90);
  expect(rotation).toEqual({
    latitudeDeg: expect.closeTo(57.296),
    longitudeDeg: expect.closeTo(0),
  });
});

test('with the north pole to the right, a downward drag lowers only the longitude', () => {
  const rotation = computeDragRotation({ deltaXPt: 0, deltaYPt: 100 }, 100, 90);
  expect(rotation).toEqual({
    latitudeDeg: expect.closeTo(0),
    longitudeDeg: expect.closeTo(-57.296),
  });
});

// Saturn's A ring ends 2.27 radii from its center.
test.each([
  ['mars', 1],
  ['saturn', 2.27],
])('%s nearly fills the shorter side of its view', (planetId, extentRadii) => {
  const radiusPt = computeFittedRadiusPt(GLOBES[planetId], { width: 300, height: 200 });
  expect(2 * extentRadii * radiusPt).toBeGreaterThan(160);
  expect(2 * extentRadii * radiusPt).toBeLessThan(200);
});
