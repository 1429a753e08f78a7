import reference from '../../tests/fixtures/satellite-passes.json';
import { computeErrorSeconds } from '../../tests/support/astronomyReference';
import { findCards, findHighlightsAt, SITES } from '../../tests/support/highlights';

/** The `visible` intervals are 15:56:11–16:00:41 and 17:33:02–17:33:37 UTC. */
const LUXOR_PASSES = reference.passes
  .filter(({ site, visible }) => site === 'Luxor' && visible?.startUtc.startsWith('2027-01-07'))
  .map(({ visible }) => visible);

test('lists the visible reference passes of the coming night', () => {
  const cards = findCards('pass', SITES.luxor, '2027-01-07T10:00Z');
  expect(cards).toHaveLength(2);
  LUXOR_PASSES.forEach(({ startUtc, maxAltitudeDeg }, index) => {
    expect(computeErrorSeconds(cards[index].startTimeMs, startUtc)).toBeLessThan(15);
    expect(Math.abs(cards[index].bestPosition.altitudeDeg - maxAltitudeDeg)).toBeLessThan(1);
  });
});

test('omits passes that are wholly in Earth’s shadow', () => {
  expect(findCards('pass', SITES.london, '2027-01-07T18:00Z')).toEqual([]);
});

test.each([
  [2, '2027-01-07T16:00Z'],
  [1, '2027-01-07T16:01Z'],
  [0, '2027-01-07T17:34Z'],
])('%i passes remain at %s', (expectedCount, timeUtc) => {
  expect(findCards('pass', SITES.luxor, timeUtc)).toHaveLength(expectedCount);
});

test.each([
  [false, '31 min before', '2027-01-07T15:25Z'],
  [true, '29 min before', '2027-01-07T15:27Z'],
  [true, 'during', '2027-01-07T15:58Z'],
])('isLive is %s %s the pass', (expected, _, timeUtc) => {
  expect(findCards('pass', SITES.luxor, timeUtc)[0].isLive).toBe(expected);
});

describe('stationDataError for an element set that expires on 2027-01-16T10:32Z', () => {
  test.each([
    [null, 'the night before', SITES.london, '2027-01-15T22:00Z'],
    ['outOfDate', 'the night after', SITES.london, '2027-01-16T09:00Z'],
    [null, 'midnight sun', SITES.tromso, '2027-06-21T22:00Z'],
    [null, 'a night with the Sun above -6°', SITES.reykjavik, '2027-06-21T22:00Z'],
  ])('is %s for %s', (expected, _description, observer, timeUtc) => {
    expect(findHighlightsAt(observer, timeUtc).stationDataError).toBe(expected);
  });
});
