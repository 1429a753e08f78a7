import * as v from 'valibot';

/** Increment this and add a migration when a schema change would reject stored values. */
const FORMAT_VERSION = 1;

/** The start of a list item. It cannot occur within a JSON string, where quotes are escaped. */
const ITEM_PREFIX = '{"id":';

function parseJson(text, schema) {
  return v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
}

/** Returns the storage key of the store called `name`. */
export function getStorageKey(name) {
  return `upyonder:${name}`;
}

/** Returns the text to store for `value`. */
export function encodeStoredValue(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns the value in `text`, or `undefined` if its syntax, version or schema is invalid. */
export function decodeStoredValue(text, schema) {
  const result = parseJson(text, v.object({ version: v.literal(FORMAT_VERSION), value: schema }));
  return result.success ? result.output.value : undefined;
}

/** Returns the object at the start of `text` if it is valid for `schema`, otherwise null. */
function parseLeadingObject(text, schema) {
  // A closing brace can also be part of a string, so each one is tried as the end of the object.
  for (let index = text.indexOf('}'); index !== -1; index = text.indexOf('}', index + 1)) {
    const result = parseJson(text.slice(0, index + 1), schema);
    if (result.success) return result.output;
  }
  return null;
}

/**
 * Returns the items of a corrupt stored list that are valid for `itemSchema`. Each item is parsed
 * separately, so a syntax error in one affects no other. An item's first key must be `id`.
 */
export function recoverListItems(text, itemSchema) {
  return text
    .split(ITEM_PREFIX)
    .slice(1)
    .map((itemText) => parseLeadingObject(ITEM_PREFIX + itemText, itemSchema))
    .filter((item) => item !== null);
}
