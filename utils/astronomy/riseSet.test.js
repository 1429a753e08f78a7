import { assert, constantFrom, integer, property, record } from 'fast-check';

import { BODY_IDS } from './bodies';
import { computeBodyPosition } from './bodyPosition';
import { computeFixedPosition } from './fixedPosition';
import { isAboveHorizon } from './horizon';
import { findBodyRiseSet, findFixedRiseSet } from './riseSet';
import reference from '../../tests/fixtures/rise-set.json';
import {
  computeErrorSeconds,
  computeStarCoordinates,
  toObserver,
} from '../../tests/support/astronomyReference';
import { SECOND_MS } from '../math/duration';

const isStarRow = (row) => row.body.startsWith('HIP');

const OBSERVER_ARBITRARY = record({
  lat: integer({ min: -60, max: 60 }),
  lon: integer({ min: -180, max: 180 }),
  elevationM: integer({ min: 0, max: 4000 }),
});
const TIME_ARBITRARY = integer({ min: Date.UTC(1900, 0), max: Date.UTC(2101, 0) });

function expectReferenceTimes({ riseTimeMs, settingTimeMs }, row) {
  expect(computeErrorSeconds(riseTimeMs, row.nextRiseUtc)).toBeLessThan(row.toleranceSeconds);
  expect(computeErrorSeconds(settingTimeMs, row.nextSetUtc)).toBeLessThan(row.toleranceSeconds);
}

function expectRiseAt(riseTimeMs, computePosition) {
  expect(isAboveHorizon(computePosition(riseTimeMs - 3 * SECOND_MS))).toBe(false);
  expect(isAboveHorizon(computePosition(riseTimeMs))).toBe(true);
}

describe('findBodyRiseSet', () => {
  const rows = reference.cases.filter((row) => !isStarRow(row));

  test.each(rows)('matches the reference for $body at $site after $timeUtc', (row) => {
    const bodyId = row.body.toLowerCase();
    expectReferenceTimes(findBodyRiseSet(bodyId, toObserver(row), Date.parse(row.timeUtc)), row);
  });

  test('isAboveHorizon becomes true at riseTimeMs', () => {
    const bodyArbitrary = constantFrom(...BODY_IDS);
    assert(
      property(
        bodyArbitrary,
        OBSERVER_ARBITRARY,
        TIME_ARBITRARY,
        (bodyId, observer, startTimeMs) => {
          const { riseTimeMs } = findBodyRiseSet(bodyId, observer, startTimeMs);
          expectRiseAt(riseTimeMs, (timeMs) => computeBodyPosition(bodyId, observer, timeMs));
        }
      )
    );
  });

  test('the Sun is above the horizon at latitude 90° from 18 March to 25 September', () => {
    const observer = { lat: 90, lon: 0, elevationM: 0 };
    const { riseTimeMs, settingTimeMs } = findBodyRiseSet('sun', observer, Date.UTC(2027, 0));
    expect(new Date(riseTimeMs).toISOString()).toMatch(/^2027-03-18/);
    expect(new Date(settingTimeMs).toISOString()).toMatch(/^2027-09-25/);
  });
});

describe('findFixedRiseSet', () => {
  const rows = reference.cases.filter(isStarRow);

  test.each(rows)('matches the reference for $body at $site after $timeUtc', (row) => {
    const timeMs = Date.parse(row.timeUtc);
    const coordinates = computeStarCoordinates(row.body, timeMs);
    expectReferenceTimes(findFixedRiseSet(coordinates, toObserver(row), timeMs), row);
  });

  test('isAboveHorizon becomes true at riseTimeMs', () => {
    const sirius = { raDeg: 101.287, decDeg: -16.716 };
    assert(
      property(OBSERVER_ARBITRARY, TIME_ARBITRARY, (observer, startTimeMs) => {
        const { riseTimeMs } = findFixedRiseSet(sirius, observer, startTimeMs);
        expectRiseAt(riseTimeMs, (timeMs) => computeFixedPosition(sirius, observer, timeMs));
      })
    );
  });
});
