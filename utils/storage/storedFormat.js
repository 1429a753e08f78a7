import * as v from 'valibot';

/** A change to any stored schema that old values fail needs a new version and a migration here. */
const FORMAT_VERSION = 1;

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

/** Matches a JSON object that starts with a key and contains no other object. */
const INNERMOST_OBJECT_PATTERN = /\{(?=")(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

/** Returns the intact items of a damaged stored list. An item must contain no nested object. */
export function recoverListItems(text, itemSchema) {
  return (text.match(INNERMOST_OBJECT_PATTERN) ?? [])
    .map((itemText) => parseJson(itemText, itemSchema))
    .filter((result) => result.success)
    .map((result) => result.output);
}
