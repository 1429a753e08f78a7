import { createSatellites } from './satellites';
import { CANNED_ORBITAL_ELEMENTS, ISS_ELEMENT } from '../../tests/support/cannedOrbitalElements';

function createGroupSatellites(group) {
  return createSatellites(CANNED_ORBITAL_ELEMENTS.filter((element) => element.group === group));
}

test('returns only the two crewed stations from the stations group', () => {
  expect(createGroupSatellites('stations')).toMatchObject([
    { id: 'satellite-25544', kind: 'satellite', name: 'Space Station', isStation: true },
    { id: 'satellite-48274', kind: 'satellite', name: 'Tiangong', isStation: true },
  ]);
});

test('returns all 11 objects of the visual group', () => {
  expect(createGroupSatellites('visual')).toHaveLength(11);
});

test('keeps objects that share a name', () => {
  const sameNameSatellites = createGroupSatellites('visual').filter(
    ({ name }) => name === 'SL-16 R/B'
  );
  expect(sameNameSatellites.map(({ id }) => id)).toEqual(['satellite-22285', 'satellite-23405']);
});

test('uses the newer element set of an object that is in both groups', () => {
  const olderElement = { ...ISS_ELEMENT, group: 'visual', epoch: '2027-01-01T00:00:00.000Z' };
  const expected = [{ orbitalElement: ISS_ELEMENT }];
  expect(createSatellites([olderElement, ISS_ELEMENT])).toMatchObject(expected);
  expect(createSatellites([ISS_ELEMENT, olderElement])).toMatchObject(expected);
});
