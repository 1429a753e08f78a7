import { createFind, FINDS_STORE } from './finds';
import { decodeStoredValue, encodeStoredValue } from './storedFormat';
import storedVersion1 from '../../tests/fixtures/stored-version-1.json';

test('a Find of Envisat decodes with its name', () => {
  const find = createFind({ id: 'satellite-27386', name: 'Envisat' }, Date.UTC(2027, 0, 7, 22));
  expect(decodeStoredValue(encodeStoredValue([find]), FINDS_STORE.schema)).toEqual([
    {
      id: '1799359200000-satellite-27386',
      objectId: 'satellite-27386',
      name: 'Envisat',
      foundAt: '2027-01-07T22:00:00.000Z',
    },
  ]);
});

test('the Finds of release 1.0.0, which have no name, decode unchanged', () => {
  const text = storedVersion1['upyonder:finds'];
  expect(decodeStoredValue(text, FINDS_STORE.schema)).toEqual(JSON.parse(text).value);
});
