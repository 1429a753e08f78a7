import { BlendMode, Skia } from '@shopify/react-native-skia';

import { drawCoveringImage } from './images';
import { DAY_PALETTE, GAIN_COLORS } from '../../utils/palettes';
import { measureTextWidthPt } from '../../utils/projection/labelLayout';
import { drawSky } from '../sky/draw/drawSky';

const WATERMARK_MARGIN_PT = 14;
const WATERMARK_PADDING_PT = 9;
const LINE_HEIGHT_EM = 1.45;
const BASELINE_EM = 1.08;

function drawStill(canvas, { image, rotationDeg, brighten }, viewport) {
  drawCoveringImage(canvas, image, { size: viewport, rotationDeg });
  canvas.drawColor(Skia.Color(GAIN_COLORS[brighten]), BlendMode.ColorDodge);
}

/** Draws `watermark` along the bottom edge, where `bottomInsetPt` excludes labels. */
function drawWatermark(canvas, watermark, { viewport, style: { textStyles } }) {
  const lines = [
    { text: watermark.title, textStyle: textStyles.planet, sizePt: 14 },
    { text: watermark.note, textStyle: textStyles.target, sizePt: 11 },
    { text: watermark.link, textStyle: textStyles.star, sizePt: 10 },
  ].filter(({ text }) => text);
  const textHeightPt = lines.reduce((sum, { sizePt }) => sum + sizePt * LINE_HEIGHT_EM, 0);
  const bandHeightPt = textHeightPt + 2 * WATERMARK_PADDING_PT;
  const maxWidthPt = viewport.width - 2 * WATERMARK_MARGIN_PT;
  const bandPaint = Skia.Paint();
  bandPaint.setColor(Skia.Color(DAY_PALETTE.toolbar));

  canvas.save();
  canvas.translate(0, viewport.height - bandHeightPt);
  canvas.drawRect(Skia.XYWHRect(0, 0, viewport.width, bandHeightPt), bandPaint);
  canvas.translate(WATERMARK_MARGIN_PT, WATERMARK_PADDING_PT);
  for (const { text, textStyle, sizePt } of lines) {
    const scale = Math.min(
      sizePt / textStyle.sizePt,
      maxWidthPt / measureTextWidthPt(text, textStyle)
    );
    canvas.save();
    canvas.translate(0, sizePt * BASELINE_EM);
    canvas.scale(scale, scale);
    canvas.drawText(text, 0, 0, textStyle.paint, textStyle.font);
    canvas.restore();
    canvas.translate(0, sizePt * LINE_HEIGHT_EM);
  }
  canvas.restore();
}

/**
 * Draws a sky photo in the coordinates of its viewport, and returns the texts of its labels.
 *
 * @param photo.frameInput the input of `drawSky`
 * @param photo.still `{ image, rotationDeg, brighten }`, or null if the camera was not running
 * @param photo.watermark the lines `{ title, note, link }`, of which `note` is optional
 */
export function drawPhoto(canvas, { frameInput, still, watermark }) {
  canvas.drawColor(Skia.Color(DAY_PALETTE.background));
  if (still) drawStill(canvas, still, frameInput.viewport);
  const labels = drawSky(canvas, frameInput);
  drawWatermark(canvas, watermark, frameInput);
  return labels.map((label) => label.candidate.text);
}
