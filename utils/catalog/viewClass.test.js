import { getViewClass } from './viewClass';

test.each([
  [6, 'eye'],
  [6.01, 'binoculars'],
  [9, 'binoculars'],
  [9.01, 'telescope'],
])('classifies magnitude %d as %s', (magnitude, expectedClass) => {
  expect(getViewClass(magnitude)).toBe(expectedClass);
});
