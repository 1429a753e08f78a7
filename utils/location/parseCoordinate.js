import { normalizeCoordinateText } from './normalizeCoordinateText';
import { COORDINATE_LIMITS_DEG } from './observer';

/** Longer text is rejected before any regular expression runs on it. */
const MAX_TEXT_LENGTH = 128;

const SIGNS_BY_TEXT = { '+': 1, '-': -1 };
const HEMISPHERES = {
  N: { axis: 'lat', sign: 1 },
  S: { axis: 'lat', sign: -1 },
  E: { axis: 'lon', sign: 1 },
  W: { axis: 'lon', sign: -1 },
};

const LABEL_SUBPATTERN = '(?:(lat|latitude|lon|long|longitude|lng) ?[:=]? ?)?';
const HEMISPHERE_SUBPATTERN = '(north|south|east|west|[nsew])?';
const NUMBER_SUBPATTERN = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const SECONDS_SUBPATTERN = `(?:(?: ?' ?| |:)${NUMBER_SUBPATTERN} ?"?| ?')?`;
const MINUTES_SUBPATTERN = `(?:(?: ?° ?| |:)${NUMBER_SUBPATTERN}${SECONDS_SUBPATTERN}| ?°)?`;
/** Captures the label, hemisphere prefix, sign, degrees, minutes, seconds and hemisphere suffix. */
const ANGLE_PATTERN = new RegExp(
  `^${LABEL_SUBPATTERN}${HEMISPHERE_SUBPATTERN} ?([+-])? ?` +
    `${NUMBER_SUBPATTERN}${MINUTES_SUBPATTERN} ?${HEMISPHERE_SUBPATTERN}$`,
  'i'
);

/**
 * Matches punctuation other than the first decimal comma of "52,52 13,40", a space, or the empty
 * string after the N of "51.5N0.1W".
 */
const PAIR_SEPARATOR_PATTERN = / ?[,;/](?!\d+ \d+,) ?| |(?<=[ns])(?=\d.*[ew]$)/gi;

function getLabelAxis(label) {
  return /^lat/i.test(label) ? 'lat' : 'lon';
}

/** Returns `{ magnitudeDeg }` for the texts of degrees, minutes and seconds, or `{ error }`. */
function sumSexagesimalParts(partTexts) {
  const hasNonFinalFraction = partTexts.slice(0, -1).some((partText) => /[.,]/.test(partText));
  if (hasNonFinalFraction) return { error: 'notANumber' };
  const [degrees, minutes = 0, seconds = 0] = partTexts.map((partText) =>
    Number(partText.replace(',', '.'))
  );
  if (minutes >= 60 || seconds >= 60) return { error: 'minutesOutOfRange' };
  return { magnitudeDeg: degrees + minutes / 60 + seconds / 3600 };
}

/**
 * Returns `{ valueDeg, axis }` or `{ error }`. `axis` is undefined unless `normalizedText` has a
 * label or a hemisphere.
 */
function parseAngle(normalizedText) {
  const match = ANGLE_PATTERN.exec(normalizedText);
  if (!match) return { error: 'notANumber' };
  const [, label, prefix, signText, degrees, minutes, seconds, suffix] = match;
  if (prefix && suffix) return { error: 'notANumber' };

  const { magnitudeDeg, error } = sumSexagesimalParts([degrees, minutes, seconds].filter(Boolean));
  if (error) return { error };
  // In "51 30 26s" the suffix can mean seconds or south.
  if (suffix === 's' && seconds && !/["-]/.test(normalizedText)) {
    return { error: 'ambiguousSuffix' };
  }

  const hemisphere = HEMISPHERES[(prefix ?? suffix)?.[0].toUpperCase()];
  const typedSign = SIGNS_BY_TEXT[signText];
  const sign = typedSign ?? hemisphere?.sign ?? 1;
  const axis = label ? getLabelAxis(label) : hemisphere?.axis;
  if (hemisphere && hemisphere.axis !== axis) return { error: 'wrongHemisphere' };
  if (hemisphere && hemisphere.sign !== sign) return { error: 'signAndHemisphere' };
  // Adding 0 converts -0 to 0.
  return { valueDeg: sign * magnitudeDeg + 0, axis };
}

/**
 * Parses decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere.
 *
 * @param axis 'lat' or 'lon'
 * @returns `{ valueDeg }`, or `{ error }`: 'empty', 'notANumber', 'minutesOutOfRange',
 *   'ambiguousSuffix', 'wrongHemisphere', 'signAndHemisphere' or 'outOfRange'
 */
export function validateCoordinate(text, axis) {
  if (text.trim().length > MAX_TEXT_LENGTH) return { error: 'notANumber' };
  const normalizedText = normalizeCoordinateText(text);
  if (normalizedText === '') return { error: 'empty' };

  const angle = parseAngle(normalizedText);
  if (angle.error) return { error: angle.error };
  if (angle.axis && angle.axis !== axis) return { error: 'wrongHemisphere' };
  if (Math.abs(angle.valueDeg) > COORDINATE_LIMITS_DEG[axis]) return { error: 'outOfRange' };
  return { valueDeg: angle.valueDeg };
}

/** Returns the degrees that `text` states for `axis` ('lat' or 'lon'), or null if it is invalid. */
export function parseCoordinate(text, axis) {
  return validateCoordinate(text, axis).valueDeg ?? null;
}

/** Returns the texts as `{ lat, lon }`, or null. Longitude is first only if both have `axis`. */
function assignAxes(firstText, secondText) {
  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  if (first.error || second.error) return null;
  if (first.axis === 'lon' && second.axis === 'lat') return { lat: secondText, lon: firstText };
  if (first.axis === 'lon' || second.axis === 'lat') return null;
  return { lat: firstText, lon: secondText };
}

/**
 * Splits `text` that holds both coordinates into the texts `{ lat, lon }`, without checking their
 * range. Returns null if `text` is one coordinate, such as "52,52", or has no unique split.
 */
export function splitCoordinatePair(text) {
  if (text.trim().length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizeCoordinateText(text);
  if (parseAngle(normalizedText).error !== 'notANumber') return null;

  const pairs = [];
  for (const separator of normalizedText.matchAll(PAIR_SEPARATOR_PATTERN)) {
    const firstText = normalizedText.slice(0, separator.index);
    const secondText = normalizedText.slice(separator.index + separator[0].length);
    const pair = assignAxes(firstText, secondText);
    if (pair) pairs.push(pair);
  }
  return pairs.length === 1 ? pairs[0] : null;
}
