import { selectNoteKey } from './labelNote';
import { getSkyObject } from './skyObjects';

test.each([
  ['sun', {}, 'sunWarning'],
  ['jupiter', {}, null],
  ['neptune', {}, 'telescope'],
  ['voyager-1', {}, 'notVisible'],
  ['satellite-25544', { isSunlit: true }, null],
  ['satellite-25544', { isSunlit: false }, 'inShadow'],
])('%s with position %j has the note %s', (objectId, position, expectedKey) => {
  expect(selectNoteKey(getSkyObject(objectId), position)).toBe(expectedKey);
});
