import { computeArrowPlacement } from './arrowPlacement';
import { createViewport } from './viewport';

const ARROW_RADIUS_PT = 24;
const ANGLES_RAD = Array.from({ length: 720 }, (_value, index) => (index * Math.PI) / 360);

const LARGE_SCREEN = {
  viewport: createViewport({ width: 390, height: 844 }),
  area: { left: 0, top: 95, right: 390, bottom: 684 },
};
const SMALL_SCREEN_WITH_TALL_CARD = {
  viewport: createViewport({ width: 320, height: 568 }),
  area: { left: 0, top: 130, right: 320, bottom: 365 },
};

describe.each([
  ['a large screen', LARGE_SCREEN],
  ['a small screen with a tall card', SMALL_SCREEN_WITH_TALL_CARD],
])('on %s', (_name, layout) => {
  const { viewport, area } = layout;
  const placements = ANGLES_RAD.map((angleRad) =>
    computeArrowPlacement({ ...layout, angleRad, targetPoint: null })
  );

  test('the arrow is clear of the controls at every angle', () => {
    const clearancesPt = placements.flatMap(({ x, y }) => [
      x - area.left,
      area.right - x,
      y - area.top,
      area.bottom - y,
    ]);
    expect(Math.min(...clearancesPt)).toBeGreaterThan(ARROW_RADIUS_PT);
  });

  test('the distance label is clear of the reticle at every angle', () => {
    const radiiPt = placements.map(({ labelX, labelY }) =>
      Math.hypot(labelX - viewport.centerX, labelY - viewport.centerY)
    );
    expect(Math.min(...radiiPt)).toBeGreaterThan(36);
  });

  test('half a degree moves the arrow by less than 10 pt', () => {
    const stepsPt = placements.map(({ x, y }, index) =>
      Math.hypot(x - placements.at(index - 1).x, y - placements.at(index - 1).y)
    );
    expect(Math.max(...stepsPt)).toBeLessThan(10);
  });
});

describe('opacity', () => {
  const computeOpacity = (targetX, angleRad = Math.PI / 2) =>
    computeArrowPlacement({ ...LARGE_SCREEN, angleRad, targetPoint: { x: targetX, y: 422 } })
      .opacity;

  test('falls from 1 to 0 as the target enters the screen', () => {
    expect([430, 394, 360].map((targetX) => computeOpacity(targetX))).toEqual([
      1,
      expect.closeTo(0.5),
      0,
    ]);
  });

  test('stays 1 during a detour with the target on the screen', () => {
    expect(computeOpacity(300, 0)).toBe(1);
  });
});
