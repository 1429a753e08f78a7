// A term is the form in which a name and a query are compared: lower-case ASCII letters and digits.

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const POSSESSIVE_PATTERN = /['’ʼ]s\b/g;
const LEADING_ARTICLE_PATTERN = /^\s*the\s+(?=\S)/;
const WORD_PATTERN = /[a-z0-9]+/g;
const NON_TERM_PATTERN = /'s\b|[^a-z0-9]/g;

/** Matches a catalogue prefix with the separators and zero padding before its number. */
const CATALOG_PREFIX_PATTERN = /\b(m|messier|ngc|ic|c)[^a-z0-9]*0*(?=\d)/g;

/** Returns the term of a catalogue name: 'orionbelt' for "Orion's Belt". */
export function toNameTerm(name) {
  return name.toLowerCase().replace(NON_TERM_PATTERN, '');
}

/** Returns the term of each word of `query`: `['ngc224', 'bode']` for "NGC 0224, Böde’s". */
export function toQueryWords(query) {
  const text = query
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(LEADING_ARTICLE_PATTERN, '')
    .replace(POSSESSIVE_PATTERN, '')
    .replace(CATALOG_PREFIX_PATTERN, '$1');
  return text.match(WORD_PATTERN) ?? [];
}
