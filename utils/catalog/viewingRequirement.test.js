import { computeSunPosition } from './objectPosition';
import { getSkyObject, STATION_ID } from './skyObjects';
import { createTargetRow } from './targetList';
import { getRowInvisibilityReason, getViewingRequirement } from './viewingRequirement';
import { ISS_ELEMENT } from '../../tests/support/cannedOrbitalElements';
import { LONDON } from '../../tests/support/observers';
import { createSatellites } from '../satellites/satellites';

test.each([
  ['Jupiter', 'eye', 'jupiter'],
  ['Polaris', 'eye', 'hip-11767'],
  ['the Pleiades', 'eye', 'm45'],
  ['Orion', 'eye', 'constellation-ori'],
  ['the Christmas Tree Cluster', 'darkSky', 'ngc2264'],
  ['the Andromeda Galaxy', 'darkSky', 'm31'],
  ['the Large Magellanic Cloud', 'darkSky', 'lmc'],
  ['the Coalsack', 'darkSky', 'c99'],
  ['Cancer', 'darkSky', 'constellation-cnc'],
  ['a star of magnitude 5.5', 'darkSky', 'hip-107'],
  ['Uranus', 'binoculars', 'uranus'],
  ['the Ring Nebula', 'telescope', 'm57'],
  ['Voyager 1', 'notVisible', 'voyager-1'],
])("the viewing requirement of %s is '%s'", (_name, expectedRequirement, id) => {
  expect(getViewingRequirement(getSkyObject(id))).toBe(expectedRequirement);
});

test.each([
  ['Venus by day', 'lostInDaylight', 'venus', '2027-01-07T09:00Z'],
  ['the new Moon by day', 'lostInDaylight', 'moon', '2027-01-07T12:00Z'],
  ['the first-quarter Moon by day', null, 'moon', '2027-01-15T15:00Z'],
  ['Saturn below the horizon by day', null, 'saturn', '2027-01-07T09:00Z'],
  ['Voyager 1 by day', null, 'voyager-1', '2027-01-07T09:00Z'],
  ['the eclipsed station', 'inShadow', STATION_ID, '2027-01-07T00:48:25Z'],
  ['M31 at night', null, 'm31', '2027-01-07T22:00Z'],
])('getRowInvisibilityReason for %s returns %p', (_description, expectedReason, id, timeUtc) => {
  const timeMs = Date.parse(timeUtc);
  const satellites = createSatellites([ISS_ELEMENT]);
  const row = createTargetRow(getSkyObject(id), { observer: LONDON, timeMs, satellites });
  expect(getRowInvisibilityReason(row, computeSunPosition(LONDON, timeMs))).toBe(expectedReason);
});
