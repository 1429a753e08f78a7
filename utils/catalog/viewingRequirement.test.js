import { getSkyObject } from './skyObjects';
import { getViewingRequirement } from './viewingRequirement';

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
