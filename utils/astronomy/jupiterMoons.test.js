import { computeJupiterMoons } from './jupiterMoons';
import reference from '../../tests/fixtures/jupiter-moons.json';

const MOON_NAMES = ['Io', 'Europa', 'Ganymede', 'Callisto'];

test('computeJupiterMoons returns the moons by ascending orbital radius', () => {
  const moonIds = computeJupiterMoons(Date.UTC(2027, 0, 7)).map((moon) => moon.id);
  expect(moonIds).toEqual(['io', 'europa', 'ganymede', 'callisto']);
});

describe.each(MOON_NAMES)('%s', (moonName) => {
  const moonIndex = MOON_NAMES.indexOf(moonName);
  const actual = reference.cases.map(
    (row) => computeJupiterMoons(Date.parse(row.timeUtc))[moonIndex]
  );
  const expected = reference.cases.map((row) => row.moons[moonName]);

  test.each([
    ['eastRadii', 0.15],
    ['northRadii', 0.25],
  ])('%s is within %p of the JPL ephemeris', (key, toleranceRadii) => {
    const errorsRadii = actual.map((moon, index) => Math.abs(moon[key] - expected[index][key]));
    expect(Math.max(...errorsRadii)).toBeLessThan(toleranceRadii);
  });

  test.each(['isOcculted', 'isInTransit', 'isEclipsed'])('%s equals the reference', (key) => {
    expect(actual.map((moon) => moon[key])).toEqual(expected.map((moon) => moon[key]));
  });
});
