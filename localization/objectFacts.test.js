import { i18n } from './i18n';
import { formatObjectFacts } from './objectFacts';
import { LONDON } from '../tests/support/observers';
import { computeObjectDetails } from '../utils/catalog/objectDetails';
import { getSkyObject } from '../utils/catalog/skyObjects';

const POLARIS_ID = 'hip-11767';
const SIRIUS_ID = 'hip-32349';

function formatFactsAt(objectId, timeUtc) {
  const conditions = { observer: LONDON, timeMs: Date.parse(timeUtc) };
  const details = computeObjectDetails(getSkyObject(objectId), conditions);
  return formatObjectFacts(i18n.t, details, String);
}

test('the first fact of Sirius is its light age as a sentence', () => {
  const [firstFact] = Object.values(formatFactsAt(SIRIUS_ID, '2027-01-07T22:00Z'));
  expect(firstFact).toBe('This light left Sirius 8.6 years ago.');
});

test('an azimuth that rounds to 360.0° reads 0.0°', () => {
  expect(formatFactsAt(POLARIS_ID, '2027-01-07T20:05Z').azimuth).toBe('0.0° N');
});

test.each([
  ['eclipse', 'Total: all in Earth’s shadow'],
  ['magnitude', 'Dimmed by the eclipse'],
])("the Moon's %s fact during the total eclipse of 2028-12-31 is '%s'", (labelKey, expected) => {
  expect(formatFactsAt('moon', '2028-12-31T16:52Z')[labelKey]).toBe(expected);
});

test.each([
  ['constellation-ori', 'brightestStar', 'Rigel'],
  ['constellation-ori', 'alias', 'Hunter'],
  ['constellation-ori', 'magnitude', undefined],
  ['constellation-cnc', 'viewClass', 'Naked eye, in a dark sky'],
  ['m31', 'viewClass', 'Naked eye, in a dark sky'],
  ['m45', 'viewClass', 'Naked eye'],
  ['m92', 'viewClass', 'Binoculars'],
  ['asterism-big-dipper', 'size', '26° across'],
  ['asterism-big-dipper', 'constellation', 'Ursa Major'],
  ['asterism-summer-triangle', 'constellation', 'Lyra, Aquila, Cygnus'],
])('for %s, the %s fact is %p', (objectId, labelKey, expected) => {
  expect(formatFactsAt(objectId, '2027-01-07T22:00Z')[labelKey]).toBe(expected);
});

test('a radiant has no magnitude fact', () => {
  expect(formatFactsAt('radiant-geminids', '2029-12-14T02:00Z')).not.toHaveProperty('magnitude');
});
