import { computeAlignment, selectAlignmentReferences } from './alignment';
import { createPoseQuaternion, getCameraDirection } from './pose';
import { toDeviceToEnu } from './trueNorth';
import { createSkyPoint } from '../../tests/support/guidanceRun';
import { toEnuDirection } from '../math/direction';
import { computeSeparationDeg } from '../math/vector';

describe('computeAlignment', () => {
  const MOON = { azimuthDeg: 350, altitudeDeg: 35 };

  /** Returns the direction that the app computes from a compass that reads 20° too high. */
  function computeBiasedAim({ azimuthDeg, altitudeDeg }, offsetDeg) {
    const biased = createPoseQuaternion({ azimuthDeg: azimuthDeg + 20, altitudeDeg });
    return getCameraDirection(toDeviceToEnu(biased, offsetDeg));
  }

  function alignOnMoon(truePose, currentOffsetDeg) {
    return computeAlignment({
      cameraDirectionEnu: computeBiasedAim(truePose, currentOffsetDeg),
      referenceDirectionEnu: toEnuDirection(MOON),
      currentOffsetDeg,
    });
  }

  test('removes a 20° compass bias for another target', () => {
    const jupiter = { azimuthDeg: 110, altitudeDeg: 15 };
    const aimEnu = computeBiasedAim(jupiter, alignOnMoon(MOON, 0).offsetDeg);
    expect(computeSeparationDeg(aimEnu, toEnuDirection(jupiter))).toBeLessThan(0.01);
  });

  test('replaces an earlier offset', () => {
    expect(alignOnMoon(MOON, 170).offsetDeg).toBeCloseTo(-20);
  });

  test('accepts an altitude error of 4°', () => {
    expect(alignOnMoon({ ...MOON, altitudeDeg: 39 }, 0).isAccepted).toBe(true);
  });

  test('rejects an altitude error of 6° and keeps the offset', () => {
    expect(alignOnMoon({ ...MOON, altitudeDeg: 29 }, 3)).toEqual({
      isAccepted: false,
      offsetDeg: 3,
    });
  });
});

describe('selectAlignmentReferences', () => {
  const MOON = { id: 'moon', kind: 'moon', magnitude: -10 };
  const VENUS = { id: 'venus', kind: 'planet', magnitude: -4.6 };
  const SIRIUS = { id: 'sirius', kind: 'star', magnitude: -1.4 };
  const SPICA = { id: 'spica', kind: 'star', magnitude: 1 };

  /** The Sun is in the west, and objects are high in the east unless they give a position. */
  function selectIds(objects, sunAltitudeDeg) {
    const candidates = objects.map(({ id, kind, ...position }) => ({
      skyObject: { id, kind },
      position: createSkyPoint({ azimuthDeg: 90, altitudeDeg: 40, ...position }),
    }));
    const sunPosition = createSkyPoint({ azimuthDeg: 270, altitudeDeg: sunAltitudeDeg });
    return selectAlignmentReferences(candidates, sunPosition).map(({ skyObject }) => skyObject.id);
  }

  test.each([
    ['the three brightest at night', -30, ['moon', 'venus', 'sirius']],
    ['no stars just after sunset', -3, ['moon', 'venus']],
    ['only the Moon by day', 20, ['moon']],
  ])('suggests %s', (_, sunAltitudeDeg, expectedIds) => {
    expect(selectIds([SPICA, SIRIUS, MOON, VENUS], sunAltitudeDeg)).toEqual(expectedIds);
  });

  test.each([
    ['the Moon near the Sun', { ...MOON, azimuthDeg: 270, altitudeDeg: 52 }, 20],
    ['a planet in the glow of sunset', { ...VENUS, azimuthDeg: 270, altitudeDeg: 10 }, -3],
    ['an object near the zenith', { ...MOON, altitudeDeg: 80 }, -30],
    ['an object on the horizon', { ...MOON, altitudeDeg: 2 }, -30],
    ['a faint star', { ...SPICA, magnitude: 2.5 }, -30],
    ['a satellite', { id: 'station', kind: 'satellite', magnitude: -3 }, -30],
  ])('omits %s', (_, object, sunAltitudeDeg) => {
    expect(selectIds([object], sunAltitudeDeg)).toEqual([]);
  });
});
