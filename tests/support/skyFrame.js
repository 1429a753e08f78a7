import { Skia, useTypeface as getMockTypeface } from '@shopify/react-native-skia';

import { CANNED_ORBITAL_ELEMENTS } from './cannedOrbitalElements';
import { LONDON } from './observers';
import { renderBytes } from './skiaPixels';
import { drawSky } from '../../components/sky/draw/drawSky';
import { measureTypeface } from '../../components/sky/measureTypeface';
import { createSkyStyle } from '../../components/sky/skyStyle';
import { sky as skyText } from '../../localization/en/sky';
import { createPoseMatrix } from '../../utils/orientation/pose';
import { DAY_PALETTE } from '../../utils/palettes';
import { createViewport } from '../../utils/projection/viewport';
import { createSatellites } from '../../utils/satellites/satellites';
import { computeScene } from '../../utils/scene';

export const WIDTH = 390;
export const HEIGHT = 844;
export const DEFAULT_POSE = { azimuthDeg: 330, altitudeDeg: 60 };

/** The station is over London at this time. */
export const SCENE = computeScene({
  observer: LONDON,
  timeMs: Date.parse('2027-01-07T00:48Z'),
  satellites: createSatellites(CANNED_ORBITAL_ELEMENTS),
});

export function createStyle(overrides) {
  const typeface = measureTypeface(getMockTypeface());
  return createSkyStyle({
    palette: DAY_PALETTE,
    typefaces: { regular: typeface, strong: typeface },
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
export function renderFrame({
  pose = DEFAULT_POSE,
  scene = SCENE,
  overlay = null,
  successAgeMs = 0,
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
      successAgeMs,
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
