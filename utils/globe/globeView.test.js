import { GLOBES } from './globes';
import { computeDragRotation, computeFittedRadiusPt } from './globeView';

test('at rollDeg 90, a leftward drag of one radius adds 57.3° to latitudeDeg only', () => {
  const rotation = computeDragRotation({ deltaXPt: -100, deltaYPt: 0 }, 100, 90);
  expect(rotation).toEqual({
    latitudeDeg: expect.closeTo(57.296),
    longitudeDeg: expect.closeTo(0),
  });
});

test('at rollDeg 90, a downward drag of one radius subtracts 57.3° from longitudeDeg only', () => {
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
])('%s is 160 to 200 pt wide in a 300 × 200 pt view', (planetId, extentRadii) => {
  const radiusPt = computeFittedRadiusPt(GLOBES[planetId], { width: 300, height: 200 });
  expect(2 * extentRadii * radiusPt).toBeGreaterThan(160);
  expect(2 * extentRadii * radiusPt).toBeLessThan(200);
});
