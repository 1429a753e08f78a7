/**
 * A catalogue entry that can be labelled, drawn or targeted. A field that does not apply is null.
 *
 * @typedef {object} SkyObject
 * @property {string} id Stored in Finds, so it never changes between releases.
 * @property {'star'|'planet'|'moon'|'sun'|'deepsky'|'probe'|'marker'|'satellite'|'constellation'|
 *   'asterism'|'radiant'} kind
 * @property {string} name
 * @property {boolean} hasArticle Whether `name` takes "the" in a sentence.
 * @property {string[]} aliases Other names that the search accepts.
 * @property {?number} raDeg J2000 right ascension.
 * @property {?number} decDeg J2000 declination.
 * @property {?number} mag Catalogue magnitude. A variable one is in `position.magnitude`.
 * @property {?number} distanceLy
 * @property {?('eye'|'binoculars'|'telescope')} viewClass Null if the object cannot be seen.
 * @property {?string} constellation Full name.
 */

/** Returns a SkyObject with `fields`, and defaults for the fields that are omitted. */
export function createSkyObject(fields) {
  return {
    hasArticle: false,
    aliases: [],
    raDeg: null,
    decDeg: null,
    mag: null,
    distanceLy: null,
    viewClass: null,
    constellation: null,
    ...fields,
  };
}
