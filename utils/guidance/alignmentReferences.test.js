import { selectAlignmentReferences } from './alignmentReferences';
import { createSkyPoint } from '../../tests/support/guidanceRun';

const MOON = { id: 'moon', kind: 'moon', magnitude: -10, azimuthDeg: 90 };
const VENUS = { id: 'venus', kind: 'planet', magnitude: -4.6, azimuthDeg: 60 };
const SIRIUS = { id: 'sirius', kind: 'star', magnitude: -1.4, azimuthDeg: 120 };
const SPICA = { id: 'spica', kind: 'star', magnitude: 1, azimuthDeg: 150 };

/** The Sun is at azimuth 270°. `objects` are at altitude 40° unless they set `altitudeDeg`. */
function selectIds(objects, sunAltitudeDeg, targetId) {
  const candidates = objects.map(({ id, kind, ...position }) => ({
    skyObject: { id, kind },
    position: createSkyPoint({ altitudeDeg: 40, ...position }),
  }));
  const sunPosition = createSkyPoint({ azimuthDeg: 270, altitudeDeg: sunAltitudeDeg });
  return selectAlignmentReferences(candidates, sunPosition, targetId).map(
    ({ skyObject }) => skyObject.id
  );
}

test.each([
  ['the brightest first at night', -30, ['moon', 'venus', 'sirius', 'spica']],
  ['no stars just after sunset', -3, ['moon', 'venus']],
  ['only the Moon by day', 20, ['moon']],
])('lists %s', (_, sunAltitudeDeg, expectedIds) => {
  expect(selectIds([SPICA, SIRIUS, MOON, VENUS], sunAltitudeDeg)).toEqual(expectedIds);
});

test.each([
  ['the Moon 32° from the risen Sun', { ...MOON, azimuthDeg: 270, altitudeDeg: 52 }, 20],
  ['Venus 13° from a Sun at −3°', { ...VENUS, azimuthDeg: 270, altitudeDeg: 10 }, -3],
  ['the Moon at altitude 80°', { ...MOON, altitudeDeg: 80 }, -30],
  ['the Moon at altitude 2°', { ...MOON, altitudeDeg: 2 }, -30],
  ['a star of magnitude 2.5', { ...SPICA, magnitude: 2.5 }, -30],
])('omits %s', (_, object, sunAltitudeDeg) => {
  expect(selectIds([object], sunAltitudeDeg)).toEqual([]);
});

test('omits Sirius within 15° of Venus', () => {
  expect(selectIds([VENUS, { ...SIRIUS, azimuthDeg: 60, altitudeDeg: 54 }], -30)).toEqual([
    'venus',
  ]);
});

test.each([
  ['sirius', 'sirius'],
  ['spica', 'moon'],
])('for the target %s, lists %s first', (targetId, expectedId) => {
  expect(selectIds([SPICA, SIRIUS, MOON], -30, targetId)[0]).toBe(expectedId);
});
