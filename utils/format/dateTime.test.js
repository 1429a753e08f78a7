import { setDeviceLocale } from '../../tests/support/deviceLocale';

// Reloading the module empties `formatterCache`.
beforeEach(() => jest.resetModules());

function formatTestDate(deviceLocale) {
  setDeviceLocale(deviceLocale);
  const { formatDateTime } = jest.requireActual('./dateTime');
  return formatDateTime(Date.parse('2027-01-28T12:00Z'), 'date');
}

test.each(['fa-IR', 'th-TH', 'ar-SA', 'ja-JP-u-ca-japanese'])(
  'formats 2027-01-28 as a Gregorian date in the locale %s',
  (deviceLocale) => {
    const numbers = formatTestDate(deviceLocale).match(/\d+/g);
    expect(numbers).toEqual(expect.arrayContaining(['28', '2027']));
  }
);

test.each(['fa-IR', 'he-IL'])(
  'encloses a date in a right-to-left isolate for %s',
  (deviceLocale) => {
    expect(formatTestDate(deviceLocale)).toMatch(/^\u2067.+\u2069$/);
  }
);

test('adds no isolate for en-GB', () => {
  expect(formatTestDate('en-GB')).toBe('28 Jan 2027');
});
