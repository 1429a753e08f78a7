import { computeStillPlacement } from './stillPlacement';

const PORTRAIT_STILL = { width: 3000, height: 4000 };
const UPRIGHT = { x: 0, y: 1, z: 0 };

test('a viewport narrower than the still crops its sides', () => {
  const viewport = { width: 400, height: 800 };
  expect(computeStillPlacement(PORTRAIT_STILL, viewport, UPRIGHT).scale).toBe(0.2);
});

test('a viewport wider than the still crops its top and bottom', () => {
  const viewport = { width: 750, height: 800 };
  expect(computeStillPlacement(PORTRAIT_STILL, viewport, UPRIGHT).scale).toBe(0.25);
});

test('a portrait still from 10° past the zenith is not inverted', () => {
  const upDevice = { x: 0, y: -0.17, z: -0.98 };
  const viewport = { width: 400, height: 800 };
  expect(computeStillPlacement(PORTRAIT_STILL, viewport, upDevice).rotationDeg).toBe(0);
});
