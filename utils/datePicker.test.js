import { listDatePartValues, setDatePart } from './datePicker';

// The device's zone is Europe/London.
test.each([
  ['2027-01-31T22:00Z', 'month', 1, '2027-02-28T22:00Z'],
  ['2028-02-29T22:00Z', 'decade', 1900, '1900-02-28T22:00Z'],
  ['2027-01-07T22:00Z', 'day', 31, '2027-01-31T22:00Z'],
  ['2027-01-07T22:00Z', 'month', 6, '2027-07-07T22:00+01:00'],
])('%s with %s %d is %s', (time, part, value, expectedTime) => {
  expect(setDatePart(Date.parse(time), part, value)).toBe(Date.parse(expectedTime));
});

test('the last decade holds only 2100', () => {
  expect(listDatePartValues(Date.parse('2100-06-01'), 'year')).toEqual([2100]);
});

test.each([
  [2000, 29],
  [2100, 28],
])('February %d has %d days', (year, dayCount) => {
  expect(listDatePartValues(Date.UTC(year, 1, 10), 'day')).toHaveLength(dayCount);
});
