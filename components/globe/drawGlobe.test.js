import { createGlobeStyle, drawGlobe } from './drawGlobe';
import { isolateWorklet } from '../../tests/support/isolateWorklet';
import {
  createGridTexture,
  getDominantChannels,
  loadTexture,
  measureCoveragePx,
  renderPixels,
} from '../../tests/support/skiaPixels';
import { PLANET_IDS } from '../../utils/astronomy/bodies';
import { GLOBES } from '../../utils/globe/globes';

/** The odd `width` and `height` put the globe's center at the center of pixel CENTER_INDEX. */
const SIZE = { width: 201, height: 201 };
const CENTER_INDEX = 100;
const RADIUS_PX = 40;

const SATURN_RADIUS_KM = 60268;

const WHITE_TEXTURE = createGridTexture([['white']]);
const QUADRANT_TEXTURE = createGridTexture([
  ['red', 'lime'],
  ['blue', 'yellow'],
]);

function renderGlobe({
  planetId = 'venus',
  latitudeDeg = 0,
  longitudeDeg = 0,
  rollDeg = 0,
  draw = drawGlobe,
  ...styleInput
}) {
  const globe = { ...GLOBES[planetId], rollDeg };
  const style = createGlobeStyle({
    globe,
    surfaceImage: WHITE_TEXTURE,
    pixelRatio: 1,
    ...styleInput,
  });
  return renderPixels(SIZE, (canvas) =>
    draw(canvas, { style, size: SIZE, radiusPt: RADIUS_PX, latitudeDeg, longitudeDeg })
  );
}

function getPixel(rows, rightRadii, upRadii) {
  const row = rows[Math.round(CENTER_INDEX - upRadii * RADIUS_PX)];
  return row[Math.round(CENTER_INDEX + rightRadii * RADIUS_PX)];
}

function getHue(rows, rightRadii, upRadii) {
  return getDominantChannels(getPixel(rows, rightRadii, upRadii));
}

describe('orientation', () => {
  test('from 0° N 0° E, each quadrant of the texture is in the same quadrant of the disc', () => {
    const rows = renderGlobe({ surfaceImage: QUADRANT_TEXTURE });
    expect([getHue(rows, -0.4, 0.4), getHue(rows, 0.4, 0.4)]).toEqual(['red', 'green']);
    expect([getHue(rows, -0.4, -0.4), getHue(rows, 0.4, -0.4)]).toEqual(['blue', 'red+green']);
  });

  test('from 30° east, the prime meridian is sin 30° left of the center', () => {
    const rows = renderGlobe({ surfaceImage: QUADRANT_TEXTURE, longitudeDeg: 30 });
    expect([getHue(rows, -0.55, 0.1), getHue(rows, -0.45, 0.1)]).toEqual(['red', 'green']);
  });

  test('from 30° north, the equator is sin 30° below the center', () => {
    const rows = renderGlobe({ surfaceImage: QUADRANT_TEXTURE, latitudeDeg: 30 });
    expect([getHue(rows, -0.1, -0.45), getHue(rows, -0.1, -0.55)]).toEqual(['red', 'blue']);
  });

  test('rollDeg 90 moves the northwest quadrant to the upper right', () => {
    const rows = renderGlobe({ surfaceImage: QUADRANT_TEXTURE, rollDeg: 90 });
    expect(getHue(rows, 0.4, 0.4)).toBe('red');
  });

  test('Mars is under half as bright at 70° E (Syrtis Major) as at 70° W', () => {
    const mars = { planetId: 'mars', surfaceImage: loadTexture('mars.jpg'), latitudeDeg: 8 };
    const syrtisMajor = getPixel(renderGlobe({ ...mars, longitudeDeg: 70 }), 0, 0);
    const lunaePlanum = getPixel(renderGlobe({ ...mars, longitudeDeg: -70 }), 0, 0);
    expect(syrtisMajor.red).toBeLessThan(lunaePlanum.red / 2);
  });
});

describe('disc', () => {
  // Polar and equatorial radii at the 1 bar level.
  test.each([
    ['jupiter', 66854, 71492],
    ['saturn', 54364, SATURN_RADIUS_KM],
    ['uranus', 24973, 25559],
    ['neptune', 24341, 24764],
  ])('%s has the axis ratio %d km to %d km', (planetId, polarRadiusKm, equatorialRadiusKm) => {
    const rows = renderGlobe({ planetId });
    const heightPx = measureCoveragePx(rows.map((row) => row[CENTER_INDEX]));
    const widthPx = measureCoveragePx(rows[CENTER_INDEX]);
    expect(heightPx / widthPx).toBeCloseTo(polarRadiusKm / equatorialRadiusKm, 2);
  });

  test('the limb is anti-aliased over one pixel', () => {
    const limbIndex = CENTER_INDEX - RADIUS_PX;
    const pixels = renderGlobe({})[CENTER_INDEX].slice(limbIndex - 1, limbIndex + 2);
    expect(pixels.map(({ alpha }) => alpha / 255)).toEqual([0, expect.closeTo(0.5, 1), 1]);
  });

  test('a uniform texture has no seam at longitudeDeg 180', () => {
    const equator = renderGlobe({ longitudeDeg: 180 })[CENTER_INDEX];
    expect(equator).toEqual(renderGlobe({ longitudeDeg: 0 })[CENTER_INDEX]);
  });

  test('a white disc is bright at 0.5 radii left of the center, dark at 0.95 radii right', () => {
    const rows = renderGlobe({});
    expect(getPixel(rows, -0.5, 0).red).toBeGreaterThan(240);
    expect(getPixel(rows, 0.95, 0).red).toBeLessThan(30);
  });
});

describe('rings', () => {
  // From 20° north, the rings cross the central meridian 0.41 to 0.78 radii from the center.
  const OPAQUE_RINGS = {
    planetId: 'saturn',
    latitudeDeg: 20,
    surfaceImage: createGridTexture([['red']]),
    ringImage: createGridTexture([['blue']]),
  };

  test.each([
    [20, 'red', 'blue'],
    [-20, 'blue', 'red'],
  ])('from latitude %d°, only the near half covers the disc', (latitudeDeg, upperHue, lowerHue) => {
    const rows = renderGlobe({ ...OPAQUE_RINGS, latitudeDeg });
    expect([getHue(rows, 0, 0.6), getHue(rows, 0, -0.6)]).toEqual([upperHue, lowerHue]);
  });

  test('from latitude 20°, the planet shadows only the right of the far half', () => {
    const rows = renderGlobe(OPAQUE_RINGS);
    expect(getPixel(rows, -1, 0.5).blue).toBeGreaterThan(240);
    expect(getPixel(rows, 1, 0.5).blue).toBeLessThan(30);
  });

  test('opaque edge-on rings shadow the disc at 0.1 radii below the center', () => {
    const edgeOn = { ...OPAQUE_RINGS, latitudeDeg: 0 };
    expect(getPixel(renderGlobe({ ...edgeOn, ringImage: null }), 0, -0.1).red).toBeGreaterThan(200);
    expect(getPixel(renderGlobe(edgeOn), 0, -0.1).red).toBeLessThan(30);
  });

  test('the Cassini Division is 119,900 km from the center of Saturn', () => {
    const ringImage = loadTexture('saturn-rings.png');
    const rows = renderGlobe({ planetId: 'saturn', latitudeDeg: 90, ringImage });
    const [ringB, division, ringA] = [110000, 119900, 128000].map((distanceKm) => {
      const distanceRadii = distanceKm / SATURN_RADIUS_KM;
      // The unit vector (−0.6, 0.8) points away from the planet's shadow.
      return getPixel(rows, -0.6 * distanceRadii, 0.8 * distanceRadii).red;
    });
    expect(division).toBeLessThan(0.75 * Math.min(ringA, ringB));
  });
});

test.each(PLANET_IDS)('%s uses only the red channel with isNightMode', (planetId) => {
  const pixels = renderGlobe({
    planetId,
    latitudeDeg: 20,
    isNightMode: true,
    surfaceImage: loadTexture(`${planetId}.jpg`),
    ringImage: loadTexture('saturn-rings.png'),
  }).flat();
  expect(pixels.some(({ green, blue }) => green > 0 || blue > 0)).toBe(false);
  expect(pixels.some(({ red }) => red > 100)).toBe(true);
});

test('drawGlobe runs as an isolated worklet', () => {
  const rows = renderGlobe({ draw: isolateWorklet(drawGlobe) });
  expect(measureCoveragePx(rows[CENTER_INDEX])).toBeCloseTo(2 * RADIUS_PX, 1);
});
