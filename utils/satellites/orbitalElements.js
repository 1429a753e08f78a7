import { DAY_MS } from '../math/duration';

const LINE_LENGTH = 69;
/** Captures the catalogue number, the epoch's two-digit year and its fractional day of the year. */
const LINE_1_PATTERN = /^1 ([ \d]{4}\d). .{8} (\d\d)([ \d]{2}\d\.\d{8}) [ \d.+-]{35}\d$/;
const LINE_2_PATTERN = /^2 ([ \d]{4}\d) [ \d.]{60}\d$/;
/** Two-digit years from 57 are 1957–1999, and lower ones are 2000–2056. */
const TLE_PIVOT_YEAR = 57;

function splitLines(text) {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** The last digit of `line` is the sum of the others modulo 10, where a minus sign counts as 1. */
function hasValidChecksum(line) {
  let sum = 0;
  for (let index = 0; index < LINE_LENGTH - 1; index++) {
    sum += line[index] === '-' ? 1 : Number(line[index]) || 0;
  }
  return sum % 10 === Number(line[LINE_LENGTH - 1]);
}

function formatEpoch(twoDigitYear, dayOfYear) {
  const year = twoDigitYear + (twoDigitYear < TLE_PIVOT_YEAR ? 2000 : 1900);
  return new Date(Date.UTC(year, 0, 1) + Math.round((dayOfYear - 1) * DAY_MS)).toISOString();
}

function parseElementLines(line1, line2) {
  const match1 = LINE_1_PATTERN.exec(line1);
  const match2 = LINE_2_PATTERN.exec(line2);
  if (!match1 || !match2 || match1[1] !== match2[1]) return null;
  if (!hasValidChecksum(line1) || !hasValidChecksum(line2)) return null;
  const [noradId, twoDigitYear, dayOfYear] = match1.slice(1).map(Number);
  return { noradId, epoch: formatEpoch(twoDigitYear, dayOfYear), line1, line2 };
}

/**
 * Tests whether `text` ends with a full-length TLE line 2, which a truncated response does not. The
 * fields are not validated, so a catalogue number such as A0057 or 100057 is accepted.
 */
export function hasCompleteLastRecord(text) {
  const lastLine = splitLines(text).pop() ?? '';
  return lastLine.startsWith('2 ') && lastLine.length >= LINE_LENGTH;
}

/**
 * Parses three-line TLE records into `{ noradId, name, epoch, line1, line2, group, fetchedAt }`,
 * where `epoch` and `fetchedAt` are ISO strings. Skips a record that is malformed or has a
 * catalogue number over 99999.
 *
 * @throws {Error} If `text` holds no valid record.
 */
export function parseOrbitalElements(text, group, fetchedAt) {
  const lines = splitLines(text);
  const elements = [];
  for (let index = 0; index + 2 < lines.length; index++) {
    const fields = parseElementLines(lines[index + 1], lines[index + 2]);
    if (fields) elements.push({ ...fields, name: lines[index], group, fetchedAt });
  }
  if (elements.length === 0) {
    throw new Error(`No valid TLE record for group=${group} in text of length ${text.length}`);
  }
  return elements;
}
