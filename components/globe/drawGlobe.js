import {
  CatmullRomCubicSampling,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';

import { GLOBE_SHADER_SOURCE } from './globeShader';
import { createPlanetToView } from '../../utils/globe/globeView';
import { NIGHT_COLOR_MATRIX } from '../../utils/palettes';

const NO_RINGS = { innerRadii: 0, outerRadii: 0 };

function createUnitSquareMatrix(image) {
  return Skia.Matrix([1 / image.width(), 0, 0, 0, 1 / image.height(), 0, 0, 0, 1]);
}

/** `TileMode.Repeat` in x and the absence of mipmaps prevent a seam at longitude ±180°. */
function createSurfaceShader(image) {
  const { B, C } = CatmullRomCubicSampling;
  const matrix = createUnitSquareMatrix(image);
  return image.makeShaderCubic(TileMode.Repeat, TileMode.Clamp, B, C, matrix);
}

function createRingShader(image) {
  if (!image) return Skia.Shader.MakeColor(Skia.Color('transparent'));
  return image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    createUnitSquareMatrix(image)
  );
}

/** Returns the `style` parameter of `drawGlobe`: the Skia objects that every frame reuses. */
export function createGlobeStyle({ globe, surfaceImage, ringImage, isNightMode, pixelRatio }) {
  const paint = Skia.Paint();
  if (isNightMode) paint.setColorFilter(Skia.ColorFilter.MakeMatrix(NIGHT_COLOR_MATRIX));
  return {
    globe,
    paint,
    pixelRatio,
    effect: Skia.RuntimeEffect.Make(GLOBE_SHADER_SOURCE),
    textureShaders: [createSurfaceShader(surfaceImage), createRingShader(ringImage)],
  };
}

/**
 * Draws a globe of equatorial radius `radiusPt` at the center of a canvas of `size`, with the point
 * at `latitudeDeg` and `longitudeDeg` facing the viewer.
 */
export function drawGlobe(canvas, { style, size, radiusPt, latitudeDeg, longitudeDeg }) {
  'worklet';
  const { globe, paint, pixelRatio, effect, textureShaders } = style;
  const { innerRadii, outerRadii } = globe.rings ?? NO_RINGS;
  // `uniforms` follows the declaration order in GLOBE_SHADER_SOURCE. SkSL matrices are
  // column-major, so the row-major `createPlanetToView` is read as its inverse, `viewToPlanet`.
  const uniforms = [
    ...createPlanetToView(latitudeDeg, longitudeDeg),
    1 - globe.flattening,
    innerRadii,
    outerRadii,
    1 / (radiusPt * pixelRatio),
  ];
  const shader = effect.makeShaderWithChildren(uniforms, textureShaders);
  paint.setShader(shader);
  // `paint` holds its own reference. An undisposed `shader` adds 1 MB of GC memory pressure.
  shader.dispose();

  canvas.save();
  canvas.translate(size.width / 2, size.height / 2);
  canvas.rotate(globe.rollDeg, 0, 0);
  canvas.scale(radiusPt, -radiusPt);
  canvas.drawPaint(paint);
  canvas.restore();
}
