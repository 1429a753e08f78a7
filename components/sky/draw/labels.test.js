import { DefineStar, Equator, Horizon, Observer } from 'astronomy-engine';

import { drawSky } from './drawSky';
import { findTappedObjectId } from './findTappedObjectId';
import { createCountingSkia } from '../../../scripts/benchmark/countingSkia';
import {
  createSimulatedSensor,
  SENSOR_PROFILES,
} from '../../../scripts/benchmark/guidance/simulatedSensor';
import { createRandom } from '../../../scripts/benchmark/random';
import { listOverlappingBoxes } from '../../../tests/support/boxOverlap';
import { LONDON } from '../../../tests/support/observers';
import { createStyle } from '../../../tests/support/skyFrame';
import { getSkyObject, MOON_AND_PLANETS } from '../../../utils/catalog/skyObjects';
import { getStar, STAR_CATALOG } from '../../../utils/catalog/starCatalog';
import { EMPTY_OVERLAY } from '../../../utils/guidance/overlay';
import { toEnuDirection } from '../../../utils/math/direction';
import { createPoseMatrix, createPoseQuaternion } from '../../../utils/orientation/pose';
import { createViewport } from '../../../utils/projection/viewport';
import { computeScene } from '../../../utils/scene';

const LARGE_SCREEN = {
  viewport: createViewport({ width: 390, height: 844 }),
  clearArea: { left: 0, top: 95, right: 390, bottom: 740 },
  controlBoxes: [{ left: 334, top: 684, right: 390, bottom: 740 }],
};
const SMALL_SCREEN = {
  viewport: createViewport({ width: 320, height: 568 }),
  clearArea: { left: 0, top: 68, right: 320, bottom: 490 },
  controlBoxes: [{ left: 264, top: 434, right: 320, bottom: 490 }],
};
const STYLE = createStyle();
const { canvas: STUB_CANVAS } = createCountingSkia();

const DEFAULT_SKY = { observer: LONDON, timeMs: Date.parse('2027-01-07T22:00Z') };
const SIRIUS = getSkyObject('hip-32349');

/** Omits the fainter star of a pair that the eye sees as one light, whose label is ''. */
const BRIGHT_STARS = [...STAR_CATALOG.magnitudes.keys()]
  .filter((index) => STAR_CATALOG.magnitudes[index] <= 2.5 && STAR_CATALOG.labels[index])
  .map(getStar);

/** Returns `{ altitudeDeg, azimuthDeg }` of `skyObject`, by Astronomy Engine. */
function computeExpectedPose({ name, raDeg, decDeg }, { observer, timeMs }) {
  if (raDeg !== null) DefineStar('Star1', raDeg / 15, decDeg, 1000);
  const date = new Date(timeMs);
  const site = new Observer(observer.lat, observer.lon, 0);
  const { ra, dec } = Equator(raDeg === null ? name : 'Star1', date, site, true, true);
  const { altitude, azimuth } = Horizon(date, site, ra, dec);
  return { altitudeDeg: altitude, azimuthDeg: azimuth };
}

/** Draws a frame for each of `orientations`, and returns the input of `drawSky` after each. */
function drawFrames(sky, orientations, overrides) {
  const scene = computeScene({ ...sky, satellites: [] });
  let input = {
    ...LARGE_SCREEN,
    style: STYLE,
    scene,
    sceneAgeMs: 0,
    overlay: null,
    previousLabels: [],
    ...overrides,
  };
  return orientations.map((deviceToEnu) => {
    const previousLabels = drawSky(STUB_CANVAS, { ...input, deviceToEnu });
    input = { ...input, deviceToEnu, previousLabels };
    return input;
  });
}

function drawCenteredFrame(skyObject, overrides, sky = DEFAULT_SKY) {
  return drawFrames(sky, [createPoseMatrix(computeExpectedPose(skyObject, sky))], overrides)[0];
}

const listLabelIds = ({ previousLabels }) => previousLabels.map((label) => label.candidate.id);

function tapCenter(frameInput) {
  const { centerX, centerY } = frameInput.viewport;
  return findTappedObjectId(frameInput, { x: centerX, y: centerY });
}

function createRandomSky(random) {
  return {
    observer: { lat: 160 * random() - 80, lon: 360 * random() - 180, elevationM: 0 },
    timeMs: Date.UTC(2020, 0, 1, Math.floor(30 * 365 * 24 * random())),
  };
}

describe.each([
  ['390 × 844', LARGE_SCREEN],
  ['320 × 568', SMALL_SCREEN],
])('at %s', (_size, screen) => {
  describe('after an approach with a random location, time, roll and direction', () => {
    const random = createRandom(screen.viewport.width);
    const skyObjects = [...BRIGHT_STARS, ...Array(5).fill(MOON_AND_PLANETS).flat()];
    let cases;

    beforeAll(() => {
      cases = skyObjects.map((skyObject) => {
        const sky = createRandomSky(random);
        const { azimuthDeg, altitudeDeg } = computeExpectedPose(skyObject, sky);
        const rollDeg = 360 * random();
        const approachRad = 2 * Math.PI * random();
        const orientations = [15, 4, 1.5, 0].map((distanceDeg) =>
          createPoseMatrix({
            azimuthDeg: azimuthDeg + distanceDeg * Math.cos(approachRad),
            altitudeDeg: altitudeDeg + distanceDeg * Math.sin(approachRad),
            rollDeg,
          })
        );
        return { id: skyObject.id, frameInput: drawFrames(sky, orientations, screen).at(-1) };
      });
    });

    test('the centered Moon, planet or star to magnitude 2.5 is labelled', () => {
      const failures = cases.filter(({ id, frameInput }) => !listLabelIds(frameInput).includes(id));
      expect(failures.map(({ id }) => id)).toEqual([]);
    });

    test('a tap on the screen center selects the centered object', () => {
      expect(cases.map(({ frameInput }) => tapCenter(frameInput))).toEqual(
        cases.map(({ id }) => id)
      );
    });

    test('no label overlaps another label or a control', () => {
      const overlappingBoxes = cases.flatMap(({ frameInput }) =>
        listOverlappingBoxes([...frameInput.previousLabels, ...screen.controlBoxes])
      );
      expect(overlappingBoxes).toEqual([]);
    });
  });

  describe.each([
    ['Alnilam', 'hip-26311', '2027-01-07T22:00Z', LONDON],
    ['Hadar', 'hip-68702', '2027-06-15T11:00Z', { lat: -33.9, lon: 151.2, elevationM: 0 }],
    ['Castor', 'hip-36850', '2027-01-08T05:00Z', LONDON],
    ['Jupiter, 2° from the Moon,', 'jupiter', '2027-01-23T20:00Z', LONDON],
    ['Mercury, 4° from the Sun,', 'mercury', '2027-01-07T22:00Z', LONDON],
  ])('%s at the center', (_name, id, timeUtc, observer) => {
    const sky = { observer, timeMs: Date.parse(timeUtc) };

    test('is labelled', () => {
      expect(listLabelIds(drawCenteredFrame(getSkyObject(id), screen, sky))).toContain(id);
    });

    test('is selected by a tap', () => {
      expect(tapCenter(drawCenteredFrame(getSkyObject(id), screen, sky))).toBe(id);
    });
  });

  test('the risen Sun beside the Moon and Mercury is labelled from every azimuth within 15°', () => {
    const sky = { observer: LONDON, timeMs: Date.parse('2027-01-07T12:00Z') };
    const azimuthsDeg = Array.from({ length: 30 }, (_value, index) => 164 + index);
    const unlabelledAzimuthsDeg = azimuthsDeg.filter((azimuthDeg) => {
      const [frameInput] = drawFrames(
        sky,
        [createPoseMatrix({ azimuthDeg, altitudeDeg: 15 })],
        screen
      );
      return !listLabelIds(frameInput).includes('sun');
    });
    expect(unlabelledAzimuthsDeg).toEqual([]);
  });

  test('under sensor noise at rest, no label changes its visibility or side twice in 1 s', () => {
    const random = createRandom(1);
    for (let skyIndex = 0; skyIndex < 10; skyIndex++) {
      const measureOrientation = createSimulatedSensor(SENSOR_PROFILES.gyroscope, random);
      const pose = {
        azimuthDeg: 360 * random(),
        altitudeDeg: 80 * random(),
        rollDeg: 360 * random(),
      };
      // The first 60 samples settle the filter. Every third of the next 60 is drawn.
      const orientations = Array.from({ length: 120 }, (_value, index) =>
        measureOrientation(createPoseQuaternion(pose), (index * 1000) / 60)
      ).filter((_orientation, index) => index >= 60 && index % 3 === 0);
      const frameInputs = drawFrames(createRandomSky(random), orientations, screen);

      const flickeringIds = [...new Set(frameInputs.flatMap(listLabelIds))].filter((id) => {
        const placements = frameInputs.map(
          ({ previousLabels }) =>
            previousLabels.find((label) => label.candidate.id === id)?.placement
        );
        return (
          placements.slice(1).filter((placement, index) => placement !== placements[index]).length >
          1
        );
      });
      expect(flickeringIds).toEqual([]);
    }
  });
});

describe('a tap', () => {
  test('on the unlabelled magnitude 3.8 star σ Orionis selects it', () => {
    const frameInput = drawCenteredFrame(getSkyObject('hip-26549'), { overlay: EMPTY_OVERLAY });
    expect(listLabelIds(frameInput)).not.toContain('hip-26549');
    expect(tapCenter(frameInput)).toBe('hip-26549');
  });

  test.each([
    [12, 0],
    [-12, 0],
    [0, -12],
  ])('%d pt right of and %d pt below Sirius selects Sirius', (rightPt, downPt) => {
    const point = { x: 195 + rightPt, y: 422 + downPt };
    expect(findTappedObjectId(drawCenteredFrame(SIRIUS), point)).toBe(SIRIUS.id);
  });

  test("on the center of any label selects that label's object", () => {
    const frameInput = drawCenteredFrame(SIRIUS);
    const tappedIds = frameInput.previousLabels.map(({ left, top, right, bottom }) =>
      findTappedObjectId(frameInput, { x: (left + right) / 2, y: (top + bottom) / 2 })
    );
    expect(tappedIds).toEqual(listLabelIds(frameInput));
  });

  test('on a deep-sky overlay.target selects it when its label does not fit', () => {
    const skyObject = getSkyObject('m35');
    const directionEnu = toEnuDirection(computeExpectedPose(skyObject, DEFAULT_SKY));
    const frameInput = drawCenteredFrame(skyObject, {
      overlay: { ...EMPTY_OVERLAY, target: { id: 'm35', name: 'M35', directionEnu } },
      clearArea: { left: 0, top: 95, right: 390, bottom: 300 },
    });
    expect(tapCenter(frameInput)).toBe('m35');
  });

  test('100 pt from every drawn object selects nothing', () => {
    expect(findTappedObjectId(drawCenteredFrame(SIRIUS), { x: -112, y: 422 })).toBeNull();
  });
});

test('the label of a target 4° above Sirius does not cover Sirius', () => {
  const { azimuthDeg, altitudeDeg } = computeExpectedPose(SIRIUS, DEFAULT_SKY);
  const directionEnu = toEnuDirection({ azimuthDeg, altitudeDeg: altitudeDeg + 4 });
  const overlay = { ...EMPTY_OVERLAY, target: { id: 'mars', name: 'Mars', directionEnu } };
  const [targetLabel] = drawCenteredFrame(SIRIUS, { overlay }).previousLabels;
  expect(targetLabel).toMatchObject({ candidate: { id: 'mars' }, placement: { name: 'above' } });
});

test('in the Virgo Cluster, the deep-sky circle count equals the deep-sky label count', () => {
  const canvas = { ...STUB_CANVAS, drawCircle: jest.fn() };
  const labels = drawSky(canvas, drawCenteredFrame(getSkyObject('m87')));
  const circles = canvas.drawCircle.mock.calls.filter(
    (call) => call.at(-1) === STYLE.paints.deepSky
  );
  expect(circles).toHaveLength(
    labels.filter(({ candidate }) => candidate.role === 'deepsky').length
  );
});

test.each(['neptune', 'voyager-1'])('with an overlay, the centered %s has no label', (id) => {
  expect(
    listLabelIds(drawCenteredFrame(getSkyObject(id), { overlay: EMPTY_OVERLAY }))
  ).not.toContain(id);
});
