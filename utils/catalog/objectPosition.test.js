import {
  computeObjectPosition,
  computeProbeCoordinates,
  findObjectRiseSet,
} from './objectPosition';
import { getSkyObject, STATION_ID } from './skyObjects';
import positions from '../../tests/fixtures/positions.json';
import { computeErrorArcsec, toObserver } from '../../tests/support/astronomyReference';
import { ISS_ELEMENT } from '../../tests/support/cannedOrbitalElements';
import { LONDON, SYDNEY } from '../../tests/support/observers';
import { toEquatorialDirection } from '../math/direction';
import { MINUTE_MS } from '../math/duration';
import { computeSeparationDeg } from '../math/vector';
import { createSatellites } from '../satellites/satellites';

const NOW_MS = Date.parse('2027-01-07T22:00Z');

const UNKNOWN_POSITION_CASES = [
  ['voyager-1', '2011-12-01'],
  ['voyager-2', '2042-02-01'],
  [STATION_ID, '2027-01-07'],
];

describe('computeObjectPosition', () => {
  test.each(Object.keys(positions.stars))(
    'is within 0.15° of the reference for %s over 1900–2100',
    (referenceId) => {
      const star = getSkyObject(referenceId.replace('HIP', 'hip-'));
      const errorsArcsec = positions.cases.map((row) => {
        const position = computeObjectPosition(star, toObserver(row), Date.parse(row.timeUtc));
        return computeErrorArcsec(position, row.bodies[referenceId]);
      });
      expect(Math.max(...errorsArcsec)).toBeLessThan(0.15 * 3600);
    }
  );

  test('returns the catalogue magnitude 1.2 for M45', () => {
    expect(computeObjectPosition(getSkyObject('m45'), LONDON, NOW_MS).magnitude).toBe(1.2);
  });

  test('includes illuminatedFraction for the Moon', () => {
    const timeMs = Date.parse('2024-09-23T20:00Z');
    expect(computeObjectPosition(getSkyObject('moon'), SYDNEY, timeMs)).toMatchObject({
      altitudeDeg: expect.closeTo(25.3, 1),
      illuminatedFraction: expect.closeTo(0.6, 1),
      magnitude: expect.any(Number),
      isUp: true,
    });
  });

  test('includes the satellite fields for the station', () => {
    const [station] = createSatellites([ISS_ELEMENT]);
    const timeMs = Date.parse('2027-01-07T00:48:25Z');
    expect(computeObjectPosition(station, LONDON, timeMs)).toMatchObject({
      altitudeDeg: expect.closeTo(38.456, 1),
      directionRateEnuPerS: expect.any(Object),
      isSunlit: false,
      isUp: true,
    });
  });

  test.each(UNKNOWN_POSITION_CASES)('returns null for %s on %s', (id, date) => {
    expect(computeObjectPosition(getSkyObject(id), LONDON, Date.parse(date))).toBeNull();
  });
});

describe('computeProbeCoordinates', () => {
  test.each([
    ['voyager-1', { raDeg: 258.619, decDeg: 12.235 }],
    ['voyager-2', { raDeg: 302.527, decDeg: -59.783 }],
  ])('is within 0.5° of JPL Horizons for %s', (id, expected) => {
    const coordinates = computeProbeCoordinates(getSkyObject(id), Date.parse('2026-09-16T00:00Z'));
    const errorDeg = computeSeparationDeg(
      toEquatorialDirection(coordinates),
      toEquatorialDirection(expected)
    );
    expect(errorDeg).toBeLessThan(0.5);
  });

  test('adds each rate multiplied by the elapsed years', () => {
    expect(computeProbeCoordinates(getSkyObject('voyager-2'), Date.parse('2037-01-01'))).toEqual({
      raDeg: expect.closeTo(303.202 + 2.128),
      decDeg: expect.closeTo(-59.628 - 1.839),
    });
  });
});

describe('findObjectRiseSet', () => {
  test.each(['moon', 'venus', 'hip-32349', 'm42', 'voyager-1', 'galactic-center'])(
    'returns the times at which isUp of %s changes',
    (id) => {
      const skyObject = getSkyObject(id);
      const { riseTimeMs, settingTimeMs } = findObjectRiseSet(skyObject, LONDON, NOW_MS);
      const timesMs = [
        riseTimeMs - MINUTE_MS,
        riseTimeMs,
        settingTimeMs - MINUTE_MS,
        settingTimeMs,
      ];
      const states = timesMs.map((timeMs) => computeObjectPosition(skyObject, LONDON, timeMs).isUp);
      expect(states).toEqual([false, true, true, false]);
    }
  );

  test.each(UNKNOWN_POSITION_CASES)('returns no times for %s on %s', (id, date) => {
    expect(findObjectRiseSet(getSkyObject(id), LONDON, Date.parse(date))).toEqual({
      riseTimeMs: null,
      settingTimeMs: null,
    });
  });
});
