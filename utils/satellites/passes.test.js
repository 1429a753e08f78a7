import * as fc from 'fast-check';
import { ecfToLookAngles, eciToEcf, gstime, propagate, twoline2satrec } from 'satellite.js';

import { findNextVisiblePass, findVisiblePasses } from './passes';
import { computeSatellitePosition } from './satellitePositions';
import reference from '../../tests/fixtures/satellite-passes.json';
import { computeErrorSeconds, toObserver } from '../../tests/support/astronomyReference';
import {
  CANNED_ORBITAL_ELEMENTS,
  DECAYING_ELEMENT,
  ISS_ELEMENT,
} from '../../tests/support/cannedOrbitalElements';
import { LUXOR } from '../../tests/support/observers';
import { computeBodyPosition } from '../astronomy/bodyPosition';
import { toDegrees, toRadians } from '../math/angle';
import { DAY_MS, MINUTE_MS } from '../math/duration';

const WINDOW_START_MS = Date.parse(reference.windowStartUtc);
const WINDOW_END_MS = Date.parse(reference.windowEndUtc);
const MCMURDO = { lat: -77.8, lon: 166.7, elevationM: 0 };

function isWithinPass(timeMs, { startUtc, endUtc }) {
  return timeMs >= Date.parse(startUtc) && timeMs <= Date.parse(endUtc);
}

function isSatelliteVisible(orbitalElement, observer, timeMs) {
  const position = computeSatellitePosition(orbitalElement, observer, timeMs);
  if (!position?.isSunlit || position.altitudeDeg < 10) return false;
  return computeBodyPosition('sun', observer, timeMs).altitudeDeg < -6;
}

/** Returns the direction of the ISS from Luxor, by the coordinate transforms of satellite.js. */
function computeReferenceAngles(timeMs) {
  const date = new Date(timeMs);
  const { position } = propagate(twoline2satrec(ISS_ELEMENT.line1, ISS_ELEMENT.line2), date);
  const site = { latitude: toRadians(LUXOR.lat), longitude: toRadians(LUXOR.lon), height: 0 };
  const { elevation, azimuth } = ecfToLookAngles(site, eciToEcf(position, gstime(date)));
  return { altitudeDeg: toDegrees(elevation), azimuthDeg: toDegrees(azimuth) };
}

describe('findVisiblePasses', () => {
  test.each(reference.sites)('matches the reference passes at $site', (site) => {
    const sitePasses = reference.passes.filter((pass) => pass.site === site.site);
    const marginalPasses = sitePasses.filter((pass) => pass.isMarginal);
    const expectedPasses = sitePasses.filter((pass) => pass.visible && !pass.isMarginal);

    const passes = findVisiblePasses(
      ISS_ELEMENT,
      toObserver(site),
      WINDOW_START_MS,
      WINDOW_END_MS
    ).filter(({ peakTimeMs }) => !marginalPasses.some((pass) => isWithinPass(peakTimeMs, pass)));

    expect(passes).toHaveLength(expectedPasses.length);
    expectedPasses.forEach(({ visible }, index) => {
      expect(computeErrorSeconds(passes[index].startTimeMs, visible.startUtc)).toBeLessThan(30);
      expect(computeErrorSeconds(passes[index].endTimeMs, visible.endUtc)).toBeLessThan(30);
      expect(Math.abs(passes[index].peakAltitudeDeg - visible.maxAltitudeDeg)).toBeLessThan(1);
    });
  });

  const passesVisibleAtPeak = reference.passes.filter(
    (pass) => pass.visible && pass.isSunlitAtPeak && pass.isObserverDark && !pass.isMarginal
  );

  test.each(passesVisibleAtPeak)('matches the reference peak at $site, $peakUtc', (expected) => {
    const [pass] = findVisiblePasses(
      ISS_ELEMENT,
      toObserver(reference.sites.find(({ site }) => site === expected.site)),
      Date.parse(expected.startUtc),
      Date.parse(expected.endUtc)
    );
    expect(computeErrorSeconds(pass.peakTimeMs, expected.peakUtc)).toBeLessThan(5);
    expect(Math.abs(pass.peakAltitudeDeg - expected.peakAltitudeDeg)).toBeLessThan(0.1);
  });

  test('agrees with exhaustive sampling for any satellite and observer', () => {
    const elementArbitrary = fc.constantFrom(...CANNED_ORBITAL_ELEMENTS);
    const observerArbitrary = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
      elevationM: fc.integer({ min: 0, max: 5000 }),
    });
    const endTimeMs = WINDOW_START_MS + DAY_MS;
    fc.assert(
      fc.property(elementArbitrary, observerArbitrary, (element, observer) => {
        const passes = findVisiblePasses(element, observer, WINDOW_START_MS, endTimeMs);
        const mismatchTimesMs = [];
        for (let timeMs = WINDOW_START_MS; timeMs < endTimeMs; timeMs += MINUTE_MS) {
          const isInPass = passes.some(
            (pass) => timeMs >= pass.startTimeMs && timeMs <= pass.endTimeMs
          );
          if (isInPass !== isSatelliteVisible(element, observer, timeMs)) {
            mismatchTimesMs.push(timeMs);
          }
        }
        expect(mismatchTimesMs).toEqual([]);
      }),
      { numRuns: 40 }
    );
  });
});

describe('findNextVisiblePass', () => {
  const firstPass = findNextVisiblePass(ISS_ELEMENT, LUXOR, WINDOW_START_MS);

  test('the first pass over Luxor starts within 5 s of 2027-01-07T15:56:11Z', () => {
    expect(computeErrorSeconds(firstPass.startTimeMs, '2027-01-07T15:56:11Z')).toBeLessThan(5);
  });

  test('the pass starts at altitude 10°', () => {
    expect(computeReferenceAngles(firstPass.startTimeMs).altitudeDeg).toBeCloseTo(10, 0);
  });

  test('startAzimuthDeg is the azimuth at the reference start', () => {
    const expected = computeReferenceAngles(Date.parse('2027-01-07T15:56:11Z'));
    expect(firstPass.startAzimuthDeg).toBeCloseTo(expected.azimuthDeg, 0);
  });

  test('the pass ends at the azimuth of the reference end', () => {
    const expected = computeReferenceAngles(Date.parse('2027-01-07T16:00:41Z'));
    expect(computeReferenceAngles(firstPass.endTimeMs).azimuthDeg).toBeCloseTo(
      expected.azimuthDeg,
      0
    );
  });

  test('returns the same pass until it ends', () => {
    expect(findNextVisiblePass(ISS_ELEMENT, LUXOR, firstPass.endTimeMs - 1)).toEqual(firstPass);
  });

  test('returns the following pass once the first has ended', () => {
    const pass = findNextVisiblePass(ISS_ELEMENT, LUXOR, firstPass.endTimeMs);
    expect(computeErrorSeconds(pass.startTimeMs, '2027-01-07T17:33:02Z')).toBeLessThan(5);
  });

  test.each([
    ['at a latitude that the orbit does not reach', ISS_ELEMENT, MCMURDO, '2027-01-07'],
    ['more than 14 days after the epoch', ISS_ELEMENT, LUXOR, '2027-01-17'],
    ['more than 14 days before the epoch', ISS_ELEMENT, LUXOR, '1950-01-01'],
    ['after decay', DECAYING_ELEMENT, LUXOR, '2027-01-11'],
    ['for a malformed line2', { ...ISS_ELEMENT, line2: 'corrupt' }, LUXOR, '2027-01-07'],
  ])('returns null %s', (_description, element, observer, date) => {
    expect(findNextVisiblePass(element, observer, Date.parse(date))).toBeNull();
  });
});
