import { DEEP_SKY_OBJECTS, getSkyObject, INVISIBLE_OBJECTS, STATION_ID } from './skyObjects';

describe('getSkyObject', () => {
  test.each([
    ['sun', 'sun', 'Sun', true],
    ['moon', 'moon', 'Moon', true],
    ['jupiter', 'planet', 'Jupiter', false],
    ['hip-32349', 'star', 'Sirius', false],
    ['hip-71681', 'star', 'Toliman', false],
    ['hip-107', 'star', 'HIP 107', false],
    ['m2', 'deepsky', 'M2', false],
    ['m45', 'deepsky', 'Pleiades', true],
    ['ngc2516', 'deepsky', 'NGC 2516', false],
    ['ngc5139', 'deepsky', 'Omega Centauri', false],
    ['voyager-1', 'probe', 'Voyager 1', false],
    ['galactic-center', 'marker', 'Galactic Centre', true],
    ['satellite-25544', 'satellite', 'Space Station', true],
    ['satellite-48274', 'satellite', 'Tiangong', false],
    ['satellite-20580', 'satellite', 'Hubble', false],
    ['constellation-ori', 'constellation', 'Orion', false],
    ['asterism-big-dipper', 'asterism', 'Big Dipper', true],
  ])('resolves the id %s to the %s named %s', (id, kind, name, hasArticle) => {
    expect(getSkyObject(id)).toMatchObject({ id, kind, name, hasArticle });
  });

  test.each(['pluto', 'hip-1', 'satellite-1', 'constructor', '', undefined])(
    'returns null for the unknown id %p',
    (id) => {
      expect(getSkyObject(id)).toBeNull();
    }
  );

  test('returns every field of a star', () => {
    expect(getSkyObject('hip-91262')).toEqual({
      id: 'hip-91262',
      kind: 'star',
      name: 'Vega',
      hasArticle: false,
      aliases: [],
      raDeg: expect.closeTo(279.234),
      decDeg: expect.closeTo(38.783),
      mag: 0.03,
      distanceLy: 25.04,
      viewClass: 'eye',
      constellation: 'Lyra',
    });
  });

  test('returns the same star instance on each call', () => {
    expect(getSkyObject('hip-91262')).toBe(getSkyObject('hip-91262'));
  });

  test('returns the station without an element set', () => {
    expect(getSkyObject(STATION_ID)).toMatchObject({ isStation: true, orbitalElement: null });
  });
});

describe('DEEP_SKY_OBJECTS', () => {
  test('has 150 unique ids', () => {
    expect(new Set(DEEP_SKY_OBJECTS.map(({ id }) => id)).size).toBe(150);
  });

  test('gives every object a designation, a type and a constellation', () => {
    const incompleteObjects = DEEP_SKY_OBJECTS.filter(
      ({ designation, deepSkyType, constellation }) =>
        !designation || !deepSkyType || !constellation
    );
    expect(incompleteObjects).toEqual([]);
  });

  test.each([
    ['m31', 'eye'],
    ['m81', 'binoculars'],
    ['m97', 'telescope'],
  ])('classifies %s by magnitude as %s', (id, expectedClass) => {
    expect(getSkyObject(id).viewClass).toBe(expectedClass);
  });

  test('M16 has its explicit viewClass, binoculars, although its mag is 6', () => {
    expect(getSkyObject('m16')).toMatchObject({ mag: 6, viewClass: 'binoculars' });
  });
});

test('INVISIBLE_OBJECTS holds the probes and the Galactic Centre, without a viewing class', () => {
  expect(INVISIBLE_OBJECTS).toMatchObject([
    { id: 'voyager-1', viewClass: null, constellation: 'Ophiuchus' },
    { id: 'voyager-2', viewClass: null, constellation: 'Pavo' },
    { id: 'galactic-center', viewClass: null, constellation: 'Sagittarius' },
  ]);
});
