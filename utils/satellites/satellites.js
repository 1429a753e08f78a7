import { createSkyObject } from '../catalog/createSkyObject';

const ISS_NORAD_ID = 25544;
const TIANGONG_NORAD_ID = 48274;
const HUBBLE_NORAD_ID = 20580;

/** The only ids used from the `stations` group. The others are mostly docked at these two. */
const STATION_NORAD_IDS = [ISS_NORAD_ID, TIANGONG_NORAD_ID];

const COMMON_NAMES = {
  [ISS_NORAD_ID]: {
    name: 'Space Station',
    hasArticle: true,
    aliases: ['ISS', 'International Space Station'],
  },
  [TIANGONG_NORAD_ID]: { name: 'Tiangong', aliases: ['Chinese Space Station', 'Tianhe', 'CSS'] },
  [HUBBLE_NORAD_ID]: { name: 'Hubble', aliases: ['Hubble Space Telescope', 'HST'] },
};

function createSatellite(noradId, orbitalElement) {
  return createSkyObject({
    id: `satellite-${noradId}`,
    kind: 'satellite',
    name: orbitalElement?.name,
    viewClass: 'eye',
    isStation: STATION_NORAD_IDS.includes(noradId),
    orbitalElement,
    ...COMMON_NAMES[noradId],
  });
}

/** The International Space Station before any orbital data has been fetched. */
export const STATION_WITHOUT_DATA = createSatellite(ISS_NORAD_ID, null);

/** The satellites in COMMON_NAMES, each with `orbitalElement: null`. */
export const NAMED_SATELLITES_WITHOUT_DATA = [
  STATION_WITHOUT_DATA,
  createSatellite(TIANGONG_NORAD_ID, null),
  createSatellite(HUBBLE_NORAD_ID, null),
];

/**
 * Returns sky objects, with `orbitalElement` and `isStation`, for the two crewed stations and the
 * whole `visual` group. An object that is in both groups gets its newer element set.
 */
export function createSatellites(orbitalElements) {
  const elementsByNoradId = new Map();
  for (const element of orbitalElements) {
    if (element.group === 'stations' && !STATION_NORAD_IDS.includes(element.noradId)) continue;
    const duplicate = elementsByNoradId.get(element.noradId);
    if (!duplicate || Date.parse(element.epoch) > Date.parse(duplicate.epoch)) {
      elementsByNoradId.set(element.noradId, element);
    }
  }
  return Array.from(elementsByNoradId.values(), (element) =>
    createSatellite(element.noradId, element)
  );
}
