import { selectSuccessHint } from './successHint';
import { createSkyPoint } from '../../tests/support/guidanceRun';

const NIGHT_DEG = -30;
const DAY_DEG = 20;

const MOON = { id: 'moon', kind: 'moon', magnitude: -11, illuminatedFraction: 0.8 };
const JUPITER = { id: 'jupiter', kind: 'planet', magnitude: -2.3 };
const SATURN = { id: 'saturn', kind: 'planet', magnitude: 0.8 };
const STATION = { id: 'station', kind: 'satellite', magnitude: -3, isSunlit: true };
const ANDROMEDA = { id: 'm31', kind: 'deepsky', deepSkyType: 'galaxy', magnitude: 3.4 };
const PLEIADES = { id: 'm45', kind: 'deepsky', deepSkyType: 'openCluster', magnitude: 1.2 };

/** Splits flat test data into `{ skyObject, position }`, high in the south by default. */
function createCandidate({ id, kind, viewClass = 'eye', deepSkyType, ...position }) {
  return {
    skyObject: { id, kind, viewClass, deepSkyType },
    position: createSkyPoint({ azimuthDeg: 180, altitudeDeg: 40, ...position }),
  };
}

function selectHint(target, sunAltitudeDeg, neighbors = []) {
  return selectSuccessHint({
    ...createCandidate(target),
    sunPosition: createSkyPoint({ azimuthDeg: 270, altitudeDeg: sunAltitudeDeg }),
    neighbors: neighbors.map(createCandidate),
  });
}

test.each([
  ['brightest', 'Jupiter at night', JUPITER, NIGHT_DEG],
  ['brightest', 'Jupiter in twilight', JUPITER, -4],
  ['twilight', 'Saturn in twilight', SATURN, -4],
  ['twilight', 'a galaxy in nautical twilight', ANDROMEDA, -11],
  ['daylight', 'Jupiter by day', JUPITER, DAY_DEG],
  ['lowOnHorizon', 'a rising planet', { ...JUPITER, altitudeDeg: 2 }, NIGHT_DEG],
  ['faintPoint', 'a fourth-magnitude star', { kind: 'star', magnitude: 4 }, NIGHT_DEG],
  ['needsBinoculars', 'a sixth-magnitude star', { kind: 'star', magnitude: 5.8 }, NIGHT_DEG],
  ['needsBinoculars', 'a binocular object', { ...ANDROMEDA, viewClass: 'binoculars' }, NIGHT_DEG],
  ['needsTelescope', 'a telescope object', { ...ANDROMEDA, viewClass: 'telescope' }, NIGHT_DEG],
  ['daylight', 'a telescope object by day', { ...ANDROMEDA, viewClass: 'telescope' }, DAY_DEG],
  [
    'twilight',
    'a binocular object just before sunrise',
    { ...ANDROMEDA, viewClass: 'binoculars' },
    -1,
  ],
  ['faintPatch', 'a naked-eye galaxy', ANDROMEDA, NIGHT_DEG],
  ['starCluster', 'a bright open cluster', PLEIADES, NIGHT_DEG],
  ['faintPatch', 'a faint open cluster', { ...PLEIADES, magnitude: 4.6 }, NIGHT_DEG],
  ['darkPatch', 'a dark nebula', { kind: 'deepsky', deepSkyType: 'darkNebula' }, NIGHT_DEG],
  ['moon', 'a gibbous Moon', MOON, NIGHT_DEG],
  ['moonByDay', 'the Moon by day', MOON, DAY_DEG],
  ['moonCrescent', 'a crescent Moon', { ...MOON, illuminatedFraction: 0.15 }, -8],
  ['moonNew', 'a new Moon', { ...MOON, illuminatedFraction: 0.005 }, -2],
  ['movingLight', 'the sunlit station', STATION, -12],
  ['inShadow', 'the eclipsed station', { ...STATION, isSunlit: false, magnitude: null }, NIGHT_DEG],
  ['daylight', 'the station by day', STATION, DAY_DEG],
  ['probe', 'a Voyager', { kind: 'probe', viewClass: null }, DAY_DEG],
  ['galacticCenter', 'the Galactic Centre', { kind: 'marker', viewClass: null }, NIGHT_DEG],
])('selects %s for %s', (key, _, target, sunAltitudeDeg) => {
  expect(selectHint(target, sunAltitudeDeg)).toEqual({ key });
});

test.each([
  ['moonlight', 'a galaxy under a gibbous Moon', ANDROMEDA, MOON],
  ['faintPatch', 'a galaxy under a crescent', ANDROMEDA, { ...MOON, illuminatedFraction: 0.2 }],
  ['faintPatch', 'a galaxy after moonset', ANDROMEDA, { ...MOON, altitudeDeg: -10 }],
  ['starCluster', 'the Pleiades under a gibbous Moon', PLEIADES, MOON],
])('selects %s for %s', (key, _, target, moon) => {
  expect(selectHint(target, NIGHT_DEG, [{ ...moon, azimuthDeg: 90 }])).toEqual({ key });
});

test('does not advise binoculars under moonlight with the Sun less than 10° down', () => {
  const brightGalaxy = { ...ANDROMEDA, magnitude: 0.3 };
  expect(selectHint(brightGalaxy, -8, [{ ...MOON, azimuthDeg: 90 }])).toEqual({ key: 'twilight' });
});

test('locates the target from its brightest neighbor', () => {
  const neighbors = [
    { ...JUPITER, azimuthDeg: 175 },
    { ...MOON, altitudeDeg: 46 },
  ];
  expect(selectHint(SATURN, NIGHT_DEG, neighbors)).toEqual({
    key: 'nearBrighter',
    neighborId: 'moon',
    direction: 'down',
    separationDeg: expect.closeTo(6),
  });
});

test('does not rank two lights of nearly equal magnitude', () => {
  const spica = { id: 'spica', kind: 'star', magnitude: 1, azimuthDeg: 186 };
  expect(selectHint(SATURN, NIGHT_DEG, [spica])).toMatchObject({
    key: 'nearSimilar',
    direction: 'left',
  });
});

test.each([
  ['fainter', { id: 'regulus', kind: 'star', magnitude: 1.4, altitudeDeg: 10 }],
  ['distant', { ...JUPITER, altitudeDeg: 30 }],
  ['below the horizon', { ...JUPITER, altitudeDeg: -2 }],
  ['the target itself', { ...SATURN, altitudeDeg: 8 }],
])('ignores a neighbor that is %s', (_, neighbor) => {
  expect(selectHint({ ...SATURN, altitudeDeg: 8 }, NIGHT_DEG, [neighbor])).toEqual({
    key: 'brightest',
  });
});
