import { setDeviceLocale } from '../../tests/support/deviceLocale';

// Reloading the module empties `formatterCache`.
beforeEach(() => jest.resetModules());

test.each(['fa-IR', 'th-TH', 'ar-SA', 'ja-JP-u-ca-japanese'])(
  'formats 2027-01-28 as a Gregorian date in the locale %s',
  (deviceLocale) => {
    setDeviceLocale(deviceLocale);
    const { formatDateTime } = jest.requireActual('./dateTime');
    const numbers = formatDateTime(Date.parse('2027-01-28T12:00Z'), 'date').match(/\d+/g);
    expect(numbers).toEqual(expect.arrayContaining(['28', '2027']));
  }
);
