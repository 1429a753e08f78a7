import { isFixExpired, isFixRounded, roundFix, selectNewerFix } from './fix';

const FIX = { lat: 51.507351, lon: -0.127758, fixTime: '2027-01-10T12:00:00.000Z' };
const LATER_FIX = { lat: -33.9, lon: 151.2, fixTime: '2027-01-10T12:00:01.000Z' };

test('roundFix rounds 51.507351, -0.127758 to 51.5, -0.1', () => {
  expect(roundFix(FIX)).toEqual({ lat: 51.5, lon: -0.1, fixTime: FIX.fixTime });
});

test.each([
  [51.5, -0.1, true],
  [51.51, -0.1, false],
  [51.5, -0.12, false],
])('isFixRounded for %d, %d is %s', (lat, lon, expected) => {
  expect(isFixRounded({ lat, lon })).toBe(expected);
});

test.each([
  ['2027-01-17T12:00Z', false],
  ['2027-01-17T12:01Z', true],
  ['2027-01-10T10:00Z', false],
  ['2027-01-03T11:59Z', true],
])('isFixExpired for a fix of 2027-01-10T12:00Z at %s is %s', (timeUtc, expected) => {
  expect(isFixExpired(FIX, Date.parse(timeUtc))).toBe(expected);
});

test.each([
  ['the later fix when it is first', LATER_FIX, FIX, LATER_FIX],
  ['the later fix when it is second', FIX, LATER_FIX, LATER_FIX],
  ['the first fix for equal times', FIX, roundFix(FIX), FIX],
  ['the second fix when the first is null', null, FIX, FIX],
  ['the first fix when the second is null', FIX, null, FIX],
])('selectNewerFix returns %s', (_description, fix, otherFix, expectedFix) => {
  expect(selectNewerFix(fix, otherFix)).toBe(expectedFix);
});
