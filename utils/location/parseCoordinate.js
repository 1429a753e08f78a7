import { COORDINATE_LIMITS_DEG } from './observer';

const HEMISPHERE_SIGNS = { lat: { n: 1, s: -1 }, lon: { e: 1, w: -1 } };

/** Longer text is not a coordinate, and is rejected before any pattern runs on it. */
const MAX_TEXT_LENGTH = 64;

const HEMISPHERE = '(north|south|east|west|[nsew])?';
const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const SECONDS = `(?:(?: ?' ?| |:)${NUMBER} ?"?| ?')?`;
const MINUTES_AND_SECONDS = `(?:(?: ?° ?| |:)${NUMBER}${SECONDS}| ?°)?`;
const COORDINATE_PATTERN = new RegExp(
  `^${HEMISPHERE} ?([+-])? ?${NUMBER}${MINUTES_AND_SECONDS} ?${HEMISPHERE}$`
);

/** Maps the characters that keyboards and pasted text produce to those of COORDINATE_PATTERN. */
function normalizeText(text) {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/deg(rees?)?/, '°')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/,\s*$/, '')
    .replace(/,/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Only the last part may have a fraction, and minutes and seconds are below 60. */
function isValidSexagesimal(parts) {
  return (
    parts.slice(0, -1).every((part) => !part.includes('.')) &&
    parts.slice(1).every((part) => Number(part) < 60)
  );
}

/**
 * Reads decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere.
 *
 * @param axis 'lat' or 'lon'
 * @returns `{ valueDeg }`, or `{ error }`: 'empty', 'notANumber', 'wrongHemisphere',
 *   'signAndHemisphere' or 'outOfRange'
 */
export function validateCoordinate(text, axis) {
  if (text.trim().length > MAX_TEXT_LENGTH) return { error: 'notANumber' };
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: 'empty' };

  const match = COORDINATE_PATTERN.exec(normalizedText);
  if (!match) return { error: 'notANumber' };
  const [, prefix, signText, degrees, minutes, seconds, suffix] = match;
  const parts = [degrees, minutes, seconds].filter(Boolean);
  if ((prefix && suffix) || !isValidSexagesimal(parts)) return { error: 'notANumber' };

  const hemisphere = (prefix ?? suffix)?.[0];
  const hemisphereSign = HEMISPHERE_SIGNS[axis][hemisphere];
  const typedSign = { '+': 1, '-': -1 }[signText];
  if (hemisphere && !hemisphereSign) return { error: 'wrongHemisphere' };
  if (hemisphere && typedSign && typedSign !== hemisphereSign) {
    return { error: 'signAndHemisphere' };
  }

  const magnitudeDeg = parts.reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  if (magnitudeDeg > COORDINATE_LIMITS_DEG[axis]) return { error: 'outOfRange' };
  // Adding 0 turns a negative zero into zero.
  return { valueDeg: (hemisphereSign ?? typedSign ?? 1) * magnitudeDeg + 0 };
}

/** Returns the degrees that `text` states for `axis` ('lat' or 'lon'), or null if it is invalid. */
export function parseCoordinate(text, axis) {
  return validateCoordinate(text, axis).valueDeg ?? null;
}
