import { geoGnomonic } from 'd3-geo';
import * as fc from 'fast-check';

import { createDirectionGrid, projectGrid } from './directionGrid';
import { computeHorizonLine } from './horizonLine';
import { isInViewport, projectPoint } from './projectPoint';
import { createSegments, projectSegments } from './projectSegments';
import { createViewport, toScreenRadiusPt } from './viewport';
import { CONSTELLATION_LINES } from '../catalog/constellations';
import { STAR_CATALOG } from '../catalog/starCatalog';
import { toEnuDirection } from '../math/direction';
import { transposeMatrix } from '../math/matrix';
import { createPoseMatrix } from '../orientation/pose';

const VIEWPORT = createViewport({ width: 390, height: 844 });
const STAR_DIRECTIONS = STAR_CATALOG.directionsJ2000;

const createAngleArbitrary = (limitDeg) => fc.integer({ min: -limitDeg, max: limitDeg });
const POSE_ARBITRARY = fc.record({
  azimuthDeg: createAngleArbitrary(180),
  altitudeDeg: createAngleArbitrary(90),
  rollDeg: createAngleArbitrary(180),
});

const toEnuToDevice = (pose) => transposeMatrix(createPoseMatrix(pose));
const packDirections = (...positions) =>
  positions.flatMap((position) => Object.values(toEnuDirection(position)));

function getStarDirection(index) {
  const [x, y, z] = STAR_DIRECTIONS.slice(3 * index, 3 * index + 3);
  return { x, y, z };
}

test('a 390 × 844 view spans 34.2° by 67.3°', () => {
  expect(toScreenRadiusPt(34.2 / 2, VIEWPORT)).toBeCloseTo(195, 0);
  expect(toScreenRadiusPt(67.3 / 2, VIEWPORT)).toBeCloseTo(422, 0);
});

test('a direction projects as in the gnomonic projection of d3-geo', () => {
  fc.assert(
    fc.property(
      POSE_ARBITRARY,
      createAngleArbitrary(10),
      createAngleArbitrary(10),
      (pose, rightDeg, upDeg) => {
        const position = {
          azimuthDeg: pose.azimuthDeg + rightDeg,
          altitudeDeg: pose.altitudeDeg + upDeg,
        };
        const [expectedX, expectedY] = geoGnomonic()
          .rotate([-pose.azimuthDeg, -pose.altitudeDeg, pose.rollDeg])
          .scale(VIEWPORT.focalLengthPt)
          .translate([195, 422])([position.azimuthDeg, position.altitudeDeg]);
        const expected = { x: expect.closeTo(expectedX), y: expect.closeTo(expectedY) };
        const grid = createDirectionGrid(packDirections(position));
        expect(projectGrid(grid, toEnuToDevice(pose), VIEWPORT)).toMatchObject([expected]);
        expect(projectPoint(toEnuDirection(position), toEnuToDevice(pose), VIEWPORT)).toEqual(
          expected
        );
      }
    )
  );
});

test('projectGrid omits a direction behind the camera', () => {
  const directions = packDirections({ azimuthDeg: 180, altitudeDeg: 0 });
  expect(
    projectGrid(
      createDirectionGrid(directions),
      toEnuToDevice({ azimuthDeg: 0, altitudeDeg: 0 }),
      VIEWPORT
    )
  ).toEqual([]);
});

test('culling omits no star that is in the viewport', () => {
  fc.assert(
    fc.property(POSE_ARBITRARY, (pose) => {
      const toDevice = toEnuToDevice(pose);
      const expectedIndices = [...STAR_CATALOG.magnitudes.keys()].filter((index) =>
        isInViewport(projectPoint(getStarDirection(index), toDevice, VIEWPORT), VIEWPORT)
      );
      expect(
        projectGrid(createDirectionGrid(STAR_DIRECTIONS), toDevice, VIEWPORT)
          .map(({ index }) => index)
          .sort((first, second) => first - second)
      ).toEqual(expectedIndices);
    }),
    { numRuns: 30 }
  );
});

describe('projectSegments', () => {
  test('keeps every constellation segment whose start is in the viewport', () => {
    const segments = createSegments(STAR_DIRECTIONS, CONSTELLATION_LINES);
    fc.assert(
      fc.property(POSE_ARBITRARY, (pose) => {
        const toDevice = toEnuToDevice(pose);
        const expectedStarts = segments
          .map(({ start }) => projectPoint(start, toDevice, VIEWPORT))
          .filter((point) => point && point.x > 0 && point.x < 390 && point.y > 0 && point.y < 844);
        const starts = projectSegments(segments, toDevice, VIEWPORT).map(({ start }) => start);
        expect(starts).toEqual(expect.arrayContaining(expectedStarts));
      }),
      { numRuns: 30 }
    );
  });

  test('keeps a segment that crosses the viewport with both ends outside it', () => {
    const directions = packDirections(
      { azimuthDeg: 5, altitudeDeg: 36 },
      { azimuthDeg: 20, altitudeDeg: 22 }
    );
    expect(
      projectSegments(
        createSegments(directions, [0, 1]),
        toEnuToDevice({ azimuthDeg: 0, altitudeDeg: 0 }),
        VIEWPORT
      )
    ).toHaveLength(1);
  });
});

describe('computeHorizonLine', () => {
  test('altitude 45° with roll 30° gives offsetPt = focalLengthPt, rollRad = −π/6', () => {
    const deviceToEnu = createPoseMatrix({ azimuthDeg: 70, altitudeDeg: 45, rollDeg: 30 });
    expect(computeHorizonLine(deviceToEnu, VIEWPORT, 5000)).toEqual({
      offsetPt: expect.closeTo(VIEWPORT.focalLengthPt),
      rollRad: expect.closeTo(-Math.PI / 6),
    });
  });

  test.each([
    [90, 5000],
    [-90, -5000],
  ])('altitude %d° gives the limit offsetPt = %d', (altitudeDeg, expectedPt) => {
    expect(
      computeHorizonLine(createPoseMatrix({ azimuthDeg: 0, altitudeDeg }), VIEWPORT, 5000).offsetPt
    ).toBe(expectedPt);
  });
});
