import { i18n } from './i18n';
import { formatRowRequirement, getRowAlias } from './targetText';
import { ISS_ELEMENT } from '../tests/support/cannedOrbitalElements';
import { LONDON } from '../tests/support/observers';
import { computeSunPosition } from '../utils/catalog/objectPosition';
import { getSkyObject, STATION_ID } from '../utils/catalog/skyObjects';
import { createTargetRow } from '../utils/catalog/targetList';
import { createSatellites } from '../utils/satellites/satellites';

const satellites = createSatellites([ISS_ELEMENT]);

test.each([
  ['Venus by day', 'Lost in daylight', 'venus', '2027-01-07T09:00Z'],
  ['the new Moon by day', 'Lost in daylight', 'moon', '2027-01-07T12:00Z'],
  ['the first-quarter Moon by day', 'Naked eye', 'moon', '2027-01-15T15:00Z'],
  ['Saturn below the horizon by day', 'Naked eye', 'saturn', '2027-01-07T09:00Z'],
  ['Voyager 1 by day', 'Not visible', 'voyager-1', '2027-01-07T09:00Z'],
  ['the eclipsed station', 'In Earth’s shadow', STATION_ID, '2027-01-07T00:48:25Z'],
  ['M31 at night', 'Dark sky', 'm31', '2027-01-07T22:00Z'],
])('the requirement of %s is "%s"', (_description, expectedText, id, timeUtc) => {
  const timeMs = Date.parse(timeUtc);
  const row = createTargetRow(getSkyObject(id), { observer: LONDON, timeMs, satellites });
  expect(formatRowRequirement(i18n.t, row, computeSunPosition(LONDON, timeMs))).toBe(expectedText);
});

test.each([
  ['m45', null, 'M45'],
  ['m45', 'Seven Sisters', 'Seven Sisters'],
  ['m2', null, null],
  ['ngc5139', null, null],
])('getRowAlias for %s with matchedAlias %p returns %p', (id, matchedAlias, expectedAlias) => {
  expect(getRowAlias({ skyObject: getSkyObject(id), matchedAlias })).toBe(expectedAlias);
});
