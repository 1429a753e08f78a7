import { CONSTELLATION_LINES, CONSTELLATIONS } from './constellations';
import { STAR_CATALOG } from './starCatalog';

test('has 743 line segments', () => {
  expect(CONSTELLATION_LINES).toHaveLength(2 * 743);
});

test("connects Alnilam to the other two stars of Orion's belt", () => {
  const endLabels = Array.from(CONSTELLATION_LINES, (starIndex) => STAR_CATALOG.labels[starIndex]);
  const getOppositeLabel = (index) => endLabels[index % 2 === 0 ? index + 1 : index - 1];
  const neighbors = endLabels.filter((label, index) => getOppositeLabel(index) === 'Alnilam');
  expect(neighbors.sort()).toEqual(['Alnitak', 'Mintaka']);
});

test('names the 88 constellations', () => {
  expect(new Set(CONSTELLATIONS.map(({ name }) => name)).size).toBe(88);
});
