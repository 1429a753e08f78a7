import { getHiddenReason, layoutMoonStrip } from './moonStrip';
import { cases } from '../../tests/fixtures/jupiter-moons.json';

/** The widest initial is 9 pt, and the strip is 200 pt wide on a 320 pt screen. */
const LABEL_WIDTH_FRACTION = 9 / 200;

test.each([
  [{}, null],
  [{ isEclipsed: true }, 'eclipsed'],
  [{ isInTransit: true }, 'inTransit'],
  [{ isOcculted: true, isEclipsed: true }, 'occulted'],
])('getHiddenReason(%j) returns %p', (moon, expectedReason) => {
  expect(getHiddenReason(moon)).toBe(expectedReason);
});

describe('layoutMoonStrip', () => {
  test('eastRadii 14.5 gives the fraction 0.25', () => {
    expect(layoutMoonStrip([{ id: 'ganymede', eastRadii: 14.5 }])).toEqual([
      { id: 'ganymede', dotFraction: 0.25, labelFraction: 0.25 },
    ]);
  });

  test('omits a moon with isEclipsed', () => {
    expect(layoutMoonStrip([{ id: 'io', eastRadii: -1.6, isEclipsed: true }])).toEqual([]);
  });

  test('the labels of two coincident moons are symmetric about dotFraction', () => {
    const [left, right] = layoutMoonStrip([{ eastRadii: 5 }, { eastRadii: 5 }]);
    expect((left.labelFraction + right.labelFraction) / 2).toBeCloseTo(left.dotFraction, 6);
  });

  test('no labels overlap in any reference configuration', () => {
    const spacings = cases.flatMap(({ moons }) => {
      const fractions = layoutMoonStrip(Object.values(moons)).map((moon) => moon.labelFraction);
      return fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
    });
    expect(Math.min(...spacings)).toBeGreaterThan(LABEL_WIDTH_FRACTION);
  });
});
