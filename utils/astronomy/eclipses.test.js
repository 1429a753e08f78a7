import { computeBodyPosition } from './bodyPosition';
import { findNextLunarEclipse, findNextSolarEclipse } from './eclipses';
import { isAboveHorizon } from './horizon';
import reference from '../../tests/fixtures/eclipses.json';
import { computeErrorSeconds, toObserver } from '../../tests/support/astronomyReference';
import { LONDON } from '../../tests/support/observers';

const SINGAPORE = { lat: 1.3, lon: 103.8, elevationM: 0 };
const CAPE_TOWN = { lat: -33.9, lon: 18.4, elevationM: 0 };

const PEAK_TOLERANCE_SECONDS = 120;
const CONTACT_TOLERANCE_SECONDS = 300;
const OBSCURATION_TOLERANCE = 0.02;

function findPeakDate(findNextEclipse, observer, timeUtc) {
  const { peakTimeMs } = findNextEclipse(observer, Date.parse(timeUtc));
  return new Date(peakTimeMs).toISOString().slice(0, 10);
}

describe.each([
  { findNextEclipse: findNextLunarEclipse, referenceKey: 'nextLunar', bodyId: 'moon' },
  { findNextEclipse: findNextSolarEclipse, referenceKey: 'nextSolar', bodyId: 'sun' },
])('the next eclipse of the $bodyId', ({ findNextEclipse, referenceKey, bodyId }) => {
  describe.each(reference.cases)('at $site after $timeUtc', (row) => {
    const expected = row[referenceKey];
    const actual = findNextEclipse(toObserver(row), Date.parse(row.timeUtc));

    test(`has the type '${expected.type}'`, () => {
      expect(actual.type).toBe(expected.type);
    });

    test.each([
      ['startTimeMs', CONTACT_TOLERANCE_SECONDS, expected.startUtc],
      ['peakTimeMs', PEAK_TOLERANCE_SECONDS, expected.peakUtc],
      ['endTimeMs', CONTACT_TOLERANCE_SECONDS, expected.endUtc],
    ])('%s is within %d s of %s', (key, toleranceSeconds, expectedUtc) => {
      expect(computeErrorSeconds(actual[key], expectedUtc)).toBeLessThan(toleranceSeconds);
    });

    test(`obscuration is within ${OBSCURATION_TOLERANCE} of ${expected.obscuration}`, () => {
      expect(Math.abs(actual.obscuration - expected.obscuration)).toBeLessThan(
        OBSCURATION_TOLERANCE
      );
    });
  });

  test('is above the horizon at visiblePeakTimeMs', () => {
    const failedRows = reference.cases.filter((row) => {
      const { visiblePeakTimeMs } = findNextEclipse(toObserver(row), Date.parse(row.timeUtc));
      return !isAboveHorizon(computeBodyPosition(bodyId, toObserver(row), visiblePeakTimeMs));
    });
    expect(failedRows).toEqual([]);
  });

  test('is null after the last eclipse of 2100', () => {
    expect(findNextEclipse(LONDON, Date.parse('2100-12-31T00:00Z'))).toBeNull();
  });
});

describe('findNextSolarEclipse', () => {
  test('skips 2027-02-06 in London, which is in daylight but outside the penumbra', () => {
    expect(findPeakDate(findNextSolarEclipse, LONDON, '2027-01-07T00:00Z')).toBe('2027-08-02');
  });

  test('returns the eclipse of 2030-06-01 at 06:20Z, before its last contact in London', () => {
    expect(findPeakDate(findNextSolarEclipse, LONDON, '2030-06-01T06:20Z')).toBe('2030-06-01');
  });

  test('skips the eclipse of 2030-06-01 at 06:24Z, after its last contact in London', () => {
    expect(findPeakDate(findNextSolarEclipse, LONDON, '2030-06-01T06:24Z')).not.toBe('2030-06-01');
  });

  test('returns the eclipse of 2027-08-02 at 11:14Z, before sunset in Singapore', () => {
    expect(findPeakDate(findNextSolarEclipse, SINGAPORE, '2027-08-02T11:14Z')).toBe('2027-08-02');
  });

  test('skips the eclipse of 2027-08-02 at 11:18Z, after sunset in Singapore', () => {
    expect(findPeakDate(findNextSolarEclipse, SINGAPORE, '2027-08-02T11:18Z')).not.toBe(
      '2027-08-02'
    );
  });

  describe.each(reference.cases.filter((row) => row.nextSolar.visiblePeakUtc))(
    'with the peak below the horizon at $site after $timeUtc',
    (row) => {
      const { horizonEvent, visiblePeakUtc, visibleObscuration } = row.nextSolar;
      const actual = findNextSolarEclipse(toObserver(row), Date.parse(row.timeUtc));

      test(`visiblePeakTimeMs is the time of ${horizonEvent}`, () => {
        expect(computeErrorSeconds(actual.visiblePeakTimeMs, visiblePeakUtc)).toBeLessThan(
          PEAK_TOLERANCE_SECONDS
        );
      });

      test(`visibleObscuration is the obscuration at ${horizonEvent}`, () => {
        expect(Math.abs(actual.visibleObscuration - visibleObscuration)).toBeLessThan(
          OBSCURATION_TOLERANCE
        );
      });

      test(`the visible interval is bounded by ${horizonEvent}`, () => {
        const boundTimeMs =
          horizonEvent === 'sunrise' ? actual.visibleStartTimeMs : actual.visibleEndTimeMs;
        expect(computeErrorSeconds(boundTimeMs, visiblePeakUtc)).toBeLessThan(
          PEAK_TOLERANCE_SECONDS
        );
      });
    }
  );
});

describe('findNextLunarEclipse', () => {
  test('returns the eclipse of 2029-12-20 at 01:39Z, before its last contact', () => {
    expect(findPeakDate(findNextLunarEclipse, LONDON, '2029-12-21T01:39Z')).toBe('2029-12-20');
  });

  test('skips the eclipse of 2029-12-20 at 01:43Z, after its last contact', () => {
    expect(findPeakDate(findNextLunarEclipse, LONDON, '2029-12-21T01:43Z')).not.toBe('2029-12-20');
  });

  test('visibleType is partial when the Moon rises after totality', () => {
    const eclipse = findNextLunarEclipse(CAPE_TOWN, Date.parse('2032-04-25T00:00Z'));
    expect(eclipse).toMatchObject({ type: 'total', visibleType: 'partial' });
  });
});
