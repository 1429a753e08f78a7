import { FIGURES } from './constellations';
import { computeFigureOutline, computeFigureSpanDeg } from './figureOutline';
import { getSkyObject } from './skyObjects';

const ORIONS_BELT = getSkyObject('asterism-orions-belt');

describe('computeFigureOutline', () => {
  test("puts Alnitak, the southeast end of Orion's Belt, at the lower left", () => {
    const alnitak = computeFigureOutline(ORIONS_BELT).segments[0].start;
    expect([Math.sign(alnitak.x), Math.sign(alnitak.y)]).toEqual([-1, 1]);
  });

  test('fits every figure to the unit circle', () => {
    const radii = FIGURES.map((figure) =>
      Math.max(...computeFigureOutline(figure).stars.map(({ x, y }) => Math.hypot(x, y)))
    );
    expect(radii).toEqual(FIGURES.map(() => expect.closeTo(1)));
  });
});

test('computeFigureSpanDeg returns 25.7°, from Dubhe to Alkaid, for the Big Dipper', () => {
  expect(computeFigureSpanDeg(getSkyObject('asterism-big-dipper'))).toBeCloseTo(25.7, 1);
});
