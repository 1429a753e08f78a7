import { Constellation } from 'astronomy-engine';

import { CONSTELLATION_LINES, CONSTELLATIONS, FIGURES, listFigureStars } from './constellations';
import { getSkyObject } from './skyObjects';
import { STAR_CATALOG } from './starCatalog';

const DEGREES_PER_HOUR = 15;

describe('CONSTELLATION_LINES', () => {
  test('has 743 segments', () => {
    expect(CONSTELLATION_LINES).toHaveLength(2 * 743);
  });

  test("connects Alnilam to the other two stars of Orion's Belt", () => {
    const labels = Array.from(CONSTELLATION_LINES, (starIndex) => STAR_CATALOG.labels[starIndex]);
    const getOppositeLabel = (index) => labels[index % 2 === 0 ? index + 1 : index - 1];
    const neighbors = labels.filter((_label, index) => getOppositeLabel(index) === 'Alnilam');
    expect(neighbors.sort()).toEqual(['Alnitak', 'Mintaka']);
  });
});

test('the id of each entry of CONSTELLATIONS resolves to a sky object with its name', () => {
  const objectNames = CONSTELLATIONS.map(({ id }) => getSkyObject(id).name);
  expect(objectNames).toEqual(CONSTELLATIONS.map(({ name }) => name));
});

describe('FIGURES', () => {
  test.each([
    [88, 'constellation'],
    [7, 'asterism'],
  ])('has %i distinct ids of kind %s', (expectedCount, kind) => {
    const ids = FIGURES.filter((figure) => figure.kind === kind).map(({ id }) => id);
    expect(new Set(ids).size).toBe(expectedCount);
  });

  test.each([
    ['constellation-ori', 'Orion'],
    ['constellation-and', 'Andromeda'],
    ['constellation-oct', 'Octans'],
    ['asterism-big-dipper', 'Ursa Major'],
    ['asterism-little-dipper', 'Ursa Minor'],
    ['asterism-orions-belt', 'Orion'],
    ['asterism-southern-cross', 'Crux'],
    ['asterism-great-square', 'Pegasus'],
    ['asterism-teapot', 'Sagittarius'],
  ])('the center of %s is within the IAU boundary of %s', (id, expectedName) => {
    const { raDeg, decDeg } = getSkyObject(id);
    expect(Constellation(raDeg / DEGREES_PER_HOUR, decDeg).name).toBe(expectedName);
  });
});

test.each([
  ['asterism-summer-triangle', ['Vega', 'Altair', 'Deneb']],
  ['asterism-big-dipper', ['Alioth', 'Dubhe', 'Alkaid', 'Mizar', 'Merak', 'Phecda', 'Megrez']],
])('listFigureStars returns the stars of %s, brightest first', (id, expectedNames) => {
  expect(listFigureStars(getSkyObject(id)).map(({ name }) => name)).toEqual(expectedNames);
});
