import * as fc from 'fast-check';

import { formatError } from './formatError';

const getFirstLine = (text) => text.split('\n')[0];

test.each([
  ['GET /compact?lat=51.5&lon=-0.1: status 503', 'GET /compact?lat=#&lon=#: status 503'],
  ['Invalid JSON {"manualLat":-33,"manualLon":180}', 'Invalid JSON {"manualLat":#,"manualLon":#}'],
  ['Expected <=90 but received 151.2093', 'Expected <=# but received #'],
])('redacts the coordinates in the message %s', (message, expectedMessage) => {
  expect(getFirstLine(formatError(new Error(message)))).toBe(`Error: ${expectedMessage}`);
});

test('leaves no digit of any coordinate', () => {
  fc.assert(
    fc.property(fc.integer({ min: -180e6, max: 180e6 }), (microdegrees) => {
      expect(formatError(`lon=${microdegrees / 1e6}`)).toBe('lon=#');
    })
  );
});

test('keeps the stack frames without the copy of the message in `stack`', () => {
  const error = new Error('lat=51.5');
  error.stack = 'Error: lat=51.5\n    at fetchText (index.bundle:1:96)';
  expect(formatError(error)).toBe('Error: lat=#\n    at fetchText (index.bundle:1:96)');
});

test('includes `code` as the only other property', () => {
  const error = Object.assign(new Error('Rejected'), { code: 'ERR_NETWORK', params: { lat: 51 } });
  expect(getFirstLine(formatError(error))).toBe('Error: Rejected (code=ERR_NETWORK)');
});

test('formats a rejection with undefined', () => {
  expect(formatError(undefined)).toBe('undefined');
});
