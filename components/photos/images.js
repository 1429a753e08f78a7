import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';

import { NIGHT_COLOR_MATRIX } from '../../utils/colorMatrices';

/** A grid tile is about 160 pt wide, at up to 3 pixels per pt. */
export const THUMBNAIL_SIZE_PX = { width: 480, height: 480 };
const THUMBNAIL_QUALITY_PCT = 85;

/**
 * Returns the Skia image in `base64`, or null if it holds none. Skia applies any EXIF orientation.
 */
export function decodeImage(base64) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
}

/** Draws `image` about the center of an area of `size`, turned clockwise by `rotationDeg`. */
export function drawCenteredImage(canvas, image, { size, scale, rotationDeg = 0, paint = null }) {
  canvas.save();
  canvas.translate(size.width / 2, size.height / 2);
  canvas.rotate(rotationDeg, 0, 0);
  canvas.scale(scale, scale);
  const [left, top] = [-image.width() / 2, -image.height() / 2];
  canvas.drawImageOptions(image, left, top, FilterMode.Linear, MipmapMode.Linear, paint);
  canvas.restore();
}

function encodeThumbnail(image, paint, format) {
  const size = THUMBNAIL_SIZE_PX;
  const surface = Skia.Surface.Make(size.width, size.height);
  const scale = Math.max(size.width / image.width(), size.height / image.height());
  drawCenteredImage(surface.getCanvas(), image, { size, scale, paint });
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(format, THUMBNAIL_QUALITY_PCT);
  snapshot.dispose();
  surface.dispose();
  return base64;
}

/** Returns `{ thumbnail, nightThumbnail }` in base64: the center of a photo, natural and in red. */
export function createThumbnails(photoBase64) {
  const image = decodeImage(photoBase64);
  if (!image) throw new Error(`photoBase64 is not an image: length=${photoBase64.length}`);
  const nightPaint = Skia.Paint();
  nightPaint.setColorFilter(Skia.ColorFilter.MakeMatrix(NIGHT_COLOR_MATRIX));
  const thumbnails = {
    thumbnail: encodeThumbnail(image, null, ImageFormat.JPEG),
    // JPEG's chroma subsampling would add green and blue.
    nightThumbnail: encodeThumbnail(image, nightPaint, ImageFormat.PNG),
  };
  image.dispose();
  return thumbnails;
}
