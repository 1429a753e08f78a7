import * as fc from 'fast-check';

import { parseCoordinate, splitCoordinatePair, validateCoordinate } from './parseCoordinate';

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
  ['٣٠٫٠٤', 'lat', 30.04],
  ['۳۵.۷', 'lat', 35.7],
  ['२८.६९', 'lat', 28.69],
  ['๑๓.๗', 'lat', 13.7],
  ['39。9', 'lat', 39.9],
  ['\u061c-\u206633.9\u2069', 'lat', -33.9],
  ['5⁰', 'lat', 5],
  ['33 54 36S', 'lat', -33.91],
  ['33 54 36" s', 'lat', -33.91],
  ['-33 54 36s', 'lat', -33.91],
  ['33.9s', 'lat', -33.9],
  ['33d 54m 36s', 'lat', 33.91],
  ['33d54m36s S', 'lat', -33.91],
  ['33 deg 54 min 36 sec south', 'lat', -33.91],
  ['Latitude: 51.5', 'lat', 51.5],
  ['90', 'lat', 90],
  ['-180', 'lon', -180],
])('parses %j as %s %d', (text, axis, expectedDeg) => {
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
  ['51°75′', 'lat', 'minutesOutOfRange'],
  ['51 30 60', 'lat', 'minutesOutOfRange'],
  ['51 30 26s', 'lat', 'ambiguousSuffix'],
  ['51°30′26 s', 'lat', 'ambiguousSuffix'],
  ['lng=10', 'lat', 'wrongHemisphere'],
  ['lat 10 W', 'lat', 'wrongHemisphere'],
  ['N 5 S', 'lat', 'notANumber'],
  ['10 E', 'lat', 'wrongHemisphere'],
  ['10 S', 'lon', 'wrongHemisphere'],
  ['-10 N', 'lat', 'signAndHemisphere'],
  ['91', 'lat', 'outOfRange'],
  ['180.1', 'lon', 'outOfRange'],
])('rejects %j as %s with error %s', (text, axis, error) => {
  expect(validateCoordinate(text, axis)).toEqual({ error });
});

test('returns null for 100,000 characters', () => {
  expect(parseCoordinate('0'.repeat(100000), 'lat')).toBeNull();
});

test('parses "-0" as positive zero', () => {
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

describe('splitCoordinatePair', () => {
  test.each([
    ['51.507351, -0.127758', '51.507351', '-0.127758'],
    ['51.50735° N, 0.12776° W', '51.50735° N', '0.12776° W'],
    [`51°30'26.5"N 0°07'39.9"W`, `51°30'26.5"N`, `0°07'39.9"W`],
    ['51° 30′ 26″ N 0° 7′ 39″ W', `51° 30' 26" N`, `0° 7' 39" W`],
    ['N 51° 30.441 W 000° 07.665', 'N 51° 30.441', 'W 000° 07.665'],
    ['51.5,10', '51.5', '10'],
    ['51.5\t10.2\n', '51.5', '10.2'],
    ['51, 10', '51', '10'],
    ['(51.5, -0.1)', '51.5', '-0.1'],
    ['52,52, 13,40', '52,52', '13,40'],
    ['52,52,13,40', '52,52', '13,40'],
    ['52,52; 13,40', '52,52', '13,40'],
    ['52,52 13,40', '52,52', '13,40'],
    ['51.5 / −0.1', '51.5', '-0.1'],
    ['51.5N0.1W', '51.5N', '0.1W'],
    ['0.1 W, 51.5 N', '51.5 N', '0.1 W'],
    ['lng: -0.1, lat: 51.5', 'lat: 51.5', 'lng: -0.1'],
    ['٣٠٫٠٤، ٣١٫٢٤', '30.04', '31.24'],
    ['151.2, -33.9', '151.2', '-33.9'],
  ])('splits %j into %j and %j', (text, lat, lon) => {
    expect(splitCoordinatePair(text)).toEqual({ lat, lon });
  });

  test.each([
    '52,52',
    '51 30',
    '51 75',
    '51 30 26s',
    '51N30',
    '51.5,',
    '51,5,10',
    '51.5 N, 10.2 N',
    '51.5, -0.1, 35',
    'London, UK',
    '',
  ])('returns null for %j', (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  });
});
