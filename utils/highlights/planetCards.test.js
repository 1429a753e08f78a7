import {
  Equator,
  Horizon,
  Illumination,
  Observer,
  SearchHourAngle,
  SearchRiseSet,
} from 'astronomy-engine';
import * as fc from 'fast-check';

import { findCards, SITES } from '../../tests/support/highlights';
import { HOUR_MS, MINUTE_MS } from '../math/duration';

const toReferenceObserver = ({ lat, lon }) => new Observer(lat, lon, 0);

function computeReferenceAltitudeDeg(bodyName, site, timeMs) {
  const observer = toReferenceObserver(site);
  const { ra, dec } = Equator(bodyName, new Date(timeMs), observer, true, true);
  return Horizon(new Date(timeMs), observer, ra, dec).altitude;
}

const findPlanetIds = (site, timeUtc) =>
  findCards('planet', site, timeUtc)
    .map(({ id }) => id)
    .sort();
const findPlanet = (planetId, site, timeUtc) =>
  findCards('planet', site, timeUtc).find(({ id }) => id === planetId);

/**
 * Returns the ids of the planets that, by Astronomy Engine, are brighter than magnitude 0 and above
 * 10° between `timeUtc` and sunrise, with the Sun below -4.5°.
 */
function listReferencePlanetIds(site, timeUtc) {
  const sunrise = SearchRiseSet('Sun', toReferenceObserver(site), 1, new Date(timeUtc), 1);
  const startTimeMs = Date.parse(timeUtc);
  const darkTimesMs = Array.from({ length: 288 }, (_, index) => startTimeMs + index * 5 * MINUTE_MS)
    .filter((timeMs) => !sunrise || timeMs < sunrise.date.getTime())
    .filter((timeMs) => computeReferenceAltitudeDeg('Sun', site, timeMs) < -4.5);
  return ['Jupiter', 'Mars', 'Mercury', 'Saturn', 'Venus']
    .filter((name) => Illumination(name, new Date(timeUtc)).mag < 0)
    .filter((name) =>
      darkTimesMs.some((timeMs) => computeReferenceAltitudeDeg(name, site, timeMs) > 10)
    )
    .map((name) => name.toLowerCase());
}

test.each([
  ['at noon', SITES.london, '2027-01-07T12:00Z'],
  ['at 02:00', SITES.london, '2027-01-08T02:00Z'],
  ['when daylight saving starts', SITES.london, '2027-03-28T00:30Z'],
  ['when daylight saving ends', SITES.london, '2027-10-31T00:30Z'],
  ['east of the date line', SITES.eastOfDateLine, '2027-01-08T09:00Z'],
  ['west of the date line', SITES.westOfDateLine, '2027-01-08T09:00Z'],
  ['in polar night', SITES.tromso, '2027-12-21T12:00Z'],
])('lists the same planets as Astronomy Engine %s', (_, site, timeUtc) => {
  const expectedIds = listReferencePlanetIds(site, timeUtc);
  expect(expectedIds).not.toEqual([]);
  expect(findPlanetIds(site, timeUtc)).toEqual(expectedIds);
});

test('a listed planet is above 10° with the Sun down at its start, best and end times', () => {
  const inputs = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
    hourCount: fc.integer({ min: 0, max: 200000 }),
  });
  fc.assert(
    fc.property(inputs, ({ lat, lon, hourCount }) => {
      const site = { lat, lon, elevationM: 0 };
      const timeMs = Date.UTC(2027, 0) + hourCount * HOUR_MS;
      for (const card of findCards('planet', site, new Date(timeMs).toISOString())) {
        for (const cardTimeMs of [card.startTimeMs, card.bestTimeMs, card.endTimeMs]) {
          expect(cardTimeMs).toBeGreaterThanOrEqual(timeMs);
          expect(
            computeReferenceAltitudeDeg(card.skyObject.name, site, cardTimeMs)
          ).toBeGreaterThan(9.98);
          expect(computeReferenceAltitudeDeg('Sun', site, cardTimeMs)).toBeLessThan(-0.8);
        }
      }
    })
  );
});

test('omits an evening planet after it has set', () => {
  // Venus is at greatest eastern elongation on 2028-03-22.
  expect(findPlanetIds(SITES.london, '2028-03-22T19:00Z')).toContain('venus');
  expect(findPlanetIds(SITES.london, '2028-03-23T02:00Z')).not.toContain('venus');
});

test('omits a planet that is above 10° only while fainter than the limiting magnitude', () => {
  const sunset = SearchRiseSet(
    'Sun',
    toReferenceObserver(SITES.london),
    -1,
    new Date('2027-01-26'),
    1
  ).date;
  expect(Illumination('Mercury', sunset).mag).toBeLessThan(0);
  expect(computeReferenceAltitudeDeg('Mercury', SITES.london, sunset.getTime())).toBeGreaterThan(
    10
  );
  expect(findPlanetIds(SITES.london, '2027-01-26T12:00Z')).not.toContain('mercury');
});

test('endTimeMs of Mars is limited by twilight, with the Sun below -4°', () => {
  const { endTimeMs } = findPlanet('mars', SITES.london, '2027-01-07T22:00Z');
  expect(computeReferenceAltitudeDeg('Mars', SITES.london, endTimeMs)).toBeGreaterThan(20);
  expect(computeReferenceAltitudeDeg('Sun', SITES.london, endTimeMs)).toBeLessThan(-4);
});

test('bestTimeMs is the transit when that is in darkness', () => {
  const timeUtc = '2027-01-07T22:00Z';
  const transit = SearchHourAngle(
    'Jupiter',
    toReferenceObserver(SITES.london),
    0,
    new Date(timeUtc)
  );
  const { bestTimeMs } = findPlanet('jupiter', SITES.london, timeUtc);
  expect(Math.abs(bestTimeMs - transit.time.date.getTime())).toBeLessThan(5 * MINUTE_MS);
});

test.each([
  [true, 'up at night', 'jupiter', '2027-01-07T22:00Z'],
  [true, 'up but below 10°', 'venus', '2027-01-08T05:00Z'],
  [false, 'below the horizon', 'venus', '2027-01-07T22:00Z'],
  [false, 'up in daylight', 'venus', '2027-01-07T10:00Z'],
])('isLive is %s for a planet that is %s', (expected, _, planetId, timeUtc) => {
  expect(findPlanet(planetId, SITES.london, timeUtc).isLive).toBe(expected);
});
