import { describeHighlight } from './highlightText';
import { i18n } from './i18n';
import { createTimeFormatters } from './timeText';
import { setDeviceLocale } from '../tests/support/deviceLocale';
import { findCards, SITES } from '../tests/support/highlights';

beforeAll(() => setDeviceLocale('en-GB'));

/** Describes the first card of `kind` at `timeUtc`, with the fields of `overrides` replaced. */
function describeCard(kind, timeUtc, { observer = SITES.london, ...overrides } = {}) {
  const card = { ...findCards(kind, observer, timeUtc)[0], ...overrides };
  const context = { timeMs: Date.parse(timeUtc), ...createTimeFormatters(i18n.t, false) };
  return describeHighlight(i18n.t, card, context);
}

describe('describeHighlight for a future eclipse', () => {
  test.each([
    ['solarEclipse', 'partial', 0.004, 'The Moon just touches the edge of the Sun.'],
    ['solarEclipse', 'partial', 0.998, 'The Moon covers 99% of the Sun.'],
    ['solarEclipse', 'annular', 0.9, 'The Moon covers 90% of the Sun, leaving a ring.'],
    ['solarEclipse', 'total', 1, 'The Moon covers the whole Sun.'],
    ['lunarEclipse', 'penumbral', 0, 'Faint: the Moon dims only slightly, and you may not notice.'],
    ['lunarEclipse', 'partial', 0.001, 'Earth’s shadow just touches the edge of the Moon.'],
    ['lunarEclipse', 'partial', 0.024, '2% of the Moon is in Earth’s shadow.'],
    ['lunarEclipse', 'total', 1, 'The whole Moon is in Earth’s shadow.'],
  ])('kind %s, type %s, obscuration %d reads "%s"', (kind, type, obscuration, expected) => {
    const { lines } = describeCard(kind, '2027-01-07T22:00Z', { peak: { type, obscuration } });
    expect(lines[1]).toBe(expected);
  });

  test('a peak at sunset is described as on the horizon', () => {
    const { lines } = describeCard('solarEclipse', '2028-01-20T12:00Z');
    expect(lines[0]).toMatch(/on the horizon in the southwest/);
  });

  test('a penumbral eclipse also names the partial eclipse of 2028-01-12', () => {
    const { lines } = describeCard('lunarEclipse', '2027-01-07T22:00Z');
    expect(lines[2]).toBe('A partial one follows on 12 Jan 2028.');
  });
});

describe('describeHighlight for a total eclipse in progress', () => {
  test('is titled partial 77 min before solar totality', () => {
    const { title } = describeCard('solarEclipse', '2027-08-02T08:45Z', { observer: SITES.luxor });
    expect(title).toBe('Partial solar eclipse');
  });

  // Astronomy Engine gives totality from 11:01:50 to 11:08:14 BST, and last contact at 12:26:18.
  test.each([
    ['08:45', /covers \d% of the Sun\. Becomes total at about 11:02\.$/],
    ['10:05', /covers the whole Sun\. Total until about 11:07\.$/],
    ['10:30', /covers \d\d% of the Sun\. Past its deepest\. Over by 12:26\.$/],
  ])('in Luxor at %s UTC matches %p', (timeUtc, expected) => {
    const { lines } = describeCard('solarEclipse', `2027-08-02T${timeUtc}Z`, {
      observer: SITES.luxor,
    });
    expect(lines.join(' ')).toMatch(expected);
  });

  test('keeps the eye-safety warning during solar totality', () => {
    const { warning } = describeCard('solarEclipse', '2027-08-02T10:05Z', {
      observer: SITES.luxor,
    });
    expect(warning).toMatch(/^Never look at the Sun/);
  });

  test('is titled partial 45 min before lunar totality', () => {
    expect(describeCard('lunarEclipse', '2029-12-20T21:30Z').title).toBe('Partial lunar eclipse');
  });
});

test.each([
  ['solarEclipse', '2027-07-31T12:00Z', 'in 2 days'],
  ['solarEclipse', '2027-08-01T12:00Z', 'tomorrow'],
  ['solarEclipse', '2027-08-02T06:00Z', 'today'],
  ['solarEclipse', '2027-08-02T08:30Z', 'now'],
  ['lunarEclipse', '2028-01-11T20:00Z', 'tonight'],
])('the %s at %s has the badge "%s"', (kind, timeUtc, expected) => {
  expect(describeCard(kind, timeUtc).badge).toBe(expected);
});

test.each([
  ['planet', SITES.svalbard, '2033-01-05T20:00Z', /Visible until \d\d:\d\d tomorrow\./],
  ['shower', SITES.london, '2027-01-03T22:00Z', /Best around \d\d:\d\d tomorrow,/],
  ['pass', SITES.honolulu, '2027-01-06T22:00Z', / at \d\d:\d\d tomorrow\./],
])('a %s card names the day of a time after midnight', (kind, observer, timeUtc, expected) => {
  expect(describeCard(kind, timeUtc, { observer }).lines.join(' ')).toMatch(expected);
});

test.each([
  ['2027-01-01T22:00Z', 'Peaks in 2 nights, with far fewer tonight.'],
  ['2027-01-02T22:00Z', 'Peaks tomorrow night, with fewer tonight.'],
  ['2027-01-03T22:00Z', 'Peaks tonight.'],
  ['2027-01-04T22:00Z', 'A night past its peak, and fading.'],
])('the Quadrantids card at %s reads "%s"', (timeUtc, expected) => {
  expect(describeCard('shower', timeUtc).lines[0]).toBe(expected);
});

test('a shower at full Moon has a moonlight warning', () => {
  expect(describeCard('shower', '2027-12-14T20:00Z').warning).toMatch(/^Moonlight/);
});
