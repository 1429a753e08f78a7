import { listDatePartValues, setCalendarDate, setDatePart } from './datePicker';

// jest.config.js sets the time zone to Europe/London.
test.each([
  ['2027-01-31T22:00Z', 'month', 1, '2027-02-28T22:00Z'],
  ['2028-02-29T22:00Z', 'decade', 1900, '1900-02-28T22:00Z'],
  ['2027-01-07T22:00Z', 'day', 31, '2027-01-31T22:00Z'],
  ['2027-01-07T22:00Z', 'month', 6, '2027-07-07T22:00+01:00'],
])('setDatePart(%s, %s, %d) returns %s', (time, part, value, expectedTime) => {
  expect(setDatePart(Date.parse(time), part, value)).toBe(Date.parse(expectedTime));
});

test('lists only the year 2100 for the decade 2100', () => {
  expect(listDatePartValues(Date.parse('2100-06-01'), 'year')).toEqual([2100]);
});

test.each([
  [2000, 29],
  [2100, 28],
])('for February %d, lists %d days', (year, expectedCount) => {
  expect(listDatePartValues(Date.UTC(year, 1, 10), 'day')).toHaveLength(expectedCount);
});

test.each([
  ['2027-03-27T01:30Z', '2027-03-29T02:30+01:00', '2027-03-29T01:30+01:00'],
  ['2027-10-31T01:30Z', '2027-10-31T01:30+01:00', '2027-10-31T01:30Z'],
  ['2100-12-31T20:00Z', '2101-01-01T20:00Z', '2100-12-31T20:00Z'],
])('setCalendarDate(%s, %s) returns %s', (time, date, expectedTime) => {
  expect(setCalendarDate(Date.parse(time), Date.parse(date))).toBe(Date.parse(expectedTime));
});
