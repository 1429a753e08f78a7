import * as fc from 'fast-check';

import { parseCoordinate, validateCoordinate } from './parseCoordinate';

test.each([
  ['52,52', 'lat', 52.52],
  ['-33.9', 'lat', -33.9],
  ['−33,9', 'lat', -33.9],
  ['–33.9', 'lat', -33.9],
  ['- 33.9', 'lat', -33.9],
  ['+12', 'lat', 12],
  ['33.9 S', 'lat', -33.9],
  ['s33.9', 'lat', -33.9],
  ['-33.9 S', 'lat', -33.9],
  ['33.9 degrees south', 'lat', -33.9],
  ['51.5° N', 'lat', 51.5],
  ['51.5º', 'lat', 51.5],
  ['51.5,', 'lat', 51.5],
  ['\u00a051.5\t\n', 'lat', 51.5],
  ['\u200e-0.1', 'lon', -0.1],
  ['５１．５', 'lat', 51.5],
  ['.5', 'lon', 0.5],
  ['5.', 'lon', 5],
  ['0.1 W', 'lon', -0.1],
  ['51°30′N', 'lat', 51.5],
  ['51° 30.6’ N', 'lat', 51.51],
  ['33°54\'36"S', 'lat', -33.91],
  ['151 12 36 E', 'lon', 151.21],
  ['-0:06', 'lon', -0.1],
  ['90', 'lat', 90],
  ['-180', 'lon', -180],
])('reads %j as %s %d', (text, axis, expectedDeg) => {
  expect(parseCoordinate(text, axis)).toBeCloseTo(expectedDeg, 9);
});

test.each([
  ['', 'lat', 'empty'],
  ['  ', 'lat', 'empty'],
  ['.', 'lat', 'notANumber'],
  ['-', 'lat', 'notANumber'],
  ['12abc', 'lat', 'notANumber'],
  ['1e1', 'lon', 'notANumber'],
  ['0x10', 'lat', 'notANumber'],
  ['1.2.3', 'lat', 'notANumber'],
  ['51.5, -0.1', 'lat', 'notANumber'],
  ['51, 10', 'lat', 'notANumber'],
  ['51.5 10.2', 'lat', 'notANumber'],
  ['51°75′', 'lat', 'notANumber'],
  ['N 5 S', 'lat', 'notANumber'],
  ['10 E', 'lat', 'wrongHemisphere'],
  ['10 S', 'lon', 'wrongHemisphere'],
  ['-10 N', 'lat', 'signAndHemisphere'],
  ['91', 'lat', 'outOfRange'],
  ['180.1', 'lon', 'outOfRange'],
])('refuses %j as %s with error %s', (text, axis, error) => {
  expect(validateCoordinate(text, axis)).toEqual({ error });
});

test('refuses text over the length limit', () => {
  expect(parseCoordinate('0'.repeat(100000), 'lat')).toBeNull();
});

test('returns no negative zero', () => {
  expect(parseCoordinate('-0', 'lon')).toBe(0);
});

test('returns null or a value in range for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159.,-+ °\'"NSEW') }), (text) => {
      expect(Math.abs(parseCoordinate(text, 'lat') ?? 0)).toBeLessThanOrEqual(90);
    }),
    { numRuns: 1000 }
  );
});
