import { describeHighlight, formatPreviewNotice } from './highlightText';
import { i18n } from './i18n';
import { findCards, SITES } from '../tests/support/highlights';

const formatTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 16);

function describeCard(kind, timeUtc, changes) {
  const card = { ...findCards(kind, SITES.london, timeUtc)[0], ...changes };
  const context = { timeMs: Date.parse(timeUtc), formatTime, formatFullTime: formatTime };
  return describeHighlight(i18n.t, card, context);
}

test.each([
  ['solarEclipse', 'partial', 0.004, 'The Moon just touches the edge of the Sun.'],
  ['solarEclipse', 'partial', 0.998, 'The Moon covers 99% of the Sun.'],
  ['solarEclipse', 'annular', 0.9, 'The Moon covers 90% of the Sun, leaving a ring.'],
  ['solarEclipse', 'total', 1, 'The Moon covers the whole Sun.'],
  ['lunarEclipse', 'penumbral', 0, 'Faint: the Moon dims only slightly, and you may not notice.'],
  ['lunarEclipse', 'partial', 0.001, 'Earth’s shadow just touches the edge of the Moon.'],
  ['lunarEclipse', 'partial', 0.024, '2% of the Moon is in Earth’s shadow.'],
  ['lunarEclipse', 'total', 1, 'The whole Moon is in Earth’s shadow.'],
])(
  'describes a %s that is %s with obscuration %d',
  (kind, visibleType, visibleObscuration, expected) => {
    const { lines } = describeCard(kind, '2027-01-07T22:00Z', { visibleType, visibleObscuration });
    expect(lines[1]).toBe(expected);
  }
);

test.each([
  ['in 2 days', 'solarEclipse', '2027-07-31T12:00Z'],
  ['tomorrow', 'solarEclipse', '2027-08-01T12:00Z'],
  ['today', 'solarEclipse', '2027-08-02T06:00Z'],
  ['now', 'solarEclipse', '2027-08-02T08:30Z'],
  ['tonight', 'lunarEclipse', '2028-01-11T20:00Z'],
])('the badge is "%s" for the %s at %s', (expected, kind, timeUtc) => {
  expect(describeCard(kind, timeUtc).badge).toBe(expected);
});

test('an eclipse that is deepest at sunset is on the horizon', () => {
  expect(describeCard('solarEclipse', '2028-01-20T12:00Z').lines[0]).toMatch(
    /on the horizon in the southwest/
  );
});

test('an eclipse past its peak states no coverage', () => {
  const { lines } = describeCard('lunarEclipse', '2029-12-21T01:00Z');
  expect(lines).toEqual([expect.stringMatching(/^Past its deepest, .* Over by 01:4\d\.$/)]);
});

test.each([
  ['2027-01-01T22:00Z', 'Peaks in 2 nights, with far fewer tonight.'],
  ['2027-01-02T22:00Z', 'Peaks tomorrow night, with fewer tonight.'],
  ['2027-01-03T22:00Z', 'Peaks tonight.'],
  ['2027-01-04T22:00Z', 'A night past its peak, and fading.'],
])('relates the night of %s to the Quadrantid peak', (timeUtc, expected) => {
  expect(describeCard('shower', timeUtc).lines[0]).toBe(expected);
});

test('warns of moonlight for a shower at full Moon', () => {
  expect(describeCard('shower', '2027-12-14T20:00Z').warning).toMatch(/^Moonlight/);
});

test('the preview of a pass says when the satellite layer is off', () => {
  const [card] = findCards('pass', SITES.luxor, '2027-01-07T10:00Z');
  expect(formatPreviewNotice(i18n.t, card, { showSatellites: false })).toMatch(
    /Turn on satellites/
  );
});
