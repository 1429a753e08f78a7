const { listPublisherErrors } = require('./publisherErrors');
const { extra } = require('../app.config');

const VALID_VALUES = {
  ...extra,
  appStoreUrl: 'https://apps.apple.com/gb/app/upyonder/id1234567890',
  forecastContact: 'support@example.com',
};

test('returns no error for complete values', () => {
  expect(listPublisherErrors(VALID_VALUES)).toEqual([]);
});

test.each([
  ['appStoreUrl', ''],
  ['appStoreUrl', 'https://play.google.com/store/apps/details?id=com.example'],
  ['forecastContact', ''],
  ['forecastContact', 'bjørn@example.com'],
  ['forecastUrl', 'http://example.com/compact'],
  ['orbitalDataUrl', undefined],
])('rejects %s = %j', (name, value) => {
  expect(listPublisherErrors({ ...VALID_VALUES, [name]: value })).toEqual([
    expect.stringContaining(name),
  ]);
});
