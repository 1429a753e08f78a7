import { i18n } from './i18n';
import { formatRowRequirement, getRowAlias } from './targetText';
import { getSkyObject } from '../utils/catalog/skyObjects';

test.each([
  ['lostInDaylight', 'eye', 'Lost in daylight'],
  ['inShadow', 'eye', 'In Earth’s shadow'],
  [null, 'eye', 'Naked eye'],
  [null, 'darkSky', 'Dark sky'],
  [null, 'notVisible', 'Not visible'],
])(
  'formatRowRequirement for %p, %p returns "%s"',
  (invisibilityReason, viewingRequirement, expectedText) => {
    expect(formatRowRequirement(i18n.t, { invisibilityReason, viewingRequirement })).toBe(
      expectedText
    );
  }
);

test.each([
  ['m45', null, 'M45'],
  ['m45', 'Seven Sisters', 'Seven Sisters'],
  ['m2', null, null],
  ['ngc5139', null, null],
])('getRowAlias for %s with matchedAlias %p returns %p', (id, matchedAlias, expectedAlias) => {
  expect(getRowAlias({ skyObject: getSkyObject(id), matchedAlias })).toBe(expectedAlias);
});
