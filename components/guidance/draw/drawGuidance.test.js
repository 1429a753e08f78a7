import { isolateWorklet } from '../../../tests/support/isolateWorklet';
import { DEFAULT_POSE, HEIGHT, renderFrame } from '../../../tests/support/skyFrame';
import { EMPTY_OVERLAY } from '../../../utils/guidance/overlay';
import { toEnuDirection } from '../../../utils/math/direction';
import { NIGHT_PALETTE } from '../../../utils/palettes';
import { drawSky } from '../../sky/draw/drawSky';

/** 2° at a focal length of 634 pt. */
const RING_RADIUS_PT = 22;

function createDirectionAbove(offsetDeg) {
  return toEnuDirection({ ...DEFAULT_POSE, altitudeDeg: DEFAULT_POSE.altitudeDeg + offsetDeg });
}

/** Returns an overlay with `fields` for a target `offsetDeg` above DEFAULT_POSE. */
function createTestOverlay({ offsetDeg = 0, ...fields }) {
  const directionEnu = createDirectionAbove(offsetDeg);
  return {
    ...EMPTY_OVERLAY,
    hasReticle: !fields.isFound,
    hasTrail: !fields.isFound,
    target: { id: 'm57', name: 'Ring Nebula', noteKey: 'telescope', directionEnu, hasDot: true },
    arrow: { angleRad: offsetDeg < 0 ? Math.PI : 0, roundedDistanceDeg: Math.abs(offsetDeg) },
    ...fields,
  };
}

const FOUND_OVERLAY = createTestOverlay({ offsetDeg: 0.1, isFound: true });
const REFERENCE = { id: 'reference', name: 'Vega', directionEnu: createDirectionAbove(10) };

const hasAccentColor = ({ red, green }) => green > 150 && red < 100;

const FRAME_CASES = [
  ['an arrow', { overlay: createTestOverlay({ offsetDeg: 100 }) }],
  ['a marker', { overlay: createTestOverlay({ offsetDeg: 20 }) }],
  ['a hold', { overlay: createTestOverlay({ offsetDeg: 0.5, holdFraction: 0.4 }) }],
  ['a track', { overlay: createTestOverlay({ segmentsEnu: [5, 15].map(createDirectionAbove) }) }],
  ['a level line', { overlay: { ...EMPTY_OVERLAY, levelCenter: DEFAULT_POSE } }],
  [
    'the success moment',
    { overlay: { ...FOUND_OVERLAY, reference: REFERENCE }, successAgeMs: 700 },
  ],
];

test.each([
  ...FRAME_CASES,
  [
    'success under Reduce Motion',
    { overlay: FOUND_OVERLAY, successAgeMs: 100, style: { isMotionReduced: true } },
  ],
])('drawSky as an isolated worklet draws %s with the same mean green channel', (_name, frame) => {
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
    expect(listTexts({ reference: { ...REFERENCE, id: 'hip-24436' } })).not.toContain('Rigel');
  });

  test('draws no label if isSkyHidden is true', () => {
    expect(listTexts({ isSkyHidden: true })).toEqual([]);
  });
});

test('draws the 2° reticle at a radius of 22 pt', () => {
  const { getPixel } = renderFrame({ overlay: createTestOverlay({ offsetDeg: 100 }) });
  const isReticleAt = (rightPt) => getPixel(rightPt, 0).red > 100;
  expect([-3, 0, 3].map((offsetPt) => isReticleAt(RING_RADIUS_PT + offsetPt))).toEqual([
    false,
    true,
    false,
  ]);
});

test('holdFraction 0.4 fills the right side of the ring but not the left', () => {
  const { getPixel } = renderFrame({
    overlay: createTestOverlay({ offsetDeg: 0.1, holdFraction: 0.4 }),
  });
  expect(hasAccentColor(getPixel(RING_RADIUS_PT, 0))).toBe(true);
  expect(hasAccentColor(getPixel(-RING_RADIUS_PT, 0))).toBe(false);
});

test.each([-2, -1, -0.2, 0, 0.2, 1, 2])('labels a target %d° above the reticle', (offsetDeg) => {
  const { labels } = renderFrame({ overlay: createTestOverlay({ offsetDeg, holdFraction: 0.5 }) });
  expect(labels.map(({ candidate }) => candidate.text)).toContain('Ring Nebula');
});

test('a line joins the target to a reference 10° above it', () => {
  const overlay = { ...FOUND_OVERLAY, reference: REFERENCE };
  const { getPixel } = renderFrame({ overlay, successAgeMs: 3000 });
  expect(getPixel(0, -2 * RING_RADIUS_PT).green).toBeGreaterThan(100);
});

test('a level line 2° below the aim passes 22 pt below the screen center', () => {
  const overlay = {
    ...EMPTY_OVERLAY,
    isSkyHidden: true,
    levelCenter: { ...DEFAULT_POSE, altitudeDeg: 58 },
  };
  expect(renderFrame({ overlay }).getPixel(0, RING_RADIUS_PT).green).toBeGreaterThan(100);
});

test('an arrow at angle 0 is drawn at the top edge, with its tip upward', () => {
  const { getPixel } = renderFrame({ overlay: createTestOverlay({ offsetDeg: 100 }) });
  const isArrowAt = (rightPt, yPt) => hasAccentColor(getPixel(rightPt, yPt - HEIGHT / 2));
  expect([isArrowAt(0, 20), isArrowAt(12, 20), isArrowAt(12, 46)]).toEqual([true, false, true]);
});

describe('between successAgeMs 600 and 1200', () => {
  function computeMeanGreen(successAgeMs, isMotionReduced) {
    const frame = renderFrame({ overlay: FOUND_OVERLAY, successAgeMs, style: { isMotionReduced } });
    return frame.computeMeanChannel('green');
  }

  test('the frame changes if isMotionReduced is false', () => {
    expect(computeMeanGreen(1200, false)).not.toBe(computeMeanGreen(600, false));
  });

  test('the frame is constant if isMotionReduced is true', () => {
    expect(computeMeanGreen(1200, true)).toBe(computeMeanGreen(600, true));
  });
});

test('at successAgeMs 700, the mean green channel is under 3% of 255', () => {
  expect(
    renderFrame({ overlay: FOUND_OVERLAY, successAgeMs: 700 }).computeMeanChannel('green')
  ).toBeLessThan(0.03 * 255);
});

test.each(FRAME_CASES)('with NIGHT_PALETTE, %s has no green or blue', (_name, frameInput) => {
  const frame = renderFrame({
    ...frameInput,
    style: { palette: NIGHT_PALETTE },
  });
  expect(['green', 'blue'].map(frame.computeMeanChannel)).toEqual([0, 0]);
});
