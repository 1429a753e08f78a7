import { FIGURES } from './constellations';
import { createSkyObject } from './createSkyObject';
import { RADIANTS } from './radiants';
import { findStarIndex, getStar } from './starCatalog';
import { getViewClass } from './viewClass';
import deepSkyRecords from '../../assets/data/deep-sky-objects.json';
import probeRecords from '../../assets/data/probes.json';
import { NAMED_SATELLITES_WITHOUT_DATA, STATION_WITHOUT_DATA } from '../satellites/satellites';

export const STATION_ID = STATION_WITHOUT_DATA.id;

const SUN = createSkyObject({
  id: 'sun',
  kind: 'sun',
  name: 'Sun',
  hasArticle: true,
  viewClass: 'eye',
});

/**
 * The Moon and the seven planets, most familiar first. Each `id` is also the ephemeris `bodyId`.
 */
export const MOON_AND_PLANETS = [
  {
    id: 'moon',
    kind: 'moon',
    name: 'Moon',
    viewClass: 'eye',
    hasArticle: true,
    aliases: ['Luna', 'Supermoon'],
  },
  {
    id: 'venus',
    kind: 'planet',
    name: 'Venus',
    viewClass: 'eye',
    aliases: ['Evening Star', 'Morning Star'],
  },
  { id: 'jupiter', kind: 'planet', name: 'Jupiter', viewClass: 'eye' },
  { id: 'mars', kind: 'planet', name: 'Mars', viewClass: 'eye', aliases: ['Red Planet'] },
  { id: 'saturn', kind: 'planet', name: 'Saturn', viewClass: 'eye' },
  { id: 'mercury', kind: 'planet', name: 'Mercury', viewClass: 'eye' },
  { id: 'uranus', kind: 'planet', name: 'Uranus', viewClass: 'binoculars' },
  { id: 'neptune', kind: 'planet', name: 'Neptune', viewClass: 'telescope' },
].map(createSkyObject);

/**
 * Sky objects that also have `designation` and `deepSkyType`: 'galaxy', 'openCluster',
 * 'globularCluster', 'clusterWithNebula', 'nebula', 'planetaryNebula', 'darkNebula',
 * 'supernovaRemnant', 'starCloud', 'asterism' or 'doubleStar'.
 */
export const DEEP_SKY_OBJECTS = deepSkyRecords.map((record) =>
  createSkyObject({
    ...record,
    kind: 'deepsky',
    viewClass: record.viewClass ?? getViewClass(record.mag),
  })
);

const GALACTIC_CENTER = createSkyObject({
  id: 'galactic-center',
  kind: 'marker',
  name: 'Galactic Centre',
  hasArticle: true,
  aliases: [
    'Galactic Center',
    'Milky Way',
    'Milky Way Centre',
    'Milky Way Center',
    'Centre of the Milky Way',
    'Center of the Milky Way',
    'Sagittarius A*',
    'Black Hole',
  ],
  raDeg: 266.4041,
  decDeg: -28.9362,
  distanceLy: 26000,
  constellation: 'Sagittarius',
});

/** The probes and the Galactic Centre. A probe's `raDeg` and `decDeg` are for its `epoch`. */
export const INVISIBLE_OBJECTS = [
  ...probeRecords.map((record) => createSkyObject({ ...record, kind: 'probe' })),
  GALACTIC_CENTER,
];

const OBJECTS_BY_ID = new Map(
  [
    SUN,
    ...MOON_AND_PLANETS,
    ...NAMED_SATELLITES_WITHOUT_DATA,
    ...INVISIBLE_OBJECTS,
    ...DEEP_SKY_OBJECTS,
    ...FIGURES,
    ...RADIANTS,
  ].map((skyObject) => [skyObject.id, skyObject])
);

/**
 * Returns the sky object with `id`, or null. The station, Tiangong and Hubble are returned with
 * `orbitalElement: null`. Satellites that have an element set come from `createSatellites`.
 */
export function getSkyObject(id) {
  const starIndex = findStarIndex(id);
  if (starIndex !== -1) return getStar(starIndex);
  return OBJECTS_BY_ID.get(id) ?? null;
}
