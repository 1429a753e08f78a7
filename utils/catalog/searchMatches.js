import UFuzzy from '@leeoniya/ufuzzy';

import { getSearchIndex } from './searchIndex';

/** How a term matches an entry of the search index. A lower rank is a better match. */
const MATCH_RANK = { exact: 0, plural: 1, misspelt: 2, prefix: 3, category: 4, partial: 5 };

/** A shorter term matches no category, and has no typing errors other than a transposition. */
const MIN_SPECIFIC_TERM_LENGTH = 4;

const MATCHER_OPTIONS = {
  // A match starts at a word boundary, so "iss" does not match "Meissa".
  interLft: 2,
  // The default is `toLocaleLowerCase`, which depends on the device's locale.
  toLower: (text) => text.toLowerCase(),
};

/** Returns uFuzzy's error limits for `segment`, a run of either letters or digits of the term. */
function getErrorLimits(segment) {
  const letterCount = /\d/.test(segment) ? 0 : segment.length;
  const editCount = letterCount >= MIN_SPECIFIC_TERM_LENGTH ? 1 : 0;
  return {
    intraSlice: [0, Infinity],
    intraIns: editCount,
    intraSub: editCount,
    intraDel: editCount,
    intraTrn: letterCount >= 3 ? 1 : 0,
  };
}

const strictMatcher = new UFuzzy(MATCHER_OPTIONS);
const singleErrorMatcher = new UFuzzy({
  ...MATCHER_OPTIONS,
  intraMode: 1,
  intraRules: getErrorLimits,
});

function rankStrictMatch(entry, term) {
  if (entry.term === term) return MATCH_RANK.exact;
  return entry.term.startsWith(term) ? MATCH_RANK.prefix : MATCH_RANK.partial;
}

function rankSingleErrorMatch(entry, term) {
  const isWholeName = Math.abs(entry.term.length - term.length) <= 1;
  return isWholeName ? MATCH_RANK.misspelt : MATCH_RANK.partial;
}

/** Converts indices of search entries to one match for each of their sky objects. */
function createMatches(entryIndices, term, rankMatch) {
  const { entries } = getSearchIndex();
  return entryIndices.flatMap((entryIndex) => {
    const entry = entries[entryIndex];
    const isCategory = entry.source === 'category';
    if (isCategory && term.length < MIN_SPECIFIC_TERM_LENGTH) return [];
    const rank = isCategory ? MATCH_RANK.category : rankMatch(entry, term);
    return entry.skyObjects.map((skyObject) => ({ skyObject, rank, entry, entryIndex }));
  });
}

function findPluralMatches(term) {
  if (!term.endsWith('s')) return [];
  const singularTerm = term.slice(0, -1);
  const entryIndex = getSearchIndex().entries.findIndex((entry) => entry.term === singularTerm);
  return entryIndex === -1 ? [] : createMatches([entryIndex], term, () => MATCH_RANK.plural);
}

/**
 * Returns the indices of the entries that can match `term` with one error. Such an error leaves the
 * text on one side of the middle character intact, and `includes` is much faster than the matcher.
 */
function findCandidateIndices(term) {
  const middleIndex = Math.floor(term.length / 2);
  const prefix = term.slice(0, middleIndex);
  const suffix = term.slice(middleIndex + 1);
  const entryIndices = [];
  getSearchIndex().entries.forEach((entry, entryIndex) => {
    if (entry.term.includes(prefix) || entry.term.includes(suffix)) entryIndices.push(entryIndex);
  });
  return entryIndices;
}

/**
 * Returns `{ skyObject, rank, entry, entryIndex }` for each name or category that `term` matches,
 * unsorted. One typing error is accepted only if `term` has no match without it.
 */
export function findMatches(term) {
  const { haystack } = getSearchIndex();
  const matches = [
    ...createMatches(strictMatcher.filter(haystack, term), term, rankStrictMatch),
    ...findPluralMatches(term),
  ];
  if (matches.length > 0) return matches;
  const candidateIndices = findCandidateIndices(term);
  if (candidateIndices.length === 0) return [];
  const entryIndices = singleErrorMatcher.filter(haystack, term, candidateIndices);
  return createMatches(entryIndices, term, rankSingleErrorMatch);
}
