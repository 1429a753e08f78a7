import { Observer, SearchRiseSet } from 'astronomy-engine';

import { findTonight } from './night';
import { LONDON, TROMSO } from '../../tests/support/observers';
import { DAY_MS, MINUTE_MS } from '../math/duration';

const TAVEUNI = { lat: -16.8, lon: -179.9, elevationM: 0 };
const SOUTH_POLE = { lat: -90, lon: 0, elevationM: 0 };

const RISE_DIRECTION = 1;
const SET_DIRECTION = -1;

/**
 * Asserts that `actualTimeMs` is Astronomy Engine's sunrise or sunset on the UTC date `isoDate`.
 */
function expectSunEvent(actualTimeMs, { lat, lon }, direction, isoDate) {
  const expected = SearchRiseSet('Sun', new Observer(lat, lon, 0), direction, new Date(isoDate), 1);
  expect(Math.abs(actualTimeMs - expected.date.getTime())).toBeLessThan(MINUTE_MS);
}

describe.each([
  ['London at noon', LONDON, '2027-01-07T12:00Z', '2027-01-07', '2027-01-08'],
  ['London at 22:00', LONDON, '2027-01-07T22:00Z', '2027-01-07', '2027-01-08'],
  ['London at 02:00', LONDON, '2027-01-08T02:00Z', '2027-01-07', '2027-01-08'],
  ['London after sunrise', LONDON, '2027-01-08T08:10Z', '2027-01-08', '2027-01-09'],
  ['longitude −179.9°', TAVEUNI, '2027-01-07T23:00Z', '2027-01-08', '2027-01-08'],
  ['Tromsø before the midnight sun', TROMSO, '2027-05-17T12:00Z', '2027-05-17', '2027-05-17'],
  ['Tromsø after the midnight sun', TROMSO, '2027-07-26T12:00Z', '2027-07-26', '2027-07-26'],
])('findTonight for %s', (_description, observer, timeUtc, sunsetDate, sunriseDate) => {
  const night = findTonight(observer, Date.parse(timeUtc));

  test("kind is 'night'", () => {
    expect(night.kind).toBe('night');
  });

  test(`startTimeMs is the sunset of ${sunsetDate}`, () => {
    expectSunEvent(night.startTimeMs, observer, SET_DIRECTION, sunsetDate);
  });

  test(`endTimeMs is the sunrise of ${sunriseDate}`, () => {
    expectSunEvent(night.endTimeMs, observer, RISE_DIRECTION, sunriseDate);
  });
});

describe('findTonight inside the polar circles', () => {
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
    expectSunEvent(night.startTimeMs, TROMSO, SET_DIRECTION, '2027-11-27');
  });

  test('the last day of polarNight ends at the first sunrise', () => {
    const timeMs = Date.parse('2027-01-14T20:00Z');
    const night = findTonight(TROMSO, timeMs);
    expect(night).toMatchObject({ kind: 'polarNight', startTimeMs: timeMs });
    expectSunEvent(night.endTimeMs, TROMSO, RISE_DIRECTION, '2027-01-15');
  });

  test('returns midnightSun if the first sunset is more than 24 h after timeMs', () => {
    expect(findTonight(TROMSO, Date.parse('2027-07-24T12:00Z')).kind).toBe('midnightSun');
  });
});
