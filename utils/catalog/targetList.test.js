import { STATION_ID } from './skyObjects';
import { buildTargetList } from './targetList';
import { ISS_ELEMENT } from '../../tests/support/cannedOrbitalElements';
import { LONDON, LUXOR } from '../../tests/support/observers';
import { createSatellites } from '../satellites/satellites';

const [station] = createSatellites([ISS_ELEMENT]);

const rows = buildTargetList({ observer: LONDON, timeMs: Date.parse('2027-01-07T22:00Z') });
const upRows = rows.filter(({ position }) => position?.isUp);

function getIds(targetRows) {
  return targetRows.map(({ skyObject }) => skyObject.id);
}

test('lists the Moon, 7 planets, the station, 3 invisible objects and 150 deep-sky objects', () => {
  expect(new Set(getIds(rows)).size).toBe(162);
});

test('puts objects that are up first', () => {
  expect(rows.slice(0, upRows.length)).toEqual(upRows);
});

test('groups objects that are up by viewing class', () => {
  const viewClasses = upRows.map(({ skyObject }) => skyObject.viewClass);
  const groups = viewClasses.filter((viewClass, index) => viewClass !== viewClasses[index - 1]);
  expect(groups).toEqual(['eye', 'binoculars', 'telescope']);
});

test('starts with the bright planets, then the brightest named deep-sky objects', () => {
  expect(getIds(rows).slice(0, 5)).toEqual(['jupiter', 'mars', 'saturn', 'c41', 'm45']);
});

test('puts a low deep-sky object after a fainter one that is high', () => {
  const ids = getIds(upRows);
  expect(ids.indexOf('mel111')).toBeGreaterThan(ids.indexOf('m42'));
});

test('starts the objects that are down with the familiar ones', () => {
  expect(getIds(rows.slice(upRows.length)).slice(0, 4)).toEqual([
    'moon',
    'venus',
    'mercury',
    STATION_ID,
  ]);
});

test('lists the station without a position when there is no orbital data', () => {
  expect(rows.find(({ skyObject }) => skyObject.id === STATION_ID).position).toBeNull();
});

test('ranks the sunlit station before deep-sky objects', () => {
  const timeMs = Date.parse('2027-01-07T15:58:52Z');
  const ids = getIds(buildTargetList({ observer: LUXOR, timeMs, station }));
  expect(ids.indexOf(STATION_ID)).toBeLessThan(ids.indexOf('c41'));
});

test("ranks the station in Earth's shadow after telescope objects", () => {
  const timeMs = Date.parse('2027-01-07T17:35:31Z');
  const ids = getIds(buildTargetList({ observer: LUXOR, timeMs, station }));
  expect(ids.indexOf(STATION_ID)).toBeGreaterThan(ids.indexOf('m1'));
});
