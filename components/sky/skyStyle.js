// The Skia objects that `drawSky` uses. `useSkyStyle` creates them on a settings change only.
import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import { measureStarLabelWidthsPt } from './draw/fixedSky';
import { STAR_PAINT_CLASSES } from './draw/starAppearance';

/** An arrow toward −y, inside a circle of radius 24 pt about the origin. */
const ARROW_SVG_PATH =
  'M -2.4 -21 Q 0 -26 2.4 -21 L 17.6 12.4 Q 20 18 14.6 15.4 L 0 8 L -14.6 15.4 Q -20 18 -17.6 12.4 Z';

// The increases in `starScale` and in star opacity per step of `brighten`.
const STAR_SCALE_STEP = 0.14;
const OPACITY_STEP = 0.18;

/** The font size of a label's second line, and of both lines of a deep-sky label. */
const NOTE_SIZE_PT = 11;

function createFillPaint(color, opacity) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (opacity !== undefined) paint.setAlphaf(Math.min(opacity, 1));
  return paint;
}

function createStrokePaint(color, widthPt, opacity) {
  const paint = createFillPaint(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(widthPt);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Returns a paint of `color` whose `opacities` are evenly spaced from the origin to `radius`. */
function createRadialPaint(color, radius, opacities) {
  const [red, green, blue] = Skia.Color(color);
  const colors = opacities.map((opacity) => Float32Array.of(red, green, blue, opacity));
  const paint = createFillPaint(color);
  paint.setShader(
    Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, radius, colors, null, TileMode.Clamp)
  );
  return paint;
}

function createPaints(palette, brighten) {
  const lineOpacityIncrease = (brighten * OPACITY_STEP) / 2;
  return {
    starGlow: createRadialPaint(palette.whiteStar, 1, [0.4, 0.14, 0.04, 0]),
    brightConstellationLine: createStrokePaint(
      palette.constellation,
      1.5,
      0.62 + lineOpacityIncrease
    ),
    faintConstellationLine: createStrokePaint(palette.constellation, 1, 0.27 + lineOpacityIncrease),
    leader: createStrokePaint(palette.secondary, 0.75),
    deepSky: createStrokePaint(palette.deepSky, 1, 0.75),
    sun: createFillPaint(palette.sun),
    realSunRing: createStrokePaint(palette.warning, 2),
    planet: createFillPaint(palette.yellowStar),
    moonLit: createFillPaint(palette.moonLit),
    moonDark: createFillPaint(palette.moonDark),
    moonEclipsed: createFillPaint(palette.moonEclipsed),
    satellite: createFillPaint(palette.satellite),
    shadowedSatellite: createFillPaint(palette.satellite, 0.35),
    invisibleObject: createStrokePaint(palette.secondary, 1.25),
    ground: createFillPaint(palette.ground),
    horizon: createStrokePaint(palette.secondary, 1, 0.7),
    textOutline: createStrokePaint(palette.background, 3, 0.7),
    badge: createFillPaint(palette.surface),

    reticle: createStrokePaint(palette.primary, 1.5, 0.7),
    guideLine: createStrokePaint(palette.accent, 2, 0.7),
    holdRing: createStrokePaint(palette.accent, 4),
    marker: createStrokePaint(palette.accent, 2.5),
    accent: createFillPaint(palette.accent),
    warning: createFillPaint(palette.warning),
    arrowOutline: createStrokePaint(palette.background, 5),
    successGlow: createRadialPaint(palette.accent, 1, [0.1, 0.3, 0.12, 0.03, 0]),
    dimming: createRadialPaint(palette.background, 120, [0, 0, 0.5, 0.7]),
  };
}

function createTextStyles(palette, { regular, strong }, fontScale) {
  function createTextStyle({ typeface, advancesEm }, baseSizePt, color) {
    const sizePt = baseSizePt * fontScale;
    const font = Skia.Font(typeface, sizePt);
    // Subpixel glyph positions let a label move smoothly. The native binding of `setSubpixel`
    // reads a number and throws on a boolean.
    font.setSubpixel(1);
    font.setLinearMetrics(true);
    return { font, sizePt, advancesEm, paint: createFillPaint(color) };
  }

  const body = createTextStyle(strong, 15, palette.primary);
  const invisibleObject = createTextStyle(regular, 12, palette.skyLabel);
  return {
    sun: body,
    moon: body,
    planet: body,
    realSun: createTextStyle(strong, 15, palette.warning),
    probe: invisibleObject,
    marker: invisibleObject,
    brightStar: createTextStyle(strong, 14, palette.primary),
    star: createTextStyle(regular, 12.5, palette.skyLabel),
    faintStar: createTextStyle(regular, 11, palette.secondary),
    deepsky: createTextStyle(regular, NOTE_SIZE_PT, palette.deepSky),
    satellite: createTextStyle(regular, 13, palette.satellite),
    constellation: createTextStyle(strong, 12.5, palette.constellation),
    note: createTextStyle(regular, NOTE_SIZE_PT, palette.secondary),
    compass: createTextStyle(strong, 13, palette.primary),
    target: createTextStyle(strong, 15, palette.accent),
    // Ignores `fontScale`, because `computeArrowPlacement` reserves a fixed space for this text.
    distance: createTextStyle(strong, 15 / fontScale, palette.primary),
  };
}

/**
 * Returns the `style` input of `drawSky`.
 *
 * @param typefaces `{ regular, strong }`, each the result of `measureTypeface`
 * @param layers `{ magLimit, showLines, showDeepSky }`
 * @param notes the second lines of labels, by `noteKey`
 * @param compassLabels the compass points, clockwise from north
 */
export function createSkyStyle({
  palette,
  typefaces,
  fontScale,
  brighten,
  layers,
  notes,
  compassLabels,
  isMotionReduced,
}) {
  const textStyles = createTextStyles(palette, typefaces, fontScale);
  return {
    paints: createPaints(palette, brighten),
    starPaints: STAR_PAINT_CLASSES.map(({ colorName, opacity }) =>
      createFillPaint(palette[colorName], opacity + brighten * OPACITY_STEP)
    ),
    starScale: 1 + brighten * STAR_SCALE_STEP,
    textStyles,
    starLabelWidthsPt: measureStarLabelWidthsPt(textStyles, layers.magLimit),
    arrowPath: Skia.Path.MakeFromSVGString(ARROW_SVG_PATH),
    intersectClipOp: ClipOp.Intersect,
    layers,
    notes,
    compassLabels,
    isMotionReduced,
  };
}
