import { Skia, useTypeface as getMockTypeface } from '@shopify/react-native-skia';

import { sky as skyText } from '../../../localization/en/sky';
import { CANNED_ORBITAL_ELEMENTS } from '../../../tests/support/cannedOrbitalElements';
import { isolateWorklet } from '../../../tests/support/isolateWorklet';
import { LONDON } from '../../../tests/support/observers';
import { renderBytes } from '../../../tests/support/skiaPixels';
import { getSkyObject } from '../../../utils/catalog/skyObjects';
import { createOverlay } from '../../../utils/guidance/overlay';
import { toEnuDirection, toHorizontalCoordinates } from '../../../utils/math/direction';
import { createPoseMatrix } from '../../../utils/orientation/pose';
import { DAY_PALETTE, NIGHT_PALETTE } from '../../../utils/palettes';
import { createViewport } from '../../../utils/projection/viewport';
import { createSatellites } from '../../../utils/satellites/satellites';
import { computeScene } from '../../../utils/scene';
import { createSkyStyle } from '../skyStyle';
import { drawSky } from './drawSky';
import { measureTypeface } from '../measureTypeface';

const WIDTH = 390;
const HEIGHT = 844;
const DEFAULT_POSE = { azimuthDeg: 330, altitudeDeg: 60 };

/** The station is over London at this time. */
const SCENE = computeScene({
  observer: LONDON,
  timeMs: Date.parse('2027-01-07T00:48Z'),
  satellites: createSatellites(CANNED_ORBITAL_ELEMENTS),
});

/** 2° at a focal length of 634 pt. */
const RING_RADIUS_PT = 22;

function createStyle(overrides) {
  const face = measureTypeface(getMockTypeface());
  return createSkyStyle({
    palette: DAY_PALETTE,
    faces: { regular: face, strong: face },
    fontScale: 1,
    brighten: 0,
    layers: { magLimit: 3, showLines: true, showDeepSky: true },
    notes: skyText.notes,
    compassLabels: Object.values(skyText.compassLetters),
    isMotionReduced: false,
    ...overrides,
  });
}

/** Returns `{ labels, getPixel, computeMeanChannel }`. Pixel offsets are from the center. */
function renderFrame({
  pose = DEFAULT_POSE,
  scene = SCENE,
  overlay = null,
  style,
  draw = drawSky,
}) {
  let labels;
  const bytes = renderBytes({ width: WIDTH, height: HEIGHT }, (canvas) => {
    canvas.clear(Skia.Color('black'));
    labels = draw(canvas, {
      style: createStyle(style),
      viewport: createViewport({ width: WIDTH, height: HEIGHT }),
      clearArea: { left: 0, top: 0, right: WIDTH, bottom: HEIGHT },
      scene,
      sceneAgeMs: 100,
      deviceToEnu: createPoseMatrix(pose),
      overlay,
      previousLabels: [],
    });
  });

  function getPixel(right, down) {
    const offset = 4 * ((HEIGHT / 2 + down) * WIDTH + WIDTH / 2 + right);
    const [red, green, blue] = bytes.slice(offset, offset + 3);
    return { red, green, blue };
  }
  function computeMeanChannel(channelName) {
    const channelIndex = ['red', 'green', 'blue'].indexOf(channelName);
    let sum = 0;
    for (let offset = channelIndex; offset < bytes.length; offset += 4) sum += bytes[offset];
    return sum / (WIDTH * HEIGHT);
  }
  return { labels, getPixel, computeMeanChannel };
}

/** Returns the overlay for a target `offsetDeg` above DEFAULT_POSE. */
function createTestOverlay({ offsetDeg = 0, holdFraction = 0, successAgeMs = null }) {
  const directionEnu = toEnuDirection({
    ...DEFAULT_POSE,
    altitudeDeg: DEFAULT_POSE.altitudeDeg + offsetDeg,
  });
  const session = { state: 'guiding', arrowAngleRad: 0, distanceDeg: offsetDeg, holdFraction };
  return createOverlay({
    skyObject: getSkyObject('m57'),
    sample: { target: { directionEnu, isUp: true }, sun: { isUp: false }, timeMs: successAgeMs },
    session,
    successTimeMs: successAgeMs === null ? null : 0,
  });
}

const isAccent = ({ red, green }) => green > 150 && red < 100;

const OVERLAY_CASES = [
  ['an arrow', { offsetDeg: 100 }],
  ['a marker', { offsetDeg: 20 }],
  ['a hold', { offsetDeg: 0.5, holdFraction: 0.4 }],
  ['the success moment', { successAgeMs: 700 }],
];

describe('on an isolated UI thread', () => {
  const draw = isolateWorklet(drawSky);

  test.each(['sun', 'moon', 'jupiter', 'satellite-25544', 'voyager-1'])(
    'draws and labels %s',
    (id) => {
      const pose = toHorizontalCoordinates(
        SCENE.objects.find((object) => object.id === id).directionEnu
      );
      expect(renderFrame({ pose, draw }).labels.map((label) => label.candidate.id)).toContain(id);
    }
  );

  test.each([
    [
      'the sky around the risen Sun',
      {
        scene: computeScene({
          observer: LONDON,
          timeMs: Date.parse('2027-01-07T12:00Z'),
          satellites: [],
        }),
        pose: { azimuthDeg: 180, altitudeDeg: 16 },
      },
    ],
    ['the horizon', { pose: { azimuthDeg: 0, altitudeDeg: 0 } }],
    [
      'success under Reduce Motion',
      { overlay: createTestOverlay({ successAgeMs: 100 }), style: { isMotionReduced: true } },
    ],
    ...OVERLAY_CASES.map(([name, state]) => [name, { overlay: createTestOverlay(state) }]),
  ])('draws %s as the JavaScript thread does', (_name, frame) => {
    expect(renderFrame({ ...frame, draw }).computeMeanChannel('green')).toBe(
      renderFrame(frame).computeMeanChannel('green')
    );
  });

  test('a call to a function that is not a worklet throws', () => {
    const getOne = () => 1;
    function callPlainFunction() {
      'worklet';
      return getOne();
    }
    expect(isolateWorklet(callPlainFunction)).toThrow('getOne');
  });
});

describe('with an overlay', () => {
  const pose = { azimuthDeg: 220, altitudeDeg: 32 };
  function listTexts(overlayFields) {
    const overlay = { ...createTestOverlay({ offsetDeg: 100 }), ...overlayFields };
    return renderFrame({ pose, overlay }).labels.map(({ candidate }) => candidate.text);
  }

  test.each(['Rigel', 'ORION'])('labels %s', (text) => {
    expect(listTexts()).toContain(text);
  });

  test.each(['Saiph', 'Orion Nebula'])('omits the label of %s', (text) => {
    expect(listTexts()).not.toContain(text);
  });

  test('omits the ordinary label of overlay.reference', () => {
    expect(listTexts({ reference: { id: 'hip-24436' } })).not.toContain('Rigel');
  });

  test('isSkyHidden gives no label', () => {
    expect(listTexts({ isSkyHidden: true })).toEqual([]);
  });
});

test('at a chosen night, only the warning is labelled within 30° of the real Sun', () => {
  const scene = computeScene({
    observer: LONDON,
    timeMs: Date.parse('2027-01-08T03:00Z'),
    clockTimeMs: Date.parse('2027-01-07T12:00Z'),
    satellites: [],
  });
  const zoneRadiusPt = 365;
  const pose = { azimuthDeg: 178.5, altitudeDeg: 16.1 };
  const texts = renderFrame({ scene, pose, draw: isolateWorklet(drawSky) })
    .labels.map(({ candidate }) => candidate)
    .filter(({ x, y }) => Math.hypot(x - WIDTH / 2, y - HEIGHT / 2) < zoneRadiusPt)
    .map(({ text }) => text);
  expect(texts).toEqual(['The Sun is here now']);
});

test('the Moon from Sydney on 2024-09-23 is 60% lit, on the right', () => {
  const observer = { lat: -33.9, lon: 151.2, elevationM: 0 };
  const scene = computeScene({ observer, timeMs: Date.parse('2024-09-23T20:00Z'), satellites: [] });
  const { getPixel } = renderFrame({ scene, pose: { azimuthDeg: 344, altitudeDeg: 25.3 } });
  const columns = Array.from({ length: 22 }, (_value, index) => index - 11);
  const litColumns = columns.filter((right) => getPixel(right, 0).red > 128);
  expect(litColumns.length / columns.length).toBeCloseTo(0.6, 1);
  expect(litColumns).toContain(8);
});

test('the reticle has a radius of 2°', () => {
  const { getPixel } = renderFrame({ overlay: createTestOverlay({ offsetDeg: 100 }) });
  const isLit = (right) => getPixel(right, 0).red > 100;
  expect([-3, 0, 3].map((offsetPt) => isLit(RING_RADIUS_PT + offsetPt))).toEqual([
    false,
    true,
    false,
  ]);
});

test('the hold ring fills clockwise from the top', () => {
  const { getPixel } = renderFrame({
    overlay: createTestOverlay({ offsetDeg: 0.1, holdFraction: 0.4 }),
  });
  expect(isAccent(getPixel(RING_RADIUS_PT, 0))).toBe(true);
  expect(isAccent(getPixel(-RING_RADIUS_PT, 0))).toBe(false);
});

test('an arrow at angle 0 is drawn at the top edge, with its tip upward', () => {
  const { getPixel } = renderFrame({ overlay: createTestOverlay({ offsetDeg: 100 }) });
  const isArrowAt = (right, y) => isAccent(getPixel(right, y - HEIGHT / 2));
  expect([isArrowAt(0, 20), isArrowAt(12, 20), isArrowAt(12, 46)]).toEqual([true, false, true]);
});

test.each([
  [false, true],
  [true, false],
])(
  'with isMotionReduced=%s, whether the success moment moves is %s',
  (isMotionReduced, expected) => {
    const [earlier, later] = [600, 1200].map((successAgeMs) =>
      renderFrame({
        overlay: createTestOverlay({ successAgeMs }),
        style: { isMotionReduced },
      }).computeMeanChannel('green')
    );
    expect(earlier !== later).toBe(expected);
  }
);

test('the success moment keeps the screen under 3% of full brightness', () => {
  expect(
    renderFrame({ overlay: createTestOverlay({ successAgeMs: 700 }) }).computeMeanChannel('green')
  ).toBeLessThan(0.03 * 255);
});

test.each(OVERLAY_CASES)('in night mode %s has no green or blue', (_name, state) => {
  const frame = renderFrame({
    overlay: createTestOverlay(state),
    style: { palette: NIGHT_PALETTE },
  });
  expect(['green', 'blue'].map(frame.computeMeanChannel)).toEqual([0, 0]);
});

test('Brighten brightens the drawn sky', () => {
  const [normal, brightened] = [0, 3].map((brighten) =>
    renderFrame({ style: { brighten } }).computeMeanChannel('green')
  );
  expect(brightened).toBeGreaterThan(1.3 * normal);
});
