import { hasCompleteLastRecord, parseOrbitalElements } from './orbitalElements';
import { formatCannedGroup } from '../../dev/fakes/cannedOrbitalData';
import reference from '../../tests/fixtures/satellite-passes.json';

const FETCHED_AT = '2027-01-03T00:00:00.000Z';
const STATIONS_TEXT = formatCannedGroup('stations');
const { line1, line2 } = reference.tle;

function parseNoradIds(text) {
  return parseOrbitalElements(text, 'stations', FETCHED_AT).map(({ noradId }) => noradId);
}

test('parses every field of a record', () => {
  expect(parseOrbitalElements(STATIONS_TEXT, 'stations', FETCHED_AT)[0]).toEqual({
    noradId: 25544,
    name: 'ISS (ZARYA)',
    epoch: '2027-01-02T10:32:22.233Z',
    line1,
    line2,
    group: 'stations',
    fetchedAt: FETCHED_AT,
  });
});

test('accepts LF line endings without a final newline', () => {
  const text = STATIONS_TEXT.replaceAll('\r', '').trim();
  expect(parseNoradIds(text)).toEqual([25544, 48274, 49044, 66515]);
});

test.each([
  ['a wrong checksum', '51.6330', '51.6331'],
  ['a letter in a numeric field', '0006275', 'x006275'],
  ['different catalogue numbers', '2 25544', '2 25454'],
  ['no line 1', line1, ''],
  ['no line 2', line2, ''],
])('skips only the record with %s', (_description, original, replacement) => {
  expect(parseNoradIds(STATIONS_TEXT.replace(original, replacement))).toEqual([
    48274, 49044, 66515,
  ]);
});

test.each(['', 'No GP data found', '<html>\n<body>\nForbidden\n</body>\n</html>'])(
  'throws for %j',
  (text) => {
    expect(() => parseNoradIds(text)).toThrow('No valid TLE record for group=stations');
  }
);

test.each([
  ['a complete response', true, STATIONS_TEXT],
  ['a response truncated in a name', false, `${STATIONS_TEXT}ISS (ZA`],
  ['a response truncated after line 1', false, `${STATIONS_TEXT}ISS\r\n${line1}\r\n`],
  ['a response truncated in line 2', false, STATIONS_TEXT.trim().slice(0, -1)],
])('hasCompleteLastRecord for %s is %p', (_description, expected, text) => {
  expect(hasCompleteLastRecord(text)).toBe(expected);
});
