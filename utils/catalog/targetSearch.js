import { WELL_KNOWN_FIGURE_IDS } from './easyTargets';
import { WELL_KNOWN_STAR_MAX_MAGNITUDE } from './searchIndex';
import { findMatches } from './searchMatches';
import { toQueryWords } from './searchTerm';
import { sortByKey } from './sortByKey';
import { createTargetRow } from './targetList';
import METEOR_SHOWERS from '../../assets/data/meteor-showers.json';

/** Words of a request such as "where is the moon tonight". They are not matched on their own. */
const STOP_WORDS = new Set(
  'a and at can find i in is me my now of see show take the to tonight what where'.split(' ')
);

/** `findBestMatches` scans the index once per word, so this bounds the duration of a keystroke. */
const MAX_WORD_COUNT = 4;

/** Exceeds any sum of MAX_WORD_COUNT ranks, so one more matching word always scores higher. */
const SCORE_PER_WORD = 100;

const SUN_WORD_PATTERN = /^sun(s|rise|set)?$/;

/** The last word of each shower's name, in the singular: 'aquariid' for "Eta Aquariids". */
const SHOWER_WORDS = METEOR_SHOWERS.map(({ name }) => toQueryWords(name).pop().slice(0, -1));
const METEOR_PHRASES = ['meteor', 'shooting star', 'falling star', ...SHOWER_WORDS];

const WELL_KNOWN_IDS = new Set([...WELL_KNOWN_FIGURE_IDS, 'm31', 'm42', 'm45']);

function isWellKnown({ id, kind, mag }) {
  if (kind === 'star') return mag <= WELL_KNOWN_STAR_MAX_MAGNITUDE;
  return kind === 'constellation' || kind === 'deepsky' ? WELL_KNOWN_IDS.has(id) : true;
}

/** Returns the match with the lowest `rank` for each sky object that `term` matches. */
function findBestMatches(term) {
  const matchesById = new Map();
  for (const match of findMatches(term)) {
    const previousMatch = matchesById.get(match.skyObject.id);
    if (!previousMatch || match.rank < previousMatch.rank) {
      matchesById.set(match.skyObject.id, match);
    }
  }
  return [...matchesById.values()];
}

/**
 * Returns one match for each of the objects that match `words` best: the most words, and among
 * those the lowest sum of ranks.
 */
function findWordMatches(words) {
  const searchWords = words.filter((word) => !STOP_WORDS.has(word)).slice(0, MAX_WORD_COUNT);
  const scoredMatchesById = new Map();
  for (const match of searchWords.flatMap(findBestMatches)) {
    const scoredMatch = scoredMatchesById.get(match.skyObject.id) ?? { match, score: 0 };
    scoredMatch.score += SCORE_PER_WORD - match.rank;
    scoredMatchesById.set(match.skyObject.id, scoredMatch);
  }
  const scoredMatches = [...scoredMatchesById.values()];
  const maxScore = Math.max(...scoredMatches.map(({ score }) => score));
  return scoredMatches.filter(({ score }) => score === maxScore).map(({ match }) => match);
}

/** Matches `words` as one name. If that fails, as with an extra word, matches them separately. */
function findQueryMatches(words) {
  if (words.length === 0) return [];
  const nameMatches = findBestMatches(words.join(''));
  return nameMatches.length > 0 || words.length === 1 ? nameMatches : findWordMatches(words);
}

function getRelevanceKey({ match, position }) {
  const { skyObject, rank, entry, entryIndex } = match;
  return [
    rank,
    entry.source === 'category' && !position?.isUp,
    !isWellKnown(skyObject),
    entry.source === 'alias',
    entryIndex,
  ];
}

/** Returns whether `query` asks for meteors, which are not in the search index. */
export function isMeteorQuery(query) {
  const text = toQueryWords(query).join(' ');
  return METEOR_PHRASES.some((phrase) => text.includes(phrase));
}

/**
 * Returns `{ skyObject, position, matchedAlias }` for the targets that match `query`, best first.
 * `matchedAlias` is null unless the match is by an alias. See docs/targets.md for the rules.
 */
export function searchTargets(query, conditions) {
  // `findWordMatches` would match "shooting star" by its second word.
  if (isMeteorQuery(query)) return [];
  const results = findQueryMatches(toQueryWords(query)).map((match) => {
    const { skyObject, position } = createTargetRow(match.skyObject, conditions);
    return { skyObject, position, match };
  });
  return sortByKey(results, getRelevanceKey).map(({ skyObject, position, match: { entry } }) => ({
    skyObject,
    position,
    matchedAlias: entry.source === 'alias' ? entry.name : null,
  }));
}

/** Returns whether `query` asks for the Sun, which is never a target. */
export function isSunQuery(query) {
  return toQueryWords(query).some((word) => SUN_WORD_PATTERN.test(word));
}
