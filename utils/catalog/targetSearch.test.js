import { STATION_ID } from './skyObjects';
import { STAR_PROPER_NAMES } from './starCatalog';
import { buildTargetList } from './targetList';
import { searchTargets } from './targetSearch';

const CONTEXT = {
  observer: { lat: 51.5, lon: -0.1, elevationM: 0 },
  timeMs: Date.parse('2027-01-07T22:00Z'),
};
const rows = buildTargetList(CONTEXT);

function searchIds(query) {
  return searchTargets(query, rows, CONTEXT).map(({ skyObject }) => skyObject.id);
}

test.each([
  ['  JUPITER ', 'jupiter'],
  ['Vénus', 'venus'],
  ['the moon', 'moon'],
  ['M1', 'm1'],
  ['m 1', 'm1'],
  ['Messier 1', 'm1'],
  ['m-31', 'm31'],
  ['Ｍ３１', 'm31'],
  ['NGC 224', 'm31'],
  ['ngc0224', 'm31'],
  ['andromeda', 'm31'],
  ['seven sisters', 'm45'],
  ['Pleïades', 'm45'],
  ['Bode’s galaxy', 'm81'],
  ['cats eye', 'ngc6543'],
  ['ISS', STATION_ID],
  ['I.S.S.', STATION_ID],
  ['spacestation', STATION_ID],
  ['station', STATION_ID],
  ['The Milky Way', 'galactic-center'],
  ['galactic center', 'galactic-center'],
  ['voyager2', 'voyager-2'],
  ['polaris', 'hip-11767'],
  ['north star', 'hip-11767'],
  ['theta', 'ic2602'],
  ['sat', 'saturn'],
  ['ve', 'venus'],
  ['orion', 'm42'],
  ['ring', 'm57'],
])('ranks the query %j to %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('keeps prefix matches after the exact match', () => {
  expect(searchIds('m1').indexOf('m10')).toBeGreaterThan(0);
});

test('ranks an exact match that is down before prefix matches that are up', () => {
  expect(searchIds('m4')[0]).toBe('m4');
});

test('does not match a short query inside a word', () => {
  expect(searchIds('iss')).toEqual([STATION_ID]);
});

test('finds every listed object and named star by its name', () => {
  const starNames = Object.values(STAR_PROPER_NAMES).map(([name]) => name);
  const names = [...rows.map(({ skyObject }) => skyObject.name), ...starNames];
  const firstResultNames = names.map(
    (name) => searchTargets(name, rows, CONTEXT)[0]?.skyObject.name
  );
  expect(firstResultNames).toEqual(names);
});

test('gives a star row its position', () => {
  const [{ position }] = searchTargets('Polaris', rows, CONTEXT);
  expect(Math.abs(position.altitudeDeg - CONTEXT.observer.lat)).toBeLessThan(1);
});

test.each(['', '   ', 'the '])('returns the rows unchanged for %j', (query) => {
  expect(searchTargets(query, rows, CONTEXT)).toBe(rows);
});

test.each(['pluto', '月', '🚀', '(zz[*'])('returns no rows for %j', (query) => {
  expect(searchIds(query)).toEqual([]);
});
