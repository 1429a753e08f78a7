import { summarizeForecast } from './summarizeForecast';
import { createObserver } from '../location/observer';
import { HOUR_MS } from '../math/duration';

/** On 2027-01-07 the Sun sets here at 16:08, and rises at 08:04. */
const LONDON = createObserver({ lat: 51.5, lon: -0.1 });
const REYKJAVIK = createObserver({ lat: 64.1, lon: -21.9 });
const TROMSO = createObserver({ lat: 69.6, lon: 19 });

/** Returns a cache that is overcast except at the UTC hours in `cloudPctByHour`. */
function createCache({ roundedLat, roundedLon }, fetchedAt, cloudPctByHour = {}) {
  const hours = Array.from({ length: 24 }, (_, index) => {
    const date = new Date(Date.parse(fetchedAt) + index * HOUR_MS);
    return { time: date.toISOString(), cloudPct: cloudPctByHour[date.getUTCHours()] ?? 100 };
  });
  return { roundedLat, roundedLon, fetchedAt, hours };
}

function summarizeForecastAt(
  timeUtc,
  { observer = LONDON, fetchedAt = timeUtc, cloudPctByHour } = {}
) {
  return summarizeForecast(
    createCache(observer, fetchedAt, cloudPctByHour),
    observer,
    Date.parse(timeUtc)
  );
}

describe('verdict', () => {
  test.each([
    ['worthIt', '2 separate night hours of 30%', { 18: 30, 3: 30 }],
    ['cloudy', '112 clear minutes after sunset and before sunrise', { 16: 0, 7: 0 }],
    ['cloudy', '2 night hours of 30.1%', { 18: 30.1, 3: 30.1 }],
    ['cloudy', '1 clear night hour', { 23: 0 }],
    ['cloudy', 'clear hours only in daylight', { 13: 0, 14: 0, 15: 0, 8: 0, 9: 0 }],
  ])('is %s with %s', (expected, _, cloudPctByHour) => {
    expect(summarizeForecastAt('2027-01-07T12:00Z', { cloudPctByHour }).verdict).toBe(expected);
  });

  test('ignores clear hours before timeMs', () => {
    const options = { fetchedAt: '2027-01-07T20:00Z', cloudPctByHour: { 20: 0, 21: 0 } };
    expect(summarizeForecastAt('2027-01-07T22:00Z', options).verdict).toBe('cloudy');
  });

  test('at 02:00 ignores the following evening', () => {
    const cloudPctByHour = { 20: 0, 21: 0 };
    expect(summarizeForecastAt('2027-01-08T02:00Z', { cloudPctByHour }).verdict).toBe('cloudy');
  });

  test('is tooShort with 63 clear minutes before sunrise, across two forecast hours', () => {
    const options = { fetchedAt: '2027-02-05T06:00Z', cloudPctByHour: { 6: 0, 7: 0 } };
    expect(summarizeForecastAt('2027-02-05T06:30Z', options).verdict).toBe('tooShort');
  });

  test.each([
    ['worthIt', '2027-01-07T22:00:59Z'],
    ['cloudy', '2027-01-07T22:01Z'],
  ])('is %s at %s when only 22:00–00:00 is clear', (expected, timeUtc) => {
    const options = { fetchedAt: '2027-01-07T22:00Z', cloudPctByHour: { 22: 0, 23: 0 } };
    expect(summarizeForecastAt(timeUtc, options).verdict).toBe(expected);
  });

  test.each([
    ['the first and last hours of a London night', LONDON, '2027-12-21T12:00Z', { 16: 0, 7: 0 }],
    ['a midsummer night in Reykjavik', REYKJAVIK, '2027-06-21T22:00Z', { 0: 0, 1: 0, 2: 0 }],
  ])('is worthItInTwilight when clear in %s', (_description, observer, timeUtc, cloudPctByHour) => {
    const { verdict } = summarizeForecastAt(timeUtc, { observer, cloudPctByHour });
    expect(verdict).toBe('worthItInTwilight');
  });

  test.each([
    ['worthIt', 'covers', '2027-01-07T09:00Z'],
    ['unknown', 'ends during', '2027-01-06T22:00Z'],
  ])('is %s when an expired forecast %s the night', (expected, _, fetchedAt) => {
    const options = { fetchedAt, cloudPctByHour: { 18: 0, 19: 0 } };
    expect(summarizeForecastAt('2027-01-07T15:00Z', options).verdict).toBe(expected);
  });

  test.each([
    ['midnightSun', '2027-06-21T08:00Z'],
    ['worthItInTwilight', '2027-12-21T08:00Z'],
  ])('is %s in Tromsø at %s with a clear noon', (expected, timeUtc) => {
    const options = { observer: TROMSO, cloudPctByHour: { 10: 0, 11: 0 } };
    expect(summarizeForecastAt(timeUtc, options).verdict).toBe(expected);
  });

  test('counts the repeated hour at the end of daylight saving twice', () => {
    const cloudPctByHour = { 0: 0, 1: 0 };
    expect(summarizeForecastAt('2027-10-30T20:00Z', { cloudPctByHour }).verdict).toBe('worthIt');
  });
});

describe('clearRanges', () => {
  function createRange(startUtc, endUtc) {
    return { startTimeMs: Date.parse(startUtc), endTimeMs: Date.parse(endUtc) };
  }

  test('merges consecutive clear hours', () => {
    const cloudPctByHour = { 22: 0, 23: 0, 0: 0, 3: 0 };
    expect(summarizeForecastAt('2027-01-07T12:00Z', { cloudPctByHour }).clearRanges).toEqual([
      createRange('2027-01-07T22:00Z', '2027-01-08T01:00Z'),
      createRange('2027-01-08T03:00Z', '2027-01-08T04:00Z'),
    ]);
  });

  test('excludes the daylight part of an hour', () => {
    const cloudPctByHour = { 16: 0, 8: 0 };
    expect(summarizeForecastAt('2027-01-07T12:00Z', { cloudPctByHour }).clearRanges).toEqual([
      createRange('2027-01-07T16:08Z', '2027-01-07T17:00Z'),
      createRange('2027-01-08T08:00Z', '2027-01-08T08:04Z'),
    ]);
  });
});

describe('hours', () => {
  test('from 22:00, isNight is false only from 08:00 to 16:00', () => {
    const { hours } = summarizeForecastAt('2027-01-07T22:00Z');
    expect(hours.map(({ isNight }) => Number(isNight)).join('')).toBe('111111111100000000111111');
  });

  test('an hour past the end of the forecast is not clear', () => {
    const { hours } = summarizeForecastAt('2027-01-07T22:00Z', { fetchedAt: '2027-01-07T21:00Z' });
    expect(hours[23]).toMatchObject({ cloudPct: null, isClear: false });
  });
});

describe('cache', () => {
  test.each([
    [false, '2027-01-07T14:59Z'],
    [true, '2027-01-07T15:00Z'],
    [true, '2027-01-07T08:00Z'],
  ])('isExpired is %s at %s for a fetch at 12:00', (expected, timeUtc) => {
    expect(summarizeForecastAt(timeUtc, { fetchedAt: '2027-01-07T12:00Z' }).isExpired).toBe(
      expected
    );
  });

  test('is unused 24 h after its first hour', () => {
    expect(summarizeForecastAt('2027-01-08T12:00Z', { fetchedAt: '2027-01-07T12:00Z' })).toBeNull();
  });

  test.each([
    [
      { lat: 51.54, lon: -0.1 },
      { lat: 51.56, lon: -0.1 },
    ],
    [
      { lat: 0.049, lon: 0.049 },
      { lat: 0.062, lon: 0.062 },
    ],
    [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.99 },
    ],
  ])('is used after a 2 km move from %j to %j', (origin, destination) => {
    const cache = createCache(createObserver(origin), '2027-01-07T12:00Z');
    const summary = summarizeForecast(
      cache,
      createObserver(destination),
      Date.parse(cache.fetchedAt)
    );
    expect(summary.isExpired).toBe(false);
  });

  test.each([
    { lat: 51.6, lon: -0.1 },
    { lat: 51.5, lon: 0.1 },
  ])('is unused at %j', (coordinates) => {
    const cache = createCache(LONDON, '2027-01-07T12:00Z');
    expect(
      summarizeForecast(cache, createObserver(coordinates), Date.parse(cache.fetchedAt))
    ).toBeNull();
  });
});
