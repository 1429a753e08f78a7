import { Observer, SearchLocalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';

import { computeEclipseProgress } from './eclipseProgress';
import { LONDON, LUXOR } from '../../tests/support/observers';
import { findNextLunarEclipse, findNextSolarEclipse } from '../astronomy/eclipses';
import { MINUTE_MS, SECOND_MS } from '../math/duration';

describe('the total solar eclipse of 2027-08-02 in Luxor', () => {
  const reference = SearchLocalSolarEclipse(
    new Date('2027-08-01'),
    new Observer(LUXOR.lat, LUXOR.lon, 0)
  );
  const totalityStartMs = reference.total_begin.time.date.getTime();
  const totalityEndMs = reference.total_end.time.date.getTime();

  function computeProgressAt(timeMs) {
    return computeEclipseProgress(findNextSolarEclipse(LUXOR, timeMs), timeMs);
  }

  test('has no progress before first contact', () => {
    expect(computeProgressAt(Date.parse('2027-08-02T08:35Z'))).toBeNull();
  });

  test.each([
    ['partial', '77 min before totality', totalityStartMs - 77 * MINUTE_MS],
    ['partial', 'at the start of totality', totalityStartMs],
    ['total', '3 min into totality', totalityStartMs + 3 * MINUTE_MS],
    ['partial', '10 s before the end of totality', totalityEndMs - 10 * SECOND_MS],
  ])('is %s %s', (expectedType, _description, timeMs) => {
    expect(computeProgressAt(timeMs).type).toBe(expectedType);
  });

  test('reports the start of totality at most 90 s after the reference', () => {
    const { stageEndTimeMs } = computeProgressAt(Date.parse('2027-08-02T08:45Z'));
    expect(stageEndTimeMs).toBeGreaterThan(totalityStartMs);
    expect(stageEndTimeMs).toBeLessThan(totalityStartMs + 90 * SECOND_MS);
  });

  test('is partial 1 ms before visibleEndTimeMs', () => {
    const { visibleEndTimeMs } = findNextSolarEclipse(LUXOR, totalityEndMs);
    expect(computeProgressAt(visibleEndTimeMs - 1).type).toBe('partial');
  });
});

describe('the total lunar eclipse of 2029-12-20 in London', () => {
  const reference = SearchLunarEclipse(new Date('2029-12-19'));
  const peakTimeMs = reference.peak.date.getTime();

  function computeProgressAt(offsetMinutes) {
    const timeMs = peakTimeMs + offsetMinutes * MINUTE_MS;
    return computeEclipseProgress(findNextLunarEclipse(LONDON, timeMs), timeMs);
  }

  // The reference semi-durations are 27 min (total), 107 min (partial) and 179 min (penumbral).
  describe.each([
    [-150, 'penumbral', -reference.sd_total],
    [-60, 'partial', -reference.sd_total],
    [10, 'total', reference.sd_total],
    [60, 'partial', reference.sd_penum],
    [150, 'penumbral', reference.sd_penum],
  ])('%i min from the peak', (offsetMinutes, expectedType, expectedEndOffsetMinutes) => {
    test(`type is ${expectedType}`, () => {
      expect(computeProgressAt(offsetMinutes).type).toBe(expectedType);
    });

    test('stageEndTimeMs is within 2 min of the reference contact', () => {
      const { stageEndTimeMs } = computeProgressAt(offsetMinutes);
      const endOffsetMinutes = (stageEndTimeMs - peakTimeMs) / MINUTE_MS;
      expect(Math.abs(endOffsetMinutes - expectedEndOffsetMinutes)).toBeLessThan(2);
    });
  });
});
