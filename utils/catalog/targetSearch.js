import { MATCH_RANK, rankMatch, toNameTerm, toQueryTerm } from './searchTerm';
import { sortByKey } from './sortByKey';
import { getStar, STAR_PROPER_NAMES } from './starCatalog';
import { createTargetRow } from './targetList';

/** Among equal matches these follow the other kinds, so "sat" finds Saturn before its nebula. */
const SECONDARY_KINDS = ['deepsky', 'star'];

const termsBySkyObject = new WeakMap();
let namedStars = null;

/** Returns the terms of the name, the designation and the aliases, in that order. */
function getObjectTerms(skyObject) {
  let terms = termsBySkyObject.get(skyObject);
  if (!terms) {
    const { name, designation, aliases } = skyObject;
    terms = [name, designation, ...aliases].filter(Boolean).map(toNameTerm);
    termsBySkyObject.set(skyObject, terms);
  }
  return terms;
}

function getNamedStars() {
  namedStars ??= Object.entries(STAR_PROPER_NAMES).map(([starIndex, names]) => ({
    starIndex: Number(starIndex),
    terms: names.map(toNameTerm),
  }));
  return namedStars;
}

function rankBestMatch(terms, queryTerm) {
  let bestRank = MATCH_RANK.none;
  for (let index = 0; index < terms.length; index++) {
    bestRank = Math.min(bestRank, rankMatch(terms[index], queryTerm));
  }
  return bestRank;
}

function getRelevanceKey({ skyObject, position }, queryTerm) {
  const terms = getObjectTerms(skyObject);
  const isAliasMatch = rankMatch(terms[0], queryTerm) === MATCH_RANK.none;
  return [
    rankBestMatch(terms, queryTerm),
    isAliasMatch,
    SECONDARY_KINDS.includes(skyObject.kind),
    !position?.isUp,
  ];
}

/**
 * Returns those of `rows` (from `buildTargetList`) and of the named stars that match `query`, best
 * match first. Case, spacing, punctuation and accents are ignored. An empty query returns `rows`.
 */
export function searchTargets(query, rows, { observer, timeMs }) {
  const queryTerm = toQueryTerm(query);
  if (queryTerm.letters === '') return rows;

  const hasMatch = (terms) => rankBestMatch(terms, queryTerm) !== MATCH_RANK.none;
  const listRows = rows.filter(({ skyObject }) => hasMatch(getObjectTerms(skyObject)));
  const starRows = getNamedStars()
    .filter(({ terms }) => hasMatch(terms))
    .map(({ starIndex }) => createTargetRow(getStar(starIndex), { observer, timeMs }));
  return sortByKey([...listRows, ...starRows], (row) => getRelevanceKey(row, queryTerm));
}
