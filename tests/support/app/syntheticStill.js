import { ImageFormat, Skia } from '@shopify/react-native-skia';

export const STILL_GRAY_LEVEL = 40;
const MARKER_RADIUS_PX = 30;
const JPEG_START_MARKER_LENGTH = 2;

/** Returns a JPEG APP1 segment whose only EXIF tag is `orientation` (1 to 8). */
function createExifSegment(orientation) {
  return Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex'
  );
}

function encodeMarkerJpeg({ width, height }, markerCenter) {
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  const markerPaint = Skia.Paint();
  markerPaint.setColor(Skia.Color('#00ff00'));
  canvas.drawColor(
    Skia.Color(`rgb(${STILL_GRAY_LEVEL}, ${STILL_GRAY_LEVEL}, ${STILL_GRAY_LEVEL})`)
  );
  canvas.drawCircle(markerCenter.x, markerCenter.y, MARKER_RADIUS_PX, markerPaint);
  return Buffer.from(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100));
}

/**
 * Returns a grey base64 JPEG in the preview's orientation, as on Android. It has a green marker
 * `markerOffsetPx` above its center.
 */
export function createPortraitJpeg({ width, height, markerOffsetPx }) {
  const markerCenter = { x: width / 2, y: height / 2 - markerOffsetPx };
  return encodeMarkerJpeg({ width, height }, markerCenter).toString('base64');
}

/**
 * Returns the scene of `createPortraitJpeg` as on iOS: tagged with `exifOrientation`, and in the
 * sensor's orientation, whose left edge is the preview's top edge.
 */
export function createSensorJpeg({ width, height, markerOffsetPx }, exifOrientation) {
  const markerCenter = { x: height / 2 - markerOffsetPx, y: width / 2 };
  const jpeg = encodeMarkerJpeg({ width: height, height: width }, markerCenter);
  return Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    createExifSegment(exifOrientation),
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]).toString('base64');
}
