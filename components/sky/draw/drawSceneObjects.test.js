import { Observer, SearchLocalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';

import { drawSky } from './drawSky';
import { isolateWorklet } from '../../../tests/support/isolateWorklet';
import { HEIGHT, renderFrame, WIDTH } from '../../../tests/support/skyFrame';
import { computeReferencePose } from '../../../tests/support/skyReference';
import { DAY_PALETTE } from '../../../utils/palettes';
import { computeScene } from '../../../utils/scene';

const PIXELS_PER_PT = 10;

/** Half the side of the sampled square, which contains a disc of radius 11 pt. */
const SAMPLE_RADIUS_PX = 12 * PIXELS_PER_PT;

/** The area of a disc of radius 0.265° at a focal length of 634 pt. */
const TRUE_SUN_AREA_PX = Math.PI * (2.93 * PIXELS_PER_PT) ** 2;

const drawSkyOnUiThread = isolateWorklet(drawSky);

function drawMagnifiedSky(canvas, input) {
  canvas.translate(WIDTH / 2, HEIGHT / 2);
  canvas.scale(PIXELS_PER_PT, PIXELS_PER_PT);
  canvas.translate(-WIDTH / 2, -HEIGHT / 2);
  return drawSkyOnUiThread(canvas, input);
}

/**
 * Draws the sky centered on `bodyName`, without the object `omittedId`. Returns
 * `listOffsets(colorName)`: the x offset from the center of each pixel of that palette colour.
 */
function renderBody(bodyName, { lat, lon, timeUtc }, omittedId) {
  const observer = { lat, lon, elevationM: 0 };
  const scene = computeScene({ observer, timeMs: Date.parse(timeUtc), satellites: [] });
  const { getPixel } = renderFrame({
    scene: { ...scene, objects: scene.objects.filter(({ id }) => id !== omittedId) },
    pose: computeReferencePose(bodyName, { lat, lon, timeUtc }),
    draw: drawMagnifiedSky,
  });
  return function listOffsets(colorName) {
    const expectedRgb = parseInt(DAY_PALETTE[colorName].slice(1), 16);
    const offsets = [];
    for (let y = -SAMPLE_RADIUS_PX; y < SAMPLE_RADIUS_PX; y++) {
      for (let x = -SAMPLE_RADIUS_PX; x < SAMPLE_RADIUS_PX; x++) {
        const { red, green, blue } = getPixel(x, y);
        if ((red << 16) + (green << 8) + blue === expectedRgb) offsets.push(x);
      }
    }
    return offsets;
  };
}

/** Returns the fraction of the `colorName` pixels of `bodyName` that the Moon covers. */
function measureCoveredFraction(bodyName, colorName, scenario) {
  const visibleCount = renderBody(bodyName, scenario)(colorName).length;
  return 1 - visibleCount / renderBody(bodyName, scenario, 'moon')(colorName).length;
}

describe('the Moon from Sydney at 2024-09-23T20:00Z', () => {
  const scenario = { lat: -33.9, lon: 151.2, timeUtc: '2024-09-23T20:00Z' };

  test('is 60% lit', () => {
    const [litCount, darkCount] = ['moonLit', 'moonDark']
      .map(renderBody('Moon', scenario))
      .map(({ length }) => length);
    expect(litCount / (litCount + darkCount)).toBeCloseTo(0.6, 1);
  });

  test('is lit at its right limb', () => {
    const listOffsets = renderBody('Moon', scenario);
    expect(Math.max(...listOffsets('moonLit'))).toBeGreaterThan(
      2 * Math.max(...listOffsets('moonDark'))
    );
  });
});

test('the Moon has a radius of 11 pt when no bright object is within 5°', () => {
  const offsets = renderBody('Moon', { lat: 51.5, lon: -0.1, timeUtc: '2027-10-15T23:00Z' })(
    'moonLit'
  );
  expect(Math.max(...offsets) / PIXELS_PER_PT).toBeCloseTo(11, 0);
});

test('the Moon covers none of the Sun from London at 2027-02-06T15:50Z', () => {
  const scenario = { lat: 51.5, lon: -0.1, timeUtc: '2027-02-06T15:50Z' };
  expect(measureCoveredFraction('Sun', 'sun', scenario)).toBe(0);
});

describe('at the maximum of the solar eclipse of 2027-08-02 in Reykjavík', () => {
  const { peak, obscuration } = SearchLocalSolarEclipse(
    new Date('2027-08-01'),
    new Observer(64.1, -21.9, 0)
  );
  const scenario = { lat: 64.1, lon: -21.9, timeUtc: peak.time.date.toISOString() };

  test("the covered fraction of the Sun is within 0.01 of Astronomy Engine's", () => {
    expect(Math.abs(measureCoveredFraction('Sun', 'sun', scenario) - obscuration)).toBeLessThan(
      0.01
    );
  });

  test('the Sun has its true area, within 10%', () => {
    const areaPx = renderBody('Sun', scenario, 'moon')('sun').length;
    expect(Math.abs(areaPx / TRUE_SUN_AREA_PX - 1)).toBeLessThan(0.1);
  });
});

// From London, the Moon occulted Saturn on 2025-01-04 from 17:21 to 18:30.
test.each([
  { timeUtc: '2025-01-04T16:50Z', expected: 0 },
  { timeUtc: '2025-01-04T17:55Z', expected: 1 },
])('the Moon covers a fraction $expected of Saturn at $timeUtc', ({ timeUtc, expected }) => {
  expect(measureCoveredFraction('Saturn', 'yellowStar', { lat: 51.5, lon: -0.1, timeUtc })).toBe(
    expected
  );
});

describe('the eclipsed fraction of the drawn Moon', () => {
  function measureEclipsedFraction(timeUtc) {
    const listOffsets = renderBody('Moon', { lat: 35.7, lon: 139.7, timeUtc });
    const eclipsedCount = listOffsets('moonEclipsed').length;
    return eclipsedCount / (eclipsedCount + listOffsets('moonLit').length);
  }

  test('is 1 at 2028-12-31T16:52Z', () => {
    expect(measureEclipsedFraction('2028-12-31T16:52Z')).toBe(1);
  });

  test("is within 0.02 of Astronomy Engine's at the peak on 2028-07-06", () => {
    const { peak, obscuration } = SearchLunarEclipse(new Date('2028-07-01'));
    expect(Math.abs(measureEclipsedFraction(peak.date.toISOString()) - obscuration)).toBeLessThan(
      0.02
    );
  });
});

test("a lunar eclipse near Tokyo's meridian starts on the Moon's left (east) side", () => {
  const listOffsets = renderBody('Moon', { lat: 35.7, lon: 139.7, timeUtc: '2028-12-31T15:18Z' });
  expect(new Set(listOffsets('moonEclipsed').map(Math.sign))).toEqual(new Set([-1]));
});
