import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';

import { NIGHT_COLOR_MATRIX } from '../../utils/palettes';

/** A `PhotoTile` is about 160 pt wide, at up to 3 pixels per pt. */
export const THUMBNAIL_SIZE_PX = { width: 480, height: 480 };
const THUMBNAIL_QUALITY_PCT = 85;

/**
 * Returns the Skia image in `base64` with its EXIF orientation applied, or null if decoding fails.
 */
export function decodeImage(base64) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
}

/**
 * Draws `image`, rotated clockwise by `rotationDeg` (0, ±90 or 180), centered on an area of
 * `size` at the smallest scale that covers the area.
 */
export function drawCoveringImage(canvas, image, { size, rotationDeg = 0, paint = null }) {
  const width = image.width();
  const height = image.height();
  const areAxesSwapped = Math.abs(rotationDeg) === 90;
  const scale = areAxesSwapped
    ? Math.max(size.width / height, size.height / width)
    : Math.max(size.width / width, size.height / height);
  canvas.save();
  canvas.translate(size.width / 2, size.height / 2);
  canvas.rotate(rotationDeg, 0, 0);
  canvas.scale(scale, scale);
  canvas.drawImageOptions(
    image,
    -width / 2,
    -height / 2,
    FilterMode.Linear,
    MipmapMode.Linear,
    paint
  );
  canvas.restore();
}

function encodeThumbnail(image, paint, format) {
  const size = THUMBNAIL_SIZE_PX;
  const surface = Skia.Surface.Make(size.width, size.height);
  drawCoveringImage(surface.getCanvas(), image, { size, paint });
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(format, THUMBNAIL_QUALITY_PCT);
  snapshot.dispose();
  surface.dispose();
  return base64;
}

/**
 * Returns `{ thumbnail, nightThumbnail }` in base64: a center crop of `photoBase64`, without and
 * with NIGHT_COLOR_MATRIX.
 */
export function createThumbnails(photoBase64) {
  const image = decodeImage(photoBase64);
  if (!image) throw new Error(`photoBase64 is not an image: length=${photoBase64.length}`);
  const nightPaint = Skia.Paint();
  nightPaint.setColorFilter(Skia.ColorFilter.MakeMatrix(NIGHT_COLOR_MATRIX));
  const thumbnails = {
    thumbnail: encodeThumbnail(image, null, ImageFormat.JPEG),
    // The chroma subsampling of `ImageFormat.JPEG` would add green and blue.
    nightThumbnail: encodeThumbnail(image, nightPaint, ImageFormat.PNG),
  };
  image.dispose();
  return thumbnails;
}
