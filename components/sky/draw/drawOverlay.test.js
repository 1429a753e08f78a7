import { drawSky } from './drawSky';
import { isolateWorklet } from '../../../tests/support/isolateWorklet';
import { DEFAULT_POSE, HEIGHT, renderFrame } from '../../../tests/support/skyFrame';
import { getSkyObject } from '../../../utils/catalog/skyObjects';
import { createOverlay } from '../../../utils/guidance/overlay';
import { toEnuDirection } from '../../../utils/math/direction';
import { NIGHT_PALETTE } from '../../../utils/palettes';

/** 2° at a focal length of 634 pt. */
const RING_RADIUS_PT = 22;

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

test.each([
  [
    'success under Reduce Motion',
    { overlay: createTestOverlay({ successAgeMs: 100 }), style: { isMotionReduced: true } },
  ],
  ...OVERLAY_CASES.map(([name, state]) => [name, { overlay: createTestOverlay(state) }]),
])('an isolated UI thread draws %s as the JavaScript thread does', (_name, frame) => {
  expect(renderFrame({ ...frame, draw: isolateWorklet(drawSky) }).computeMeanChannel('green')).toBe(
    renderFrame(frame).computeMeanChannel('green')
  );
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
