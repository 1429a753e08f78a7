import { FIGURES } from './constellations';
import { DEEP_SKY_OBJECTS, INVISIBLE_OBJECTS, MOON_AND_PLANETS } from './skyObjects';
import { listNamedStars } from './starCatalog';
import { isMeteorQuery, isSunQuery, searchTargets } from './targetSearch';
import { CANNED_ORBITAL_ELEMENTS } from '../../tests/support/cannedOrbitalElements';
import { LONDON } from '../../tests/support/observers';
import { createSatellites } from '../satellites/satellites';

const CONDITIONS = { observer: LONDON, timeMs: Date.parse('2027-01-07T22:00Z'), satellites: [] };

function searchNames(query) {
  return searchTargets(query, CONDITIONS).map(({ skyObject }) => skyObject.name);
}

/** Returns `name` with a deletion, insertion, substitution or transposition at each index. */
function listMisspellings(name) {
  return Array.from(name).flatMap((letter, index) => {
    const prefix = name.slice(0, index);
    const suffix = name.slice(index + 1);
    return [
      prefix + suffix,
      prefix + letter + 'x' + suffix,
      prefix + 'x' + suffix,
      prefix + suffix.slice(0, 1) + letter + suffix.slice(1),
    ];
  });
}

const FIRST_RESULTS_BY_QUERY_TYPE = {
  'case, spacing, punctuation or accents': [
    ['  JUPITER ', 'Jupiter'],
    ['Vénus', 'Venus'],
    ['Pleïades', 'Pleiades'],
    ['bootes', 'Boötes'],
    ['Bode’s galaxy', "Bode's Galaxy"],
    ['cats eye', "Cat's Eye Nebula"],
    ['orions belt', "Orion's Belt"],
    ['I.S.S.', 'Space Station'],
    ['spacestation', 'Space Station'],
    ['tea pot', 'Teapot'],
  ],
  'a catalogue number': [
    ['M1', 'Crab Nebula'],
    ['m 1', 'Crab Nebula'],
    ['Messier 1', 'Crab Nebula'],
    ['m4', 'M4'],
    ['m-31', 'Andromeda Galaxy'],
    ['Ｍ３１', 'Andromeda Galaxy'],
    ['NGC 224', 'Andromeda Galaxy'],
    ['ngc0224', 'Andromeda Galaxy'],
  ],
  'an alias': [
    ['Plough', 'Big Dipper'],
    ['seven sisters', 'Pleiades'],
    ['north star', 'Polaris'],
    ['The Milky Way', 'Galactic Centre'],
    ['galactic center', 'Galactic Centre'],
    ['scorpio', 'Scorpius'],
    ['great bear', 'Ursa Major'],
    ['chinese space station', 'Tiangong'],
  ],
  'part of a name': [
    ['sat', 'Saturn'],
    ['ve', 'Venus'],
    ['ori', 'Orion'],
    ['ring', 'Ring Nebula'],
    ['theta', 'Theta Carinae Cluster'],
    ['station', 'Space Station'],
    ['dipper', 'Big Dipper'],
  ],
  'a typing error': [
    ['Jupitor', 'Jupiter'],
    ['pleides', 'Pleiades'],
    ['betelguese', 'Betelgeuse'],
    ['bigdiper', 'Big Dipper'],
    ['planet jupitor', 'Jupiter'],
  ],
  'a plural or possessive': [
    ['moons', 'Moon'],
    ['jupiters', 'Jupiter'],
    ["orion's nebula", 'Orion Nebula'],
    ["jupiter's moons", 'Jupiter'],
  ],
  'extra words': [
    ['the moon', 'Moon'],
    ['planet mars', 'Mars'],
    ['full moon', 'Moon'],
    ['M31 Andromeda', 'Andromeda Galaxy'],
    ['voyager probe', 'Voyager 1'],
    ['voyager 2 probe', 'Voyager 2'],
    ['saturn rings', 'Saturn'],
    ['leo constellation', 'Leo'],
    ['hubble telescope', 'Hubble'],
    ['where is the big dipper tonight', 'Big Dipper'],
  ],
};

describe.each(Object.entries(FIRST_RESULTS_BY_QUERY_TYPE))(
  'a query with %s',
  (_queryType, cases) => {
    test.each(cases)('%j returns %s first', (query, expectedName) => {
      expect(searchNames(query)[0]).toBe(expectedName);
    });
  }
);

test('every target is the first result for its own name', () => {
  const skyObjects = [
    MOON_AND_PLANETS,
    INVISIBLE_OBJECTS,
    DEEP_SKY_OBJECTS,
    FIGURES,
    listNamedStars(),
  ].flat();
  const names = [...skyObjects.map(({ name }) => name), 'Space Station', 'Tiangong', 'Hubble'];
  expect(names.map((name) => searchNames(name)[0])).toEqual(names);
});

test.each(['Jupiter', 'Saturn', 'Venus', 'Orion', 'Big Dipper', 'Space Station', 'Polaris'])(
  'every single typing error in %s returns it first',
  (name) => {
    expect(listMisspellings(name).filter((query) => searchNames(query)[0] !== name)).toEqual([]);
  }
);

test('"m1" also returns M10, a prefix match', () => {
  expect(searchNames('m1')).toContain('M10');
});

test('"iss" does not match inside "Meissa"', () => {
  expect(searchNames('iss')).toEqual(['Space Station']);
});

test('"planets" returns the seven planets, those that are up first', () => {
  expect(searchNames('planets')).toEqual([
    'Jupiter',
    'Mars',
    'Saturn',
    'Uranus',
    'Neptune',
    'Venus',
    'Mercury',
  ]);
});

test.each(['pluto', 'earth', 'shooting star', 'm111', 'ngc 225', '月', '🚀', '(zz[*', ''])(
  '%j returns no rows',
  (query) => {
    expect(searchNames(query)).toEqual([]);
  }
);

test.each([
  ['plou', 'Plough'],
  ['big dip', null],
])('the matchedAlias for %j is %p', (query, expectedAlias) => {
  expect(searchTargets(query, CONDITIONS)[0].matchedAlias).toBe(expectedAlias);
});

test("the row of Polaris has an altitude within 1° of the observer's latitude", () => {
  const [{ position }] = searchTargets('Polaris', CONDITIONS);
  expect(Math.abs(position.altitudeDeg - LONDON.lat)).toBeLessThan(1);
});

test('the row of Tiangong has its element set from conditions.satellites', () => {
  const satellites = createSatellites(CANNED_ORBITAL_ELEMENTS);
  const [{ skyObject }] = searchTargets('Tiangong', { ...CONDITIONS, satellites });
  expect(skyObject.orbitalElement.noradId).toBe(48274);
});

test.each([
  ['sun', true],
  ['The Sun ', true],
  ['where is the sun', true],
  ['sunflower', false],
  ['su', false],
])('isSunQuery(%j) is %p', (query, expected) => {
  expect(isSunQuery(query)).toBe(expected);
});

test.each([
  ['shooting stars', true],
  ['Meteor shower', true],
  ['the Perseids', true],
  ['geminid', true],
  ['gemini', false],
  ['orion id', false],
  ['north star', false],
])('isMeteorQuery(%j) is %p', (query, expected) => {
  expect(isMeteorQuery(query)).toBe(expected);
});

test.each([
  ['europa', 'Jupiter'],
  ['Ganymede', 'Jupiter'],
  ['titan', 'Saturn'],
])('the moon %j returns only %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});
