import { FIGURES } from './constellations';
import { toNameTerm } from './searchTerm';
import { DEEP_SKY_OBJECTS, getSkyObject, INVISIBLE_OBJECTS, MOON_AND_PLANETS } from './skyObjects';
import { listBrightStars, listNamedStars } from './starCatalog';
import { NAMED_SATELLITES_WITHOUT_DATA } from '../satellites/satellites';

/** Stars to this magnitude, which includes Polaris, are the category "stars" and rank higher. */
export const WELL_KNOWN_STAR_MAX_MAGNITUDE = 2;

/**
 * @typedef {object} SearchEntry
 * @property {string} name An object's name, designation or alias, or the name of a category.
 * @property {string} term `toNameTerm(name)`.
 * @property {'name'|'alias'|'category'} source
 * @property {SkyObject[]} skyObjects One object, or the members of a category.
 */
function createEntry(name, source, skyObjects) {
  return { name, term: toNameTerm(name), source, skyObjects };
}

function createObjectEntries() {
  const skyObjects = MOON_AND_PLANETS.concat(
    NAMED_SATELLITES_WITHOUT_DATA,
    FIGURES,
    DEEP_SKY_OBJECTS,
    listNamedStars(),
    INVISIBLE_OBJECTS
  );
  const entries = [];
  for (const skyObject of skyObjects) {
    const { name, designation = name, aliases } = skyObject;
    entries.push(createEntry(name, 'name', [skyObject]));
    if (designation !== name) entries.push(createEntry(designation, 'alias', [skyObject]));
    for (const alias of aliases) entries.push(createEntry(alias, 'alias', [skyObject]));
  }
  return entries;
}

function createCategoryEntries() {
  const filterByKind = (skyObjects, kind) =>
    skyObjects.filter((skyObject) => skyObject.kind === kind);
  const filterDeepSky = (typePattern) =>
    DEEP_SKY_OBJECTS.filter(({ deepSkyType }) => typePattern.test(deepSkyType));
  const categories = [
    { names: ['planets'], members: filterByKind(MOON_AND_PLANETS, 'planet') },
    // Other planets' moons are not targets, so the name of a bright one lists its planet.
    { names: ['Io', 'Europa', 'Ganymede', 'Callisto'], members: [getSkyObject('jupiter')] },
    { names: ['Titan'], members: [getSkyObject('saturn')] },
    { names: ['satellites'], members: NAMED_SATELLITES_WITHOUT_DATA },
    { names: ['probes', 'spacecraft'], members: filterByKind(INVISIBLE_OBJECTS, 'probe') },
    { names: ['constellations'], members: FIGURES },
    { names: ['asterisms'], members: filterByKind(FIGURES, 'asterism') },
    { names: ['stars'], members: listBrightStars(WELL_KNOWN_STAR_MAX_MAGNITUDE) },
    { names: ['galaxy', 'galaxies'], members: filterDeepSky(/galaxy/) },
    { names: ['nebulae', 'nebulas'], members: filterDeepSky(/nebula|remnant/i) },
    { names: ['clusters'], members: filterDeepSky(/cluster/i) },
  ];
  return categories.flatMap(({ names, members }) =>
    names.map((name) => createEntry(name, 'category', members))
  );
}

function buildSearchIndex() {
  const entries = createObjectEntries().concat(createCategoryEntries());
  // In "bigdipper Big Dipper", both "bigdip" and "dipper" match at a word boundary.
  const haystack = entries.map(({ name, term }) => (name.includes(' ') ? `${term} ${name}` : term));
  return { entries, haystack };
}

let searchIndex = null;

/**
 * Returns `{ entries, haystack }`, where `haystack[index]` is the text that uFuzzy searches for the
 * SearchEntry `entries[index]`. The index is built by the first call.
 */
export function getSearchIndex() {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}
