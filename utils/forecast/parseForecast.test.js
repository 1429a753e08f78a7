import { parseForecast } from './parseForecast';
import { formatForecastResponse } from '../../tests/support/forecastResponse';

const START_UTC = '2026-09-01T11:00:00Z';
const RESPONSE_BODY = formatForecastResponse(START_UTC, (hourOffset) => hourOffset / 4);

const formatWithValue = (hourIndex, value) =>
  formatForecastResponse(START_UTC, (hourOffset) => (hourOffset === hourIndex ? value : 50));

test('at 13:40, returns the 24 hours from 13:00', () => {
  const hours = parseForecast(RESPONSE_BODY, Date.parse('2026-09-01T13:40Z'));
  expect(hours).toHaveLength(24);
  expect(hours[0]).toEqual({ time: '2026-09-01T13:00:00Z', cloudPct: 0.5 });
  expect(hours[23]).toEqual({ time: '2026-09-02T12:00:00Z', cloudPct: 6.25 });
});

test('accepts a series that starts with the next hour', () => {
  expect(parseForecast(RESPONSE_BODY, Date.parse('2026-09-01T10:59Z'))[0].time).toBe(START_UTC);
});

test('ignores a missing value after the 24 hours', () => {
  expect(parseForecast(formatWithValue(24, undefined), Date.parse(START_UTC))).toHaveLength(24);
});

test.each([
  ['2 h slow', '2026-09-01T09:59Z'],
  ['2 days fast', '2026-09-03T11:00Z'],
  ['5 weeks fast', '2026-10-06T11:00Z'],
])('throws with the code clockMismatch for a clock that is %s', (_description, timeUtc) => {
  expect(() => parseForecast(RESPONSE_BODY, Date.parse(timeUtc))).toThrow(
    expect.objectContaining({ code: 'clockMismatch' })
  );
});

test.each([undefined, null, '12', -1, 101])('throws for cloud_area_fraction=%p', (value) => {
  expect(() => parseForecast(formatWithValue(5, value), Date.parse(START_UTC))).toThrow(
    `cloud_area_fraction=${value}`
  );
});

test.each(['', '<html></html>', 'null', '{}', '{"properties":{"timeseries":[]}}'])(
  'throws for the body %p',
  (body) => {
    expect(() => parseForecast(body, Date.parse(START_UTC))).toThrow(/^Invalid/);
  }
);
