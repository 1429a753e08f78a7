import { findHighlightsAt, SITES } from '../../tests/support/highlights';

const listIds = (cards) => cards.map(({ id }) => id);

test('under the midnight sun, returns only eclipseCards', () => {
  const { night, tonightCards, eclipseCards } = findHighlightsAt(SITES.tromso, '2027-06-21T22:00Z');
  expect(night.kind).toBe('midnightSun');
  expect(tonightCards).toEqual([]);
  expect(listIds(eclipseCards)).toEqual(['lunarEclipse', 'solarEclipse']);
});

test('at 02:00 every card ends before the sunrise of the same day', () => {
  const { tonightCards } = findHighlightsAt(SITES.london, '2027-01-08T02:00Z');
  const endTimesMs = tonightCards.map(({ endTimeMs }) => endTimeMs);
  expect(endTimesMs).toHaveLength(3);
  expect(Math.max(...endTimesMs)).toBeLessThan(Date.parse('2027-01-08T08:05Z'));
});

test('a lunar eclipse after midnight is one of tonightCards', () => {
  const { tonightCards, eclipseCards } = findHighlightsAt(SITES.london, '2028-01-11T20:00Z');
  expect(listIds(tonightCards)).toContain('lunarEclipse');
  expect(listIds(eclipseCards)).toEqual(['solarEclipse']);
});

test('eclipseCards is empty after the end of the eclipse table', () => {
  expect(findHighlightsAt(SITES.london, '2100-12-31T00:00Z').eclipseCards).toEqual([]);
});

test('a solar eclipse in progress is the first of tonightCards', () => {
  const { tonightCards } = findHighlightsAt(SITES.luxor, '2027-08-02T08:45Z');
  expect(tonightCards[0].id).toBe('solarEclipse');
});
