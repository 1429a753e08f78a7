import { SearchLunarEclipse } from 'astronomy-engine';

import { BODY_IDS, PLANET_IDS } from './bodies';
import { computeBodyPosition, computeBodyPositions } from './bodyPosition';
import positions from '../../tests/fixtures/positions.json';
import {
  computeErrorArcsec,
  toObserver,
  toReferenceName,
} from '../../tests/support/astronomyReference';
import { LONDON, SYDNEY } from '../../tests/support/observers';
import { runInTimeZone } from '../../tests/support/runInTimeZone';
import { toEnuDirection } from '../math/direction';
import { MINUTE_MS } from '../math/duration';
import { computeCrossProduct, computeLength, subtractVectors } from '../math/vector';

const LOS_ANGELES = { lat: 34.1, lon: -118.2, elevationM: 0 };
const TIME_MS = Date.parse('2027-01-07T22:00Z');

function listReferencePairs(bodyId) {
  const referenceName = toReferenceName(bodyId);
  return positions.cases.map((row) => ({
    actual: computeBodyPosition(bodyId, toObserver(row), Date.parse(row.timeUtc)),
    expected: row.bodies[referenceName],
  }));
}

function computeMaxErrorArcsec(bodyId) {
  const pairs = listReferencePairs(bodyId);
  return Math.max(...pairs.map(({ actual, expected }) => computeErrorArcsec(actual, expected)));
}

describe('computeBodyPosition', () => {
  test.each(['sun', ...PLANET_IDS])('%s is within 20″ of DE431 over 1900–2100', (bodyId) => {
    expect(computeMaxErrorArcsec(bodyId)).toBeLessThan(20);
  });

  test('moon is within 1′ of DE431 over 1900–2100', () => {
    expect(computeMaxErrorArcsec('moon')).toBeLessThan(60);
  });

  test.each(BODY_IDS)('the magnitude of %s is within 0.3 of the reference', (bodyId) => {
    const errors = listReferencePairs(bodyId)
      .filter(({ expected }) => expected.magnitude !== null)
      .map(({ actual, expected }) => Math.abs(actual.magnitude - expected.magnitude));
    expect(errors).not.toHaveLength(0);
    expect(Math.max(...errors)).toBeLessThan(0.3);
  });

  test('directionEnu is the unit vector of altitudeDeg and azimuthDeg', () => {
    const moon = computeBodyPosition('moon', LONDON, TIME_MS);
    expect(computeLength(subtractVectors(moon.directionEnu, toEnuDirection(moon)))).toBeLessThan(
      1e-12
    );
  });

  // Parallax lowers the Moon by about 1°, which puts it below Venus.
  test.each([
    ['moon', 11.69],
    ['venus', 12.42],
  ])('%s is at altitude %d° from 50° N, 10° E at 2026-06-17T20:30Z', (bodyId, expectedDeg) => {
    const observer = { lat: 50, lon: 10, elevationM: 0 };
    const { altitudeDeg } = computeBodyPosition(bodyId, observer, Date.parse('2026-06-17T20:30Z'));
    expect(altitudeDeg).toBeCloseTo(expectedDeg, 2);
  });

  test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'with TZ=%s, Jupiter is at altitude 21.7°, azimuth 85.9° from Los Angeles at 2023-08-19T08:00Z',
    (timeZone) => {
      const jupiter = runInTimeZone(timeZone, {
        modulePath: require.resolve('./bodyPosition'),
        functionName: 'computeBodyPosition',
        args: ['jupiter', LOS_ANGELES, Date.parse('2023-08-19T08:00Z')],
      });
      expect(Math.abs(jupiter.altitudeDeg - 21.7)).toBeLessThan(0.1);
      expect(Math.abs(jupiter.azimuthDeg - 85.9)).toBeLessThan(0.1);
    }
  );

  test('the Sun has an angular radius of 16′16″ near perihelion', () => {
    const sun = computeBodyPosition('sun', LONDON, TIME_MS);
    expect(sun.angularRadiusDeg * 3600).toBeCloseTo(16 * 60 + 16, 0);
  });

  describe('the Moon from Sydney at 2024-09-23T20:00Z', () => {
    const [sun, moon] = computeBodyPositions(SYDNEY, Date.parse('2024-09-23T20:00Z'));

    test('is at altitude 25.3°, azimuth 344.0°', () => {
      expect(moon.altitudeDeg).toBeCloseTo(25.3, 1);
      expect(moon.azimuthDeg).toBeCloseTo(344, 1);
    });

    test('is 60% illuminated', () => {
      expect(Math.abs(moon.illuminatedFraction - 0.6)).toBeLessThan(0.01);
    });

    test('is illuminated from the right', () => {
      // In ENU, a negative `z` means that `sun` is clockwise from `moon`: to its right.
      expect(computeCrossProduct(moon.directionEnu, sun.directionEnu).z).toBeLessThan(0);
    });
  });
});

describe("the Moon's eclipse field on 2028-07-06", () => {
  const reference = SearchLunarEclipse(new Date('2028-07-01'));
  const computeEclipse = (minutesAfterPeak) =>
    computeBodyPosition(
      'moon',
      LONDON,
      reference.peak.date.getTime() + minutesAfterPeak * MINUTE_MS
    ).eclipse;

  test("has Astronomy Engine's obscuration at the peak, within 0.02", () => {
    expect(Math.abs(computeEclipse(0).obscuration - reference.obscuration)).toBeLessThan(0.02);
  });

  test("has the type 'partial' 2 min before the last umbral contact", () => {
    expect(computeEclipse(reference.sd_partial - 2).type).toBe('partial');
  });

  test('is null 2 min after the last umbral contact', () => {
    expect(computeEclipse(reference.sd_partial + 2)).toBeNull();
  });
});

test('the totally eclipsed Moon at 2028-12-31T16:52Z is fainter than magnitude −5', () => {
  const moon = computeBodyPosition('moon', LONDON, Date.parse('2028-12-31T16:52Z'));
  expect(moon.magnitude).toBeGreaterThan(-5);
});

describe('computeBodyPositions', () => {
  test('equals computeBodyPosition for each of BODY_IDS', () => {
    const expected = BODY_IDS.map((bodyId) => computeBodyPosition(bodyId, LONDON, TIME_MS));
    expect(computeBodyPositions(LONDON, TIME_MS)).toEqual(expected);
  });
});
