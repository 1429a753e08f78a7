import { BlendMode, Skia } from '@shopify/react-native-skia';

import { drawCenteredImage } from './images';
import { DAY_PALETTE, GAIN_COLORS } from '../../utils/palettes';
import { computeStillPlacement, getUpDirection } from '../../utils/photos/stillPlacement';
import { measureTextWidthPt } from '../../utils/projection/labelLayout';
import { drawSky } from '../sky/draw/drawSky';

const IMPRINT_MARGIN_PT = 14;
const IMPRINT_PADDING_PT = 9;
const LINE_HEIGHT_EM = 1.45;
const BASELINE_EM = 1.08;

function drawStill(canvas, { image, lastTiltedUp, brighten }, { viewport, deviceToEnu }) {
  const placement = computeStillPlacement(
    { width: image.width(), height: image.height() },
    viewport,
    lastTiltedUp ?? getUpDirection(deviceToEnu)
  );
  drawCenteredImage(canvas, image, { size: viewport, ...placement });
  canvas.drawColor(Skia.Color(GAIN_COLORS[brighten]), BlendMode.ColorDodge);
}

/** Draws a band along the bottom edge, which the Sky screen's bottom bar kept clear of labels. */
function drawImprint(canvas, imprint, { viewport, style: { textStyles } }) {
  const lines = [
    { text: imprint.title, textStyle: textStyles.planet, sizePt: 14 },
    { text: imprint.note, textStyle: textStyles.target, sizePt: 11 },
    { text: imprint.link, textStyle: textStyles.star, sizePt: 10 },
  ].filter(({ text }) => text);
  const textHeightPt = lines.reduce((sum, { sizePt }) => sum + sizePt * LINE_HEIGHT_EM, 0);
  const bandHeightPt = textHeightPt + 2 * IMPRINT_PADDING_PT;
  const maxWidthPt = viewport.width - 2 * IMPRINT_MARGIN_PT;
  const bandPaint = Skia.Paint();
  bandPaint.setColor(Skia.Color(DAY_PALETTE.toolbar));

  canvas.save();
  canvas.translate(0, viewport.height - bandHeightPt);
  canvas.drawRect(Skia.XYWHRect(0, 0, viewport.width, bandHeightPt), bandPaint);
  canvas.translate(IMPRINT_MARGIN_PT, IMPRINT_PADDING_PT);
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
 * @param photo.still `{ image, lastTiltedUp, brighten }`, or null on the black sky
 * @param photo.imprint the lines `{ title, note, link }`, of which `note` is optional
 */
export function drawPhoto(canvas, { frameInput, still, imprint }) {
  canvas.drawColor(Skia.Color(DAY_PALETTE.background));
  if (still) drawStill(canvas, still, frameInput);
  const labels = drawSky(canvas, frameInput);
  drawImprint(canvas, imprint, frameInput);
  return labels.map((label) => label.candidate.text);
}
