// Renders the images of ObjectPicture to assets/pictures/. Run it with `npm run build:pictures`.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { GLOBE_SHADER_SOURCE } from '../components/globe/globeShader';
import { GLOBES } from '../utils/globe/globes';
import { createPlanetToView } from '../utils/globe/globeView';
import { NIGHT_COLOR_MATRIX } from '../utils/palettes';

const PICTURES_DIRECTORY = 'assets/pictures';

/** 56 pt, the largest `sizePt` in use, at a pixel ratio of 3. */
const IMAGE_SIZE_PX = 168;

/** A disc's diameter as a fraction of IMAGE_SIZE_PX. Saturn's rings span the whole image. */
const DISC_FRACTION = 0.9;

const MOON_GLOBE = { flattening: 0, latitudeDeg: 0, longitudeDeg: 0, rollDeg: 0 };

/** The side of the square in which the SVG paths of SYMBOLS are defined. */
const SYMBOL_SIZE = 40;

/** Each symbol is a list of `[strokeWidth, svgPath]`. A subpath of zero length is a dot. */
const SYMBOLS = {
  cluster: [
    [3.6, 'M20 19h0M14 24h0M26 15h0'],
    [2.4, 'M14 15h0M20 11.5h0M21 27.5h0M27 23h0'],
  ],
  galaxy: [
    [4.6, 'M20 20h0'],
    [1.5, 'M20 18C27 17 27 25 19 26.5Q12 27.5 9.5 23M20 22C13 23 13 15 21 13.5Q28 12.5 30.5 17'],
  ],
  nebula: [
    [1.4, 'M13 16C13 9 22 9 24 13C31 12 32 21 27 23C27 30 19 31 17 27C9 28 8 19 13 16Z'],
    [1.4, 'M20 16.5V22.5M17 19.5H23'],
  ],
  radiant: [[1.6, 'M21 16L23 9M24 20L31 21M22 24L25 29M17 23L11 29M16 18L11 14.5']],
  satellite: [
    [1.4, 'M10 13h5v14h-5ZM25 13h5v14h-5ZM10 20H30'],
    [3.2, 'M20 17V23'],
  ],
};

function readTextureShader(CanvasKit, fileName) {
  const image = CanvasKit.MakeImageFromEncoded(readFileSync(`assets/textures/${fileName}`));
  return image.makeShaderOptions(
    CanvasKit.TileMode.Clamp,
    CanvasKit.TileMode.Clamp,
    CanvasKit.FilterMode.Linear,
    CanvasKit.MipmapMode.None,
    CanvasKit.Matrix.scaled(1 / image.width(), 1 / image.height())
  );
}

function drawBody(CanvasKit, canvas, { bodyId, globe, isNightMode }) {
  const { innerRadii = 0, outerRadii = 0 } = globe.rings ?? {};
  const radiusPx = (IMAGE_SIZE_PX / 2) * (globe.rings ? 1 / outerRadii : DISC_FRACTION);
  const rotation = createPlanetToView(globe.latitudeDeg, globe.longitudeDeg);
  const shader = CanvasKit.RuntimeEffect.Make(GLOBE_SHADER_SOURCE).makeShaderWithChildren(
    [...rotation, 1 - globe.flattening, innerRadii, outerRadii, 1 / radiusPx],
    [`${bodyId}.jpg`, 'saturn-rings.png'].map((fileName) => readTextureShader(CanvasKit, fileName))
  );
  const paint = new CanvasKit.Paint();
  paint.setShader(shader);
  if (isNightMode) paint.setColorFilter(CanvasKit.ColorFilter.MakeMatrix(NIGHT_COLOR_MATRIX));
  canvas.translate(IMAGE_SIZE_PX / 2, IMAGE_SIZE_PX / 2);
  canvas.rotate(globe.rollDeg, 0, 0);
  canvas.scale(radiusPx, -radiusPx);
  canvas.drawPaint(paint);
}

/** Draws `strokes` in white. ObjectPicture sets the colour with `tintColor`. */
function drawSymbol(CanvasKit, canvas, strokes) {
  const paint = new CanvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(CanvasKit.WHITE);
  paint.setStyle(CanvasKit.PaintStyle.Stroke);
  paint.setStrokeCap(CanvasKit.StrokeCap.Round);
  paint.setStrokeJoin(CanvasKit.StrokeJoin.Round);
  canvas.scale(IMAGE_SIZE_PX / SYMBOL_SIZE, IMAGE_SIZE_PX / SYMBOL_SIZE);
  for (const [strokeWidth, svgPath] of strokes) {
    paint.setStrokeWidth(strokeWidth);
    canvas.drawPath(CanvasKit.Path.MakeFromSVGString(svgPath), paint);
  }
}

async function buildPictures() {
  const CanvasKit = await initializeCanvasKit();
  const writeImage = (imageName, drawImage, input) => {
    const surface = CanvasKit.MakeSurface(IMAGE_SIZE_PX, IMAGE_SIZE_PX);
    drawImage(CanvasKit, surface.getCanvas(), input);
    const bytes = surface.makeImageSnapshot().encodeToBytes();
    writeFileSync(`${PICTURES_DIRECTORY}/${imageName}.png`, bytes);
  };

  mkdirSync(PICTURES_DIRECTORY, { recursive: true });
  for (const [bodyId, globe] of Object.entries({ moon: MOON_GLOBE, ...GLOBES })) {
    writeImage(bodyId, drawBody, { bodyId, globe, isNightMode: false });
    writeImage(`${bodyId}-night`, drawBody, { bodyId, globe, isNightMode: true });
  }
  for (const [symbolName, strokes] of Object.entries(SYMBOLS)) {
    writeImage(symbolName, drawSymbol, strokes);
  }
}

buildPictures();
