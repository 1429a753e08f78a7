import { ImageFormat, Skia } from '@shopify/react-native-skia';

export const STILL_GRAY_LEVEL = 40;
const MARKER_RADIUS_PX = 30;

/** A JPEG APP1 segment with one EXIF tag: orientation 6, which turns the pixels 90° clockwise. */
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex'
);

/**
 * Returns a camera still of a grey sky, with a pure green marker `markerOffsetPx` above its center.
 * With `hasExifRotation` its pixels are stored sideways, as in a portrait still from an iPhone.
 */
export function createStill({ width, height, markerOffsetPx, hasExifRotation = false }) {
  const surface = hasExifRotation
    ? Skia.Surface.Make(height, width)
    : Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  const markerPaint = Skia.Paint();
  markerPaint.setColor(Skia.Color('#00ff00'));
  canvas.drawColor(
    Skia.Color(`rgb(${STILL_GRAY_LEVEL}, ${STILL_GRAY_LEVEL}, ${STILL_GRAY_LEVEL})`)
  );
  canvas.translate(surface.width() / 2, surface.height() / 2);
  canvas.rotate(hasExifRotation ? -90 : 0, 0, 0);
  canvas.drawCircle(0, -markerOffsetPx, MARKER_RADIUS_PX, markerPaint);

  const jpeg = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100);
  const segments = hasExifRotation
    ? [jpeg.slice(0, 2), EXIF_ROTATION_SEGMENT, jpeg.slice(2)]
    : [jpeg];
  return { base64: Buffer.concat(segments).toString('base64'), lastTiltedUp: null };
}
