import { toRadians } from '../math/angle';

/** The 35 mm equivalent of a typical main lens. No camera API reports the field of view. */
const EQUIVALENT_FOCAL_LENGTH_MM = 26;

/** The long side of a 4:3 frame that has the diagonal of a 36 × 24 mm frame. */
const EQUIVALENT_LONG_SIDE_MM = 34.61;
const FRAME_ASPECT_RATIO = 4 / 3;

/** Returns the pinhole model of a portrait camera frame that fills `width` × `height` pt. */
export function createViewport({ width, height }) {
  const longSidePt = Math.max(height, width * FRAME_ASPECT_RATIO);
  return {
    width,
    height,
    centerX: width / 2,
    centerY: height / 2,
    focalLengthPt: (longSidePt * EQUIVALENT_FOCAL_LENGTH_MM) / EQUIVALENT_LONG_SIDE_MM,
  };
}

/** Returns the screen distance from the center of a point that is `angleDeg` off the axis. */
export function toScreenRadiusPt(angleDeg, viewport) {
  'worklet';
  return viewport.focalLengthPt * Math.tan(toRadians(angleDeg));
}
