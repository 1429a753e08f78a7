import { computeSatellitePosition, computeSatellitePositions } from './satellitePositions';
import { createSatellites, STATION_WITHOUT_DATA } from './satellites';
import reference from '../../tests/fixtures/satellite-passes.json';
import { computeErrorArcsec, toObserver } from '../../tests/support/astronomyReference';
import { DECAYING_ELEMENT, ISS_ELEMENT } from '../../tests/support/cannedOrbitalElements';
import { LUXOR } from '../../tests/support/observers';
import { DAY_MS } from '../math/duration';
import { computeLength, subtractVectors } from '../math/vector';

const SUNLIT_PEAK_MS = Date.parse('2027-01-07T15:58:52Z');
const SHADOWED_PEAK_MS = Date.parse('2027-01-07T17:35:31Z');
const BELOW_HORIZON_MS = Date.parse('2027-01-07T16:04:30Z');

describe('computeSatellitePosition', () => {
  const validityEndMs = Date.parse(reference.tle.epochUtc) + 14 * DAY_MS;
  const validPositions = reference.positions.filter(
    (row) => Date.parse(row.timeUtc) < validityEndMs
  );

  test.each(validPositions)('matches the reference at $site, $timeUtc', (expected) => {
    const position = computeSatellitePosition(
      ISS_ELEMENT,
      toObserver(expected),
      Date.parse(expected.timeUtc)
    );
    expect(computeErrorArcsec(position, expected)).toBeLessThan(0.1 * 3600);
    expect(Math.abs(position.rangeKm - expected.rangeKm)).toBeLessThan(1);
    expect(position.isSunlit).toBe(expected.isSunlit);
  });

  test('directionRateEnuPerS equals the central difference of directionEnu', () => {
    const [before, current, after] = [-500, 0, 500].map((offsetMs) =>
      computeSatellitePosition(ISS_ELEMENT, LUXOR, SUNLIT_PEAK_MS + offsetMs)
    );
    const expectedRate = subtractVectors(after.directionEnu, before.directionEnu);
    expect(computeLength(subtractVectors(current.directionRateEnuPerS, expectedRate))).toBeLessThan(
      1e-6
    );
  });

  test.each([-1, 1])('returns null beyond %d × 14 days from the epoch', (sign) => {
    const limitMs = Date.parse(ISS_ELEMENT.epoch) + sign * 14 * DAY_MS;
    expect(computeSatellitePosition(ISS_ELEMENT, LUXOR, limitMs)).not.toBeNull();
    expect(computeSatellitePosition(ISS_ELEMENT, LUXOR, limitMs + sign)).toBeNull();
  });

  test('returns null after decay', () => {
    expect(computeSatellitePosition(DECAYING_ELEMENT, LUXOR, Date.parse('2027-01-11'))).toBeNull();
  });
});

describe('computeSatellitePositions', () => {
  const companionElement = { ...ISS_ELEMENT, noradId: 1, name: 'COMPANION', group: 'visual' };
  const satellites = createSatellites([ISS_ELEMENT, companionElement]);

  test('returns sunlit satellites above the horizon', () => {
    expect(computeSatellitePositions(satellites, LUXOR, SUNLIT_PEAK_MS)).toMatchObject([
      { id: 'satellite-25544', isStation: true, isSunlit: true, magnitude: expect.any(Number) },
      { id: 'satellite-1', name: 'COMPANION', isStation: false, isSunlit: true, magnitude: null },
    ]);
  });

  test("returns only stations from Earth's shadow", () => {
    expect(computeSatellitePositions(satellites, LUXOR, SHADOWED_PEAK_MS)).toMatchObject([
      { id: 'satellite-25544', isSunlit: false, magnitude: null },
    ]);
  });

  test('omits satellites below the horizon', () => {
    expect(computeSatellitePositions(satellites, LUXOR, BELOW_HORIZON_MS)).toEqual([]);
  });

  test('skips a decayed, malformed or null element set', () => {
    const invalidSatellites = createSatellites([
      { ...DECAYING_ELEMENT, group: 'visual' },
      { ...companionElement, noradId: 2, line1: 'corrupt', line2: '' },
    ]);
    const allSatellites = [STATION_WITHOUT_DATA, ...invalidSatellites, ...satellites];
    const positions = computeSatellitePositions(allSatellites, LUXOR, SUNLIT_PEAK_MS);
    expect(positions.map(({ id }) => id)).toEqual(['satellite-25544', 'satellite-1']);
  });
});
