import { summarizeForecast } from './summarizeForecast';
import { createObserver } from '../location/observer';
import { HOUR_MS } from '../math/duration';

/** On 2027-01-07 the Sun sets here at 16:08, and rises at 08:04. */
const LONDON = createObserver({ lat: 51.5, lon: -0.1 });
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
    ['worthIt', 'the first and last hours of the night', { 16: 0, 7: 0 }],
    ['cloudy', '2 night hours of 30.1%', { 18: 30.1, 3: 30.1 }],
    ['cloudy', '1 clear night hour', { 23: 0 }],
    ['cloudy', 'clear hours only in daylight', { 13: 0, 14: 0, 15: 0, 8: 0, 9: 0 }],
  ])('is %s with %s', (expected, _, cloudPctByHour) => {
    expect(summarizeForecastAt('2027-01-07T12:00Z', { cloudPctByHour }).verdict).toBe(expected);
  });

  test('ignores clear hours that are over', () => {
    const options = { fetchedAt: '2027-01-07T20:00Z', cloudPctByHour: { 20: 0, 21: 0 } };
    expect(summarizeForecastAt('2027-01-07T22:00Z', options).verdict).toBe('cloudy');
  });

  test('at 02:00 ignores the following evening', () => {
    const cloudPctByHour = { 20: 0, 21: 0 };
    expect(summarizeForecastAt('2027-01-08T02:00Z', { cloudPctByHour }).verdict).toBe('cloudy');
  });

  test('is tooShort in the last hour of the night', () => {
    expect(summarizeForecastAt('2027-01-08T07:00Z').verdict).toBe('tooShort');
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
    ['worthIt', '2027-12-21T08:00Z'],
  ])('is %s in Tromsø at %s with a clear noon', (expected, timeUtc) => {
    const options = { observer: TROMSO, cloudPctByHour: { 10: 0, 11: 0 } };
    expect(summarizeForecastAt(timeUtc, options).verdict).toBe(expected);
  });

  test('counts the repeated hour at the end of daylight saving twice', () => {
    const cloudPctByHour = { 0: 0, 1: 0 };
    expect(summarizeForecastAt('2027-10-30T20:00Z', { cloudPctByHour }).clearHourCount).toBe(2);
  });
});

describe('hours', () => {
  test('marks this night and the start of the next', () => {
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

  test('is unused when all its hours are over', () => {
    expect(summarizeForecastAt('2027-01-08T12:00Z', { fetchedAt: '2027-01-07T12:00Z' })).toBeNull();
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
