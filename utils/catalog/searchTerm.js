const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** White space and ASCII punctuation, then typographic spaces, dashes and quotation marks. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u02bc\u2000-\u206f]+/g;
const PUNCTUATION_PATTERN = /[^\w ]/;
const LEADING_ARTICLE_PATTERN = /^ ?the /;
const LEADING_ZERO_PATTERN = /([a-z] ?)0+(?=\d)/;

/** A shorter query matches only from the start of a word, so that "iss" does not find Meissa. */
const MIN_INFIX_QUERY_LENGTH = 4;

export const MATCH_RANK = { exact: 0, prefix: 1, infix: 2, none: 3 };

/** `words` has a space before each word, and `letters` has no spaces. */
function createTerm(words) {
  return { words: ' ' + words, letters: words.replaceAll(' ', '') };
}

/** Returns the search term of a catalogue name, which must be ASCII. */
export function toNameTerm(name) {
  const text = name.toLowerCase();
  // The first keystroke converts every name. Few have punctuation, and replacing is slow on Hermes.
  return createTerm(PUNCTUATION_PATTERN.test(text) ? text.replace(SEPARATOR_PATTERN, ' ') : text);
}

/** Returns the search term of typed text, without accents, a leading "the" or zero padding. */
export function toQueryTerm(query) {
  return createTerm(
    query
      .normalize('NFKD')
      .toLowerCase()
      .replace(COMBINING_MARK_PATTERN, '')
      .replace(SEPARATOR_PATTERN, ' ')
      .replace(LEADING_ARTICLE_PATTERN, '')
      .replace(LEADING_ZERO_PATTERN, '$1')
      .trim()
  );
}

/** Returns the MATCH_RANK of `queryTerm` against `nameTerm`. */
export function rankMatch(nameTerm, queryTerm) {
  const matchIndex = nameTerm.letters.indexOf(queryTerm.letters);
  if (matchIndex === -1) return MATCH_RANK.none;
  if (nameTerm.letters === queryTerm.letters) return MATCH_RANK.exact;
  if (matchIndex === 0) return MATCH_RANK.prefix;
  const isSpecific =
    queryTerm.letters.length >= MIN_INFIX_QUERY_LENGTH || nameTerm.words.includes(queryTerm.words);
  return isSpecific ? MATCH_RANK.infix : MATCH_RANK.none;
}
