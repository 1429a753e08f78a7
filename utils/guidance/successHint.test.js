import { selectSuccessHint } from './successHint';
import { toEnuDirection } from '../math/direction';

const NIGHT_SUN_DEG = -30;
const DAY_SUN_DEG = 20;

const MOON = { id: 'moon', kind: 'moon', magnitude: -11, illuminatedFraction: 0.8 };
const JUPITER = { id: 'jupiter', kind: 'planet', magnitude: -2.3 };
const SATURN = { id: 'saturn', kind: 'planet', magnitude: 0.8 };
const STATION = { id: 'station', kind: 'satellite', magnitude: -3, isSunlit: true };
const ANDROMEDA = { id: 'm31', kind: 'deepsky', deepSkyType: 'galaxy', magnitude: 3.4 };
const PLEIADES = { id: 'm45', kind: 'deepsky', deepSkyType: 'openCluster', magnitude: 1.2 };

const MIRACH = { id: 'hip-5447', kind: 'star', magnitude: 2.1 };
const RIGEL = { id: 'hip-24436', kind: 'star', magnitude: 0.2 };
const UNNAMED_STAR = { id: 'hip-66657', kind: 'star', magnitude: 2.3 };
const FIGURE = { id: 'figure', kind: 'constellation', magnitude: null };

/** Splits its fields into `{ skyObject, position }`, by default at azimuth 180°, altitude 40°. */
function createCandidate({ id, kind, viewClass = 'eye', deepSkyType, ...fields }) {
  const position = { azimuthDeg: 180, altitudeDeg: 40, ...fields };
  return {
    skyObject: { id, kind, viewClass, deepSkyType },
    position: {
      ...position,
      directionEnu: toEnuDirection(position),
      isUp: position.altitudeDeg > 0,
    },
  };
}

function selectHint(target, sunAltitudeDeg, neighbors = [], figureStars = []) {
  return selectSuccessHint({
    target: createCandidate(target),
    sunAltitudeDeg,
    figureStars: figureStars.map(createCandidate),
    neighbors: neighbors.map(createCandidate),
  });
}

test.each([
  ['brightest', 'Jupiter at night', JUPITER, NIGHT_SUN_DEG],
  ['brightest', 'Jupiter in twilight', JUPITER, -4],
  ['twilight', 'Saturn in twilight', SATURN, -4],
  ['twilight', 'a galaxy in nautical twilight', ANDROMEDA, -11],
  ['daylight', 'Jupiter by day', JUPITER, DAY_SUN_DEG],
  ['lowOnHorizon', 'a rising planet', { ...JUPITER, altitudeDeg: 2 }, NIGHT_SUN_DEG],
  ['faintPoint', 'a fourth-magnitude star', { kind: 'star', magnitude: 4 }, NIGHT_SUN_DEG],
  ['needsBinoculars', 'a sixth-magnitude star', { kind: 'star', magnitude: 5.8 }, NIGHT_SUN_DEG],
  [
    'needsBinoculars',
    'a binocular object',
    { ...ANDROMEDA, viewClass: 'binoculars' },
    NIGHT_SUN_DEG,
  ],
  ['needsTelescope', 'a telescope object', { ...ANDROMEDA, viewClass: 'telescope' }, NIGHT_SUN_DEG],
  ['daylight', 'a telescope object by day', { ...ANDROMEDA, viewClass: 'telescope' }, DAY_SUN_DEG],
  [
    'twilight',
    'a binocular object just before sunrise',
    { ...ANDROMEDA, viewClass: 'binoculars' },
    -1,
  ],
  ['faintPatch', 'a naked-eye galaxy', ANDROMEDA, NIGHT_SUN_DEG],
  ['starCluster', 'a bright open cluster', PLEIADES, NIGHT_SUN_DEG],
  ['faintPatch', 'a faint open cluster', { ...PLEIADES, magnitude: 4.6 }, NIGHT_SUN_DEG],
  ['darkPatch', 'a dark nebula', { kind: 'deepsky', deepSkyType: 'darkNebula' }, NIGHT_SUN_DEG],
  ['moon', 'a gibbous Moon', MOON, NIGHT_SUN_DEG],
  ['moonByDay', 'the Moon by day', MOON, DAY_SUN_DEG],
  ['moonCrescent', 'a crescent Moon', { ...MOON, illuminatedFraction: 0.15 }, -8],
  ['moonNew', 'a new Moon', { ...MOON, illuminatedFraction: 0.005 }, -2],
  ['movingLight', 'the sunlit station', STATION, -12],
  [
    'inShadow',
    'the eclipsed station',
    { ...STATION, isSunlit: false, magnitude: null },
    NIGHT_SUN_DEG,
  ],
  ['daylight', 'the station by day', STATION, DAY_SUN_DEG],
  ['radiant', 'a shower’s radiant', { kind: 'radiant', magnitude: null }, NIGHT_SUN_DEG],
  ['probe', 'a Voyager', { kind: 'probe', viewClass: null }, DAY_SUN_DEG],
  ['galacticCenter', 'the Galactic Centre', { kind: 'marker', viewClass: null }, NIGHT_SUN_DEG],
])('selects %s for %s', (key, _, target, sunAltitudeDeg) => {
  expect(selectHint(target, sunAltitudeDeg)).toEqual({ key });
});

test.each([
  ['moonlight', 'a galaxy under a gibbous Moon', ANDROMEDA, MOON],
  ['faintPatch', 'a galaxy under a crescent', ANDROMEDA, { ...MOON, illuminatedFraction: 0.2 }],
  ['faintPatch', 'a galaxy after moonset', ANDROMEDA, { ...MOON, altitudeDeg: -10 }],
  ['starCluster', 'the Pleiades under a gibbous Moon', PLEIADES, MOON],
])('selects %s for %s', (key, _, target, moon) => {
  expect(selectHint(target, NIGHT_SUN_DEG, [{ ...moon, azimuthDeg: 90 }])).toEqual({ key });
});

test('locates Saturn from the brighter of the Moon and Jupiter', () => {
  const neighbors = [
    { ...JUPITER, azimuthDeg: 175 },
    { ...MOON, altitudeDeg: 46 },
  ];
  expect(selectHint(SATURN, NIGHT_SUN_DEG, neighbors)).toEqual({
    key: 'nearBrighter',
    reference: createCandidate(neighbors[1]),
    direction: 'down',
    handSpan: 'fourFingers',
  });
});

test('selects nearSimilar for a neighbor that is 0.2 magnitudes fainter', () => {
  const spica = { id: 'spica', kind: 'star', magnitude: 1, azimuthDeg: 186 };
  expect(selectHint(SATURN, NIGHT_SUN_DEG, [spica])).toMatchObject({
    key: 'nearSimilar',
    direction: 'left',
  });
});

test.each([
  ['fainter', { id: 'regulus', kind: 'star', magnitude: 1.4, altitudeDeg: 10 }],
  ['distant', { ...JUPITER, altitudeDeg: 30 }],
  ['below the horizon', { ...JUPITER, altitudeDeg: -2 }],
  ['a new Moon', { ...MOON, illuminatedFraction: 0.01, altitudeDeg: 12 }],
  ['the target itself', { ...SATURN, altitudeDeg: 8 }],
])('selects brightest if the only neighbor is %s', (_, neighbor) => {
  expect(selectHint({ ...SATURN, altitudeDeg: 8 }, NIGHT_SUN_DEG, [neighbor])).toEqual({
    key: 'brightest',
  });
});

describe('the reference of a faint target', () => {
  function selectReferenceId(target, neighbors, sunAltitudeDeg = NIGHT_SUN_DEG) {
    return selectHint(target, sunAltitudeDeg, neighbors).reference?.skyObject.id;
  }

  test.each([
    ['faintPatch', ANDROMEDA],
    ['needsBinoculars', { kind: 'planet', viewClass: 'binoculars', magnitude: 5.7 }],
    ['needsTelescope', { ...ANDROMEDA, viewClass: 'telescope' }],
    ['starCluster', PLEIADES],
    ['faintPoint', { kind: 'star', magnitude: 4 }],
  ])('is part of the hint %s', (key, target) => {
    const mirach = { ...MIRACH, altitudeDeg: 30 };
    expect(selectHint(target, NIGHT_SUN_DEG, [mirach])).toEqual({
      key,
      reference: createCandidate(mirach),
      direction: 'up',
      handSpan: 'oneFist',
    });
  });

  test.each([
    [9, RIGEL.id],
    [18, MIRACH.id],
  ])('with magnitude 2.1 at 4° and magnitude 0.2 at %d° is %s', (separationDeg, expectedId) => {
    const neighbors = [
      { ...MIRACH, altitudeDeg: 44 },
      { ...RIGEL, altitudeDeg: 40 - separationDeg },
    ];
    expect(selectReferenceId(ANDROMEDA, neighbors)).toBe(expectedId);
  });

  test('is an isolated star at 10° instead of one of a similar pair at 8°', () => {
    const neighbors = [
      { ...MIRACH, altitudeDeg: 48 },
      { ...UNNAMED_STAR, altitudeDeg: 52 },
      { ...RIGEL, magnitude: MIRACH.magnitude, altitudeDeg: 30 },
    ];
    expect(selectReferenceId(ANDROMEDA, neighbors)).toBe(RIGEL.id);
  });

  test.each([
    ['a star 21° away', ANDROMEDA, { ...RIGEL, altitudeDeg: 61 }],
    ['a star at 8° altitude', { ...ANDROMEDA, altitudeDeg: 16 }, { ...RIGEL, altitudeDeg: 8 }],
    ['a star without a proper name', ANDROMEDA, { ...UNNAMED_STAR, altitudeDeg: 45 }],
    ['a planet of magnitude 5.7', ANDROMEDA, { ...SATURN, magnitude: 5.7, altitudeDeg: 45 }],
    ['a new Moon', ANDROMEDA, { ...MOON, illuminatedFraction: 0.01, altitudeDeg: 45 }],
    ['a star inside the target cluster', PLEIADES, { ...MIRACH, altitudeDeg: 40.2 }],
    [
      'a star fainter than the target star',
      UNNAMED_STAR,
      { ...MIRACH, magnitude: 2.9, altitudeDeg: 45 },
    ],
  ])('is never %s', (_, target, neighbor) => {
    expect(selectReferenceId(target, [neighbor])).toBeUndefined();
  });

  test('is never a star of magnitude 2.9 with the Sun at −10°', () => {
    const target = { ...ANDROMEDA, viewClass: 'binoculars' };
    const neighbor = { ...MIRACH, magnitude: 2.9, altitudeDeg: 45 };
    expect(selectReferenceId(target, [neighbor], -10)).toBeUndefined();
  });

  test('has no direction at 85° altitude', () => {
    const hint = selectHint({ ...ANDROMEDA, altitudeDeg: 75 }, NIGHT_SUN_DEG, [
      { ...MIRACH, altitudeDeg: 85 },
    ]);
    expect(hint).toMatchObject({ direction: null, handSpan: 'oneFist' });
  });
});

describe('a figure centered at 40° altitude', () => {
  const OUTER_STAR = { kind: 'star', magnitude: 4, altitudeDeg: 50 };

  test.each([
    [31, 'down'],
    [42, 'center'],
  ])('with its brightest star at %d° has the figurePart %s', (altitudeDeg, figurePart) => {
    const rigel = { ...RIGEL, altitudeDeg };
    expect(selectHint(FIGURE, NIGHT_SUN_DEG, [], [rigel, OUTER_STAR])).toEqual({
      key: 'brightFigure',
      reference: createCandidate(rigel),
      figurePart,
    });
  });

  test('without a bright star is located from a reference', () => {
    const hint = selectHint(FIGURE, NIGHT_SUN_DEG, [{ ...RIGEL, altitudeDeg: 55 }], [OUTER_STAR]);
    expect(hint).toMatchObject({
      key: 'faintFigure',
      direction: 'down',
      handSpan: 'oneAndAHalfFists',
    });
  });

  test('with one star below the horizon selects figurePartlyUp', () => {
    const figureStars = [RIGEL, { ...OUTER_STAR, altitudeDeg: -3 }];
    expect(selectHint(FIGURE, NIGHT_SUN_DEG, [], figureStars)).toEqual({ key: 'figurePartlyUp' });
  });

  test('whose brightest star is magnitude 2.1 selects twilight with the Sun at −8°', () => {
    expect(selectHint(FIGURE, -8, [], [MIRACH, OUTER_STAR])).toEqual({ key: 'twilight' });
  });
});
