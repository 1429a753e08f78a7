import reference from '../../tests/fixtures/eclipses.json';
import { computeErrorSeconds, toObserver } from '../../tests/support/astronomyReference';
import { findCards, SITES } from '../../tests/support/highlights';

const findEclipse = (kind, timeUtc) => findCards(kind, SITES.london, timeUtc)[0];

test.each([
  ['lunarEclipse', 'nextLunar'],
  ['solarEclipse', 'nextSolar'],
])('bestTimeMs of the %s is within the reference contacts in every case', (kind, referenceKey) => {
  const failedRows = reference.cases.filter((row) => {
    const [{ bestTimeMs }] = findCards(kind, toObserver(row), row.timeUtc);
    const { startUtc, endUtc } = row[referenceKey];
    return bestTimeMs < Date.parse(startUtc) || bestTimeMs > Date.parse(endUtc);
  });
  expect(failedRows).toEqual([]);
});

test.each([
  [207, 'across the start of daylight saving', '2027-01-07T22:00Z'],
  [1, 'at 23:59 local time', '2027-08-01T22:59Z'],
  [0, 'at 00:01 local time', '2027-08-01T23:01Z'],
  [88, 'across the end of daylight saving, to 2028-01-26', '2027-10-30T22:30Z'],
])('dayCount of the solar eclipse is %i %s', (expectedCount, _, timeUtc) => {
  expect(findEclipse('solarEclipse', timeUtc).dayCount).toBe(expectedCount);
});

test('a partial lunar eclipse whose umbral phase ends before moonrise is penumbral', () => {
  expect(findEclipse('lunarEclipse', '2028-07-01T00:00Z').peak.type).toBe('penumbral');
});

test.each([
  [false, 'lunarEclipse', 'before it, with the Moon up', '2027-02-20T20:00Z'],
  [true, 'lunarEclipse', 'in progress', '2027-02-20T23:00Z'],
  [false, 'solarEclipse', 'in progress', '2027-08-02T08:30Z'],
])('isLive is %s for a %s %s', (expected, kind, _, timeUtc) => {
  expect(findEclipse(kind, timeUtc).isLive).toBe(expected);
});

test('bestTimeMs is the current time after the peak', () => {
  const timeUtc = '2027-08-02T09:30Z';
  expect(findEclipse('solarEclipse', timeUtc).bestTimeMs).toBe(Date.parse(timeUtc));
});

const penumbralCases = reference.cases.filter(
  ({ nextLunar, nextUmbralLunar }) => nextLunar.type === 'penumbral' && !nextUmbralLunar.isMarginal
);

test.each(penumbralCases)(
  'nextUmbralEclipse matches the reference at $site after $timeUtc',
  (row) => {
    const [{ nextUmbralEclipse }] = findCards('lunarEclipse', toObserver(row), row.timeUtc);
    expect(
      computeErrorSeconds(nextUmbralEclipse.peakTimeMs, row.nextUmbralLunar.peakUtc)
    ).toBeLessThan(120);
  }
);
