import { assert, integer, property } from 'fast-check';

import { STATION_ID } from './skyObjects';
import { buildTargetSections, computeListConditions } from './targetList';
import { ISS_ELEMENT } from '../../tests/support/cannedOrbitalElements';
import { LONDON, LUXOR, SYDNEY } from '../../tests/support/observers';
import { createAngleArbitrary } from '../../tests/support/skyArbitraries';
import { createSatellites } from '../satellites/satellites';

const LUXOR_WITH_STATION = { observer: LUXOR, satellites: createSatellites([ISS_ELEMENT]) };

/** The defaults are a moonless evening in London, without orbital data. */
function buildSections({
  observer = LONDON,
  timeUtc = '2027-01-07T22:00Z',
  realTimeUtc = timeUtc,
  satellites = [],
} = {}) {
  const timeMs = Date.parse(timeUtc);
  const realTimeMs = Date.parse(realTimeUtc);
  return buildTargetSections(computeListConditions({ observer, timeMs, realTimeMs, satellites }));
}

function getIds(rows) {
  return rows.map(({ skyObject }) => skyObject.id);
}

function assertForRandomSkies(checkSections) {
  const timeMsArbitrary = integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 0) });
  assert(
    property(createAngleArbitrary(-90, 90), timeMsArbitrary, (lat, timeMs) => {
      const timeUtc = new Date(timeMs).toISOString();
      checkSections(buildSections({ observer: { ...LONDON, lat }, timeUtc }));
    }),
    { numRuns: 50 }
  );
}

describe('the whole list', () => {
  const rows = Object.values(buildSections()).flat();

  test.each([
    [1, 'moon'],
    [7, 'planet'],
    [1, 'satellite'],
    [2, 'probe'],
    [1, 'marker'],
    [150, 'deepsky'],
  ])('has %i rows of kind %s', (expectedCount, kind) => {
    expect(rows.filter(({ skyObject }) => skyObject.kind === kind)).toHaveLength(expectedCount);
  });

  test('has no duplicate id for any observer or time', () => {
    assertForRandomSkies((sections) => {
      const ids = getIds(Object.values(sections).flat());
      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  test('has the Moon directly after the eight easy rows when it is below the horizon', () => {
    expect(rows[8]).toMatchObject({ skyObject: { id: 'moon' }, position: { isUp: false } });
  });

  test('has the station with a null position when there is no orbital data', () => {
    expect(rows.find(({ skyObject }) => skyObject.id === STATION_ID).position).toBeNull();
  });
});

describe('the easy section', () => {
  test('is planets, then figures, then stars on a January evening in London', () => {
    expect(buildSections().easy.map(({ skyObject }) => skyObject.name)).toEqual([
      'Jupiter',
      'Mars',
      'Saturn',
      'Orion',
      'Big Dipper',
      'Cassiopeia',
      'Sirius',
      'Capella',
    ]);
  });

  test('has at most eight rows for any observer or time', () => {
    assertForRandomSkies(({ easy }) => expect(easy.length).toBeLessThanOrEqual(8));
  });

  test('has no row below 5° for any observer or time', () => {
    assertForRandomSkies(({ easy }) =>
      expect(easy.filter(({ position }) => position.altitudeDeg < 5)).toEqual([])
    );
  });

  test('is empty on a morning with Venus up', () => {
    expect(buildSections({ timeUtc: '2027-01-07T09:00Z' }).easy).toEqual([]);
  });

  test('is only the first-quarter Moon on an afternoon', () => {
    expect(getIds(buildSections({ timeUtc: '2027-01-15T15:00Z' }).easy)).toEqual(['moon']);
  });

  test('has the Southern Cross on a June evening in Sydney', () => {
    const { easy } = buildSections({ observer: SYDNEY, timeUtc: '2027-06-15T11:00Z' });
    expect(getIds(easy)).toContain('asterism-southern-cross');
  });

  test('omits Orion while Saiph has not risen', () => {
    const { easy } = buildSections({ timeUtc: '2026-11-20T20:30Z' });
    expect(getIds(easy)).not.toContain('constellation-ori');
  });

  test('omits Sirius at a chosen time when its direction is within 30° of the real Sun', () => {
    const { easy } = buildSections({ realTimeUtc: '2027-01-07T11:00Z' });
    expect(getIds(easy)).not.toContain('hip-32349');
  });

  test('has the station during a visible pass', () => {
    const { easy } = buildSections({ ...LUXOR_WITH_STATION, timeUtc: '2027-01-07T15:58:52Z' });
    expect(getIds(easy)).toContain(STATION_ID);
  });

  test("omits the station in Earth's shadow", () => {
    const { easy } = buildSections({ ...LUXOR_WITH_STATION, timeUtc: '2027-01-07T17:35:31Z' });
    expect(getIds(easy)).not.toContain(STATION_ID);
  });
});

describe('the deep-sky section', () => {
  const { deepSky } = buildSections();
  const ids = getIds(deepSky);

  test('has every object that is up before any that is down', () => {
    const upFlags = deepSky.map(({ position }) => position.isUp);
    expect(upFlags.lastIndexOf(true)).toBe(upFlags.indexOf(false) - 1);
  });

  test('starts with the Hyades and the Pleiades on a January evening in London', () => {
    expect(ids.slice(0, 2)).toEqual(['c41', 'm45']);
  });

  test('has the Coma Star Cluster, below 10°, after the fainter Orion Nebula', () => {
    expect(ids.indexOf('mel111')).toBeGreaterThan(ids.indexOf('m42'));
  });
});
