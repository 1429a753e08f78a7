import { Observer, SearchRiseSet } from 'astronomy-engine';

import { findTonight } from './night';
import { LONDON, TROMSO } from '../../tests/support/observers';
import { DAY_MS, MINUTE_MS } from '../math/duration';

const TAVEUNI = { lat: -16.8, lon: -179.9, elevationM: 0 };
const SOUTH_POLE = { lat: -90, lon: 0, elevationM: 0 };

const SUNRISE = 1;
const SUNSET = -1;

/**
 * Asserts that `actualTimeMs` is Astronomy Engine's sunrise or sunset on the UTC date `isoDate`.
 */
function expectSunEvent(actualTimeMs, { lat, lon }, direction, isoDate) {
  const expected = SearchRiseSet('Sun', new Observer(lat, lon, 0), direction, new Date(isoDate), 1);
  expect(Math.abs(actualTimeMs - expected.date.getTime())).toBeLessThan(MINUTE_MS);
}

describe('a night from sunset to sunrise', () => {
  test.each([
    ['the coming night at noon', LONDON, '2027-01-07T12:00Z', '2027-01-07', '2027-01-08'],
    ['the current night at 22:00', LONDON, '2027-01-07T22:00Z', '2027-01-07', '2027-01-08'],
    ['the current night at 02:00', LONDON, '2027-01-08T02:00Z', '2027-01-07', '2027-01-08'],
    ['the coming night after sunrise', LONDON, '2027-01-08T08:10Z', '2027-01-08', '2027-01-09'],
    ['a night at the date line', TAVEUNI, '2027-01-07T23:00Z', '2027-01-08', '2027-01-08'],
    ['the last night in May', TROMSO, '2027-05-17T12:00Z', '2027-05-17', '2027-05-17'],
    ['the first night in July', TROMSO, '2027-07-26T12:00Z', '2027-07-26', '2027-07-26'],
  ])('finds %s', (_, observer, timeUtc, sunsetDate, sunriseDate) => {
    const night = findTonight(observer, Date.parse(timeUtc));
    expect(night.kind).toBe('night');
    expectSunEvent(night.startTimeMs, observer, SUNSET, sunsetDate);
    expectSunEvent(night.endTimeMs, observer, SUNRISE, sunriseDate);
  });
});

describe('without a daily sunrise and sunset', () => {
  test.each([
    ['polarNight', TROMSO, '2027-12-21T12:00Z'],
    ['midnightSun', TROMSO, '2027-06-21T22:00Z'],
    ['polarNight', SOUTH_POLE, '2027-06-21T12:00Z'],
    ['midnightSun', SOUTH_POLE, '2027-12-21T12:00Z'],
  ])('%s at %j covers the 24 h from %s', (kind, observer, timeUtc) => {
    const timeMs = Date.parse(timeUtc);
    const expected = { kind, startTimeMs: timeMs, endTimeMs: timeMs + DAY_MS };
    expect(findTonight(observer, timeMs)).toEqual(expected);
  });

  test('the first day of polarNight covers the 24 h from the last sunset', () => {
    const night = findTonight(TROMSO, Date.parse('2027-11-27T10:30Z'));
    expect(night).toMatchObject({ kind: 'polarNight', endTimeMs: night.startTimeMs + DAY_MS });
    expectSunEvent(night.startTimeMs, TROMSO, SUNSET, '2027-11-27');
  });

  test('the last day of polarNight ends at the first sunrise', () => {
    const timeMs = Date.parse('2027-01-14T20:00Z');
    const night = findTonight(TROMSO, timeMs);
    expect(night).toMatchObject({ kind: 'polarNight', startTimeMs: timeMs });
    expectSunEvent(night.endTimeMs, TROMSO, SUNRISE, '2027-01-15');
  });

  test('midnightSun lasts while the first sunset is more than 24 h away', () => {
    expect(findTonight(TROMSO, Date.parse('2027-07-24T12:00Z')).kind).toBe('midnightSun');
  });
});
