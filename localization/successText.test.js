import { DefineStar, Equator, Horizon, Illumination, Observer } from 'astronomy-engine';
import { assert, constantFrom, integer, pre, property, record } from 'fast-check';

import { success } from './en/success';
import { i18n } from './i18n';
import { formatFact, formatSuccessLine } from './successText';
import { LONDON } from '../tests/support/observers';
import { createAngleArbitrary } from '../tests/support/skyArbitraries';
import { FIGURES } from '../utils/catalog/constellations';
import { computeSunPosition } from '../utils/catalog/objectPosition';
import {
  DEEP_SKY_OBJECTS,
  getSkyObject,
  INVISIBLE_OBJECTS,
  MOON_AND_PLANETS,
  STATION_ID,
} from '../utils/catalog/skyObjects';
import { listNamedStars } from '../utils/catalog/starCatalog';
import { selectObjectFact } from '../utils/guidance/objectFact';
import { computeSuccessLine } from '../utils/guidance/successLine';

const { t } = i18n;

const EVENING = { observer: LONDON, realTimeMs: Date.parse('2027-01-07T22:00Z') };
const POINT_TARGETS = [...MOON_AND_PLANETS, ...DEEP_SKY_OBJECTS, ...listNamedStars()];
const ALL_TARGETS = [...POINT_TARGETS, ...FIGURES, ...INVISIBLE_OBJECTS, getSkyObject(STATION_ID)];

function computeLine(skyObject, conditions = EVENING) {
  return computeSuccessLine({ skyObject, chosenTimeMs: null, ...conditions });
}

function formatLine(skyObject, isPointingAtTarget) {
  return formatSuccessLine(t, computeLine(skyObject), { isPointingAtTarget });
}

describe('formatSuccessLine in London at 2027-01-07T22:00Z', () => {
  test.each([
    ['jupiter', 'The brightest light near where you’re pointing.'],
    ['m31', 'A faint patch a fist’s width to the right of Mirach. It needs a dark sky.'],
    ['constellation-ori', 'Trace it from Rigel, the bright star at its lower right.'],
    [STATION_ID, 'Its position is no longer known.'],
  ])('for %s is "%s"', (id, expectedText) => {
    expect(formatLine(getSkyObject(id), true)).toBe(expectedText);
  });

  test('gives Jupiter’s direction if isPointingAtTarget is false', () => {
    expect(formatLine(getSkyObject('jupiter'), false)).toBe(
      'The brightest light in that part of the sky, low in the east.'
    );
  });

  test('never mentions pointing if isPointingAtTarget is false', () => {
    const texts = ALL_TARGETS.map((skyObject) => formatLine(skyObject, false));
    expect(texts.filter((text) => text.includes('pointing'))).toEqual([]);
  });

  test('names only the time at a chosen time', () => {
    const chosenTimeMs = Date.parse('2027-01-08T02:00Z');
    const line = computeLine(getSkyObject('jupiter'), { ...EVENING, chosenTimeMs });
    const formatFullTime = (timeMs) => new Date(timeMs).toISOString();
    expect(
      formatSuccessLine(t, line, { isPointingAtTarget: true, chosenTimeMs, formatFullTime })
    ).toBe('This is where it is on 2027-01-08T02:00:00.000Z.');
  });
});

describe('formatFact at 2027-01-07T22:00Z', () => {
  const formatFactOf = (skyObject) => formatFact(t, computeLine(skyObject).fact);

  test.each([
    ['Moon', 'seconds', 499.005, 1],
    ['Jupiter', 'minutes', 499.005 / 60, 0],
    ['Neptune', 'hours', 499.005 / 3600, 1],
  ])(
    'gives the light time of %s in %s, as Astronomy Engine does',
    (name, unit, unitsPerAu, digitCount) => {
      const lightTime = Illumination(name, new Date(EVENING.realTimeMs)).geo_dist * unitsPerAu;
      expect(formatFactOf(getSkyObject(name.toLowerCase()))).toBe(
        `Its light left ${lightTime.toFixed(digitCount)} ${unit} ago.`
      );
    }
  );

  test.each([
    ['hip-91262', 'Its light left 25 years ago.'],
    ['hip-65477', 'It’s a star in Ursa Major.'],
    ['m13', 'It’s a globular cluster in Hercules.'],
    ['constellation-peg', 'Its brightest stars are Enif and Scheat.'],
    ['constellation-ori', 'Its brightest star is Rigel.'],
    ['asterism-summer-triangle', 'Its brightest star is Vega.'],
    ['voyager-1', 'Its signals take about 24 hours to reach Earth.'],
    [STATION_ID, 'It shines only by reflected sunlight.'],
  ])('for %s is "%s"', (id, expectedText) => {
    expect(formatFactOf(getSkyObject(id))).toBe(expectedText);
  });

  test('rounds a satellite’s range of 1,236 km to 1,250 km', () => {
    const fact = selectObjectFact({ kind: 'satellite' }, { isUp: true, rangeKm: 1236 });
    expect(formatFact(t, fact)).toBe('It’s about 1,250 km from you.');
  });

  test('is one complete sentence for every target', () => {
    const texts = ALL_TARGETS.map(formatFactOf);
    expect(texts.filter((text) => !/^[A-Z].*\S\.$/.test(text) || /NaN|[{:]/.test(text))).toEqual(
      []
    );
  });
});

describe('formatSuccessLine with a reference', () => {
  const RADIANS_PER_DEGREE = Math.PI / 180;

  /** Half of a 45° sector, plus 1° for the difference between the two ephemerides. */
  const MAX_BEARING_ERROR_DEG = 23.5;

  const SIDES_CLOCKWISE = [
    'above',
    'above and right of',
    'to the right of',
    'below and right of',
    'below',
    'below and left of',
    'to the left of',
    'above and left of',
  ];
  const FIGURE_PARTS_CLOCKWISE = [
    'top',
    'upper right',
    'right',
    'lower right',
    'bottom',
    'lower left',
    'left',
    'upper left',
  ];

  /** Three fingers are 5° and a fist is 10°. */
  const HAND_SPANS = [
    { words: 'just', angleDeg: 0, toleranceDeg: 1 },
    { words: 'a finger’s width', angleDeg: 5 / 3, toleranceDeg: 1 },
    { words: 'two fingers', angleDeg: 10 / 3, toleranceDeg: 1 },
    { words: 'three fingers', angleDeg: 5, toleranceDeg: 1 },
    { words: 'four fingers', angleDeg: 20 / 3, toleranceDeg: 1 },
    { words: 'a fist’s width', angleDeg: 10, toleranceDeg: 2.6 },
    { words: 'a fist and a half', angleDeg: 15, toleranceDeg: 2.6 },
    { words: 'two fists', angleDeg: 20, toleranceDeg: 2.6 },
  ];

  const CONDITIONS_ARBITRARY = record({
    observer: record({
      lat: createAngleArbitrary(-70, 70),
      lon: createAngleArbitrary(-180, 180),
      elevationM: constantFrom(0),
    }),
    realTimeMs: integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }),
  }).filter(({ observer, realTimeMs }) => !computeSunPosition(observer, realTimeMs).isUp);

  function computeHorizontalRad({ name, raDeg, decDeg }, { observer: { lat, lon }, realTimeMs }) {
    if (raDeg !== null) DefineStar('Star1', raDeg / 15, decDeg, 1000);
    const date = new Date(realTimeMs);
    const observer = new Observer(lat, lon, 0);
    const { ra, dec } = Equator(raDeg === null ? name : 'Star1', date, observer, true, true);
    const { altitude, azimuth } = Horizon(date, observer, ra, dec);
    return { altitude: altitude * RADIANS_PER_DEGREE, azimuth: azimuth * RADIANS_PER_DEGREE };
  }

  /** Returns `{ bearingDeg, separationDeg }` of two sky objects. Bearing 0° is up, 90° right. */
  function computeExpectedOffset(origin, destination, conditions) {
    const { sin, cos } = Math;
    const start = computeHorizontalRad(origin, conditions);
    const end = computeHorizontalRad(destination, conditions);
    const level = cos(end.altitude) * cos(end.azimuth - start.azimuth);
    const right = cos(end.altitude) * sin(end.azimuth - start.azimuth);
    const up = cos(start.altitude) * sin(end.altitude) - sin(start.altitude) * level;
    const forward = sin(start.altitude) * sin(end.altitude) + cos(start.altitude) * level;
    return {
      bearingDeg: Math.atan2(right, up) / RADIANS_PER_DEGREE,
      separationDeg: Math.atan2(Math.hypot(right, up), forward) / RADIANS_PER_DEGREE,
    };
  }

  function expectSector(sectorIndex, expectedBearingDeg) {
    expect(sectorIndex).not.toBe(-1);
    const errorDeg = ((45 * sectorIndex - expectedBearingDeg + 540) % 360) - 180;
    expect(Math.abs(errorDeg)).toBeLessThan(MAX_BEARING_ERROR_DEG);
  }

  /** Calls `checkLine` for random lines of `targets` that have a reference. */
  function assertForLines(targets, checkLine) {
    const lineProperty = property(
      constantFrom(...targets),
      CONDITIONS_ARBITRARY,
      (target, conditions) => {
        const line = computeLine(target, conditions);
        pre(Boolean(line.hint.reference));
        const text = formatSuccessLine(t, line, { isPointingAtTarget: true }).replace(
          'the Moon',
          'Moon'
        );
        checkLine({ text, target, reference: line.hint.reference.skyObject, conditions });
      }
    );
    assert(lineProperty, { numRuns: 100 });
  }

  test('the direction from the reference agrees with Astronomy Engine', () => {
    assertForLines(POINT_TARGETS, ({ text, target, reference, conditions }) => {
      pre(!text.includes(success.sides.unspecified));
      const sectorIndex = SIDES_CLOCKWISE.findIndex((side) =>
        text.includes(`${side} ${reference.name}`)
      );
      expectSector(sectorIndex, computeExpectedOffset(reference, target, conditions).bearingDeg);
    });
  });

  test('the distance from the reference agrees with Astronomy Engine', () => {
    assertForLines(POINT_TARGETS, ({ text, target, reference, conditions }) => {
      const { angleDeg, toleranceDeg } = HAND_SPANS.find(({ words }) =>
        text.includes(` ${words} `)
      );
      const { separationDeg } = computeExpectedOffset(reference, target, conditions);
      expect(Math.abs(separationDeg - angleDeg)).toBeLessThan(toleranceDeg);
    });
  });

  test('the reference is above the apparent horizon in Astronomy Engine', () => {
    assertForLines([...POINT_TARGETS, ...FIGURES], ({ reference, conditions }) => {
      const altitudeDeg = computeHorizontalRad(reference, conditions).altitude / RADIANS_PER_DEGREE;
      expect(altitudeDeg).toBeGreaterThan(-0.85);
    });
  });

  test('figurePart agrees with the position of the brightest star in Astronomy Engine', () => {
    assertForLines(FIGURES, ({ text, target, reference, conditions }) => {
      const match = /(?:at|on) its (.+)\.$/.exec(text);
      pre(match !== null);
      const { bearingDeg } = computeExpectedOffset(target, reference, conditions);
      expectSector(FIGURE_PARTS_CLOCKWISE.indexOf(match[1]), bearingDeg);
    });
  });
});
