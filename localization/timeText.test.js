import { i18n } from './i18n';
import { createTimeFormatters } from './timeText';
import { setDeviceLocale } from '../tests/support/deviceLocale';

const REAL_TIME_MS = Date.parse('2027-01-07T20:00Z');
const { formatEventTime, formatRelativeTime, formatTimeRange } = createTimeFormatters(
  i18n.t,
  false
);

beforeAll(() => setDeviceLocale('en-GB'));

test.each([
  ['2027-01-08T04:35Z', 'at 04:35'],
  ['2027-01-08T21:00Z', 'on 8 Jan at 21:00'],
])('at 20:00 on 7 January, formatEventTime(%s) returns "%s"', (timeUtc, expected) => {
  expect(formatEventTime(Date.parse(timeUtc), REAL_TIME_MS)).toBe(expected);
});

test.each([
  ['2027-01-06T23:00Z', '23:00 yesterday'],
  ['2027-01-07T23:59Z', '23:59'],
  ['2027-01-08T00:00Z', '00:00 tomorrow'],
  ['2027-01-09T04:35Z', '04:35 on 9 Jan'],
])('on 7 January, formatRelativeTime(%s) returns "%s"', (timeUtc, expected) => {
  expect(formatRelativeTime(Date.parse(timeUtc), REAL_TIME_MS)).toBe(expected);
});

test.each([
  ['2027-01-07T22:00Z', '2027-01-08T05:00Z', '22:00–05:00'],
  ['2027-01-08T02:00Z', '2027-01-08T05:00Z', '02:00–05:00 tomorrow'],
  ['2027-01-07T20:00Z', '2027-01-08T20:00Z', '20:00–20:00 tomorrow'],
])('on 7 January, formatTimeRange from %s to %s returns "%s"', (startUtc, endUtc, expected) => {
  const range = { startTimeMs: Date.parse(startUtc), endTimeMs: Date.parse(endUtc) };
  expect(formatTimeRange(range, REAL_TIME_MS)).toBe(expected);
});
