import {
  Search,
  SearchRiseSet,
  Observer,
  GeoVector,
  RotateVector,
  Rotation_EQJ_ECL,
  SphereFromVector,
  MakeTime,
} from 'astronomy-engine';

import { findShowersNearPeak } from './showerPeaks';
import { findCards, SITES } from '../../tests/support/highlights';
import { HOUR_MS } from '../math/duration';

const findShower = (showerId, site, timeUtc) =>
  findCards('shower', site, timeUtc).find(({ id }) => id === showerId);

/**
 * Returns Astronomy Engine's time in August of `year` at which the J2000 solar longitude is 140°.
 */
function findPerseidPeakTimeMs(year) {
  const computeOffsetDeg = (time) =>
    SphereFromVector(RotateVector(Rotation_EQJ_ECL(), GeoVector('Sun', time, false))).lon - 140;
  const createTime = (day) => MakeTime(new Date(Date.UTC(year, 7, day)));
  return Search(computeOffsetDeg, createTime(5), createTime(20)).date.getTime();
}

test.each([1901, 2027, 2028, 2099])(
  'the Perseid peak of %i is within 1 h of the reference',
  (year) => {
    const offsetsDays = [-13, -11, 11, 13].map((offsetHours) => {
      const timeMs = findPerseidPeakTimeMs(year) + offsetHours * HOUR_MS;
      return findShowersNearPeak({ startTimeMs: timeMs, endTimeMs: timeMs })[0].peakOffsetDays;
    });
    expect(offsetsDays).toEqual([1, 0, 0, -1]);
  }
);

// The Quadrantids peak in the night of 3 to 4 January 2027.
test.each([
  ['2026-12-30T22:00Z', undefined],
  ['2026-12-31T22:00Z', 3],
  ['2027-01-03T22:00Z', 0],
  ['2027-01-04T02:00Z', 0],
  ['2027-01-06T22:00Z', -3],
  ['2027-01-07T22:00Z', undefined],
])('across New Year, peakOffsetDays at %s is %s', (timeUtc, expected) => {
  expect(findShower('quadrantids', SITES.london, timeUtc)?.peakOffsetDays).toBe(expected);
});

test.each([
  ['whose radiant never rises', SITES.sydney],
  ['where twilight lasts all night', SITES.tromso],
])('omits a shower %s', (_, site) => {
  expect(findShower('perseids', SITES.london, '2027-08-12T12:00Z')).toBeDefined();
  expect(findShower('perseids', site, '2027-08-12T12:00Z')).toBeUndefined();
});

test('omits a shower once morning twilight has begun', () => {
  expect(findShower('quadrantids', SITES.london, '2027-01-04T07:15Z')).toBeUndefined();
});

test.each([
  [true, 'full', '2027-12-14T20:00Z'],
  [false, 'new', '2028-12-13T20:00Z'],
])('isMoonlit is %s for the Geminids near %s Moon', (expected, _, timeUtc) => {
  expect(findShower('geminids', SITES.london, timeUtc).isMoonlit).toBe(expected);
});

test('bestTimeMs is after a gibbous Moon has set', () => {
  const timeUtc = '2029-12-13T20:00Z';
  const moonset = SearchRiseSet('Moon', new Observer(51.5, -0.1, 0), -1, new Date(timeUtc), 1);
  const card = findShower('geminids', SITES.london, timeUtc);
  expect(card.bestTimeMs).toBeGreaterThan(moonset.date.getTime());
  expect(card.isMoonlit).toBe(false);
});

test.each([
  [true, 'draconids', '2029-10-08T19:00Z'],
  [false, 'geminids', '2028-12-13T20:00Z'],
])('isSparse is %s for the %s', (expected, showerId, timeUtc) => {
  expect(findShower(showerId, SITES.london, timeUtc).isSparse).toBe(expected);
});

test('skyObject of the Geminids is the radiant at RA 112°, Dec +33°', () => {
  const { skyObject } = findShower('geminids', SITES.london, '2029-12-13T19:00Z');
  expect(skyObject).toMatchObject({ kind: 'radiant', raDeg: 112, decDeg: 33 });
});

test.each([
  [false, 'before', '2028-12-13T20:00Z'],
  [true, 'after', '2028-12-14T03:00Z'],
])('isLive is %s %s the transit of the radiant', (expected, _description, timeUtc) => {
  expect(findShower('geminids', SITES.london, timeUtc).isLive).toBe(expected);
});
