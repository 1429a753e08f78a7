import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

const CHANNEL_COUNT = 4;

/** Returns the Skia image of a file in assets/textures. */
export function loadTexture(fileName) {
  const bytes = readFileSync(path.join(__dirname, '../../assets/textures', fileName));
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

function renderImage({ width, height }, draw) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color('transparent'));
  draw(surface.getCanvas());
  return surface.makeImageSnapshot();
}

/** Returns a planet map of equal cells. `colorRows` run north to south, and each west to east. */
export function createGridTexture(colorRows) {
  const cellWidth = 360 / colorRows[0].length;
  const cellHeight = 180 / colorRows.length;
  const paint = Skia.Paint();
  return renderImage({ width: 360, height: 180 }, (canvas) => {
    canvas.scale(cellWidth, cellHeight);
    colorRows.forEach((colors, y) =>
      colors.forEach((color, x) => {
        paint.setColor(Skia.Color(color));
        canvas.drawRect({ x, y, width: 1, height: 1 }, paint);
      })
    );
  });
}

/** Runs `draw(canvas)` on a transparent surface of `size`, and returns its RGBA bytes. */
export function renderBytes(size, draw) {
  const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return renderImage(size, draw).readPixels(0, 0, format);
}

/** Returns `{ x, y, red, green, blue, alpha }` for each pixel of the RGBA bytes `data`. */
export function listPixels({ data, width }) {
  return Array.from({ length: data.length / CHANNEL_COUNT }, (_value, index) => ({
    x: index % width,
    y: Math.floor(index / width),
    red: data[CHANNEL_COUNT * index],
    green: data[CHANNEL_COUNT * index + 1],
    blue: data[CHANNEL_COUNT * index + 2],
    alpha: data[CHANNEL_COUNT * index + 3],
  }));
}

/** Returns the result of `renderBytes` as rows of the objects of `listPixels`. */
export function renderPixels(size, draw) {
  const pixels = listPixels({ data: renderBytes(size, draw), width: size.width });
  return Array.from({ length: size.height }, (_row, y) =>
    pixels.slice(y * size.width, (y + 1) * size.width)
  );
}

/** Returns the opaque length of a line of `pixels`: the sum of `alpha` / 255. */
export function measureCoveragePx(pixels) {
  return pixels.reduce((sum, { alpha }) => sum + alpha / 255, 0);
}

/** Returns the names of the channels of `pixel` that exceed half of its largest, joined by '+'. */
export function getDominantChannels(pixel) {
  const threshold = Math.max(pixel.red, pixel.green, pixel.blue) / 2;
  return ['red', 'green', 'blue'].filter((channel) => pixel[channel] > threshold).join('+');
}
