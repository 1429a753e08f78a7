// Renders the app mark (an arrow, the hold ring and a star) to the PNG files in assets/.
const fs = require('node:fs');
const path = require('node:path');

const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const MARK = require('../assets/mark.json');

const ICON_SIZE_PX = 1024;
const BRAND_COLORS = { accent: '#34d399', star: '#fafafa' };

const IMAGES = [
  { fileName: 'icon.png', markFraction: 0.68, background: '#050807', ...BRAND_COLORS },
  // Android masks the outer third of an adaptive icon and of a splash icon.
  { fileName: 'adaptive-icon.png', markFraction: 0.46, background: '#00000000', ...BRAND_COLORS },
  // The splash screen is shown before `nightMode` is read, so `accent` and `star` are dark.
  {
    fileName: 'splash-icon.png',
    markFraction: 0.6,
    background: '#00000000',
    accent: '#065f46',
    star: '#71717a',
  },
];

function renderImage(CanvasKit, { markFraction, background, accent, star }) {
  const surface = CanvasKit.MakeSurface(ICON_SIZE_PX, ICON_SIZE_PX);
  const canvas = surface.getCanvas();
  const scale = (ICON_SIZE_PX * markFraction) / MARK.size;
  const marginPx = (ICON_SIZE_PX * (1 - markFraction)) / 2;
  canvas.clear(CanvasKit.parseColorString(background));
  canvas.translate(marginPx, marginPx);
  canvas.scale(scale, scale);

  const paint = new CanvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeWidth(MARK.ringWidth);
  paint.setStrokeCap(CanvasKit.StrokeCap.Round);
  for (const [svgPath, color, style] of [
    [MARK.ringPath, accent, CanvasKit.PaintStyle.Stroke],
    [MARK.arrowPath, accent, CanvasKit.PaintStyle.Fill],
    [MARK.starPath, star, CanvasKit.PaintStyle.Fill],
  ]) {
    paint.setColor(CanvasKit.parseColorString(color));
    paint.setStyle(style);
    canvas.drawPath(CanvasKit.Path.MakeFromSVGString(svgPath), paint);
  }
  return surface.makeImageSnapshot().encodeToBytes();
}

initializeCanvasKit().then((CanvasKit) => {
  for (const image of IMAGES) {
    fs.writeFileSync(
      path.join(__dirname, '../assets', image.fileName),
      renderImage(CanvasKit, image)
    );
  }
});
