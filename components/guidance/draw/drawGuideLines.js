import { REFERENCE_RADIUS_PT } from './layoutGuidance';
import { toEnuDirection } from '../../../utils/math/direction';
import { drawShortenedLine, projectEnuDirection } from '../../sky/draw/primitives';

/** Gap at both ends of a `guideLine` segment, so that it does not cover a figure's stars. */
const SEGMENT_GAP_PT = 4;

/** Azimuth span of each dash of `drawLevelLine`. */
const LEVEL_STEP_DEG = 4;

/** Maximum azimuth offset from `centerDeg`. A 360° line would cross other bright objects. */
const LEVEL_HALF_SPAN_DEG = 34;

function drawSegment(frame, startEnu, endEnu) {
  'worklet';
  const start = projectEnuDirection(frame, startEnu);
  const end = start && projectEnuDirection(frame, endEnu);
  if (!end) return;
  const { canvas, style } = frame;
  drawShortenedLine(canvas, start, end, SEGMENT_GAP_PT, SEGMENT_GAP_PT, style.paints.guideLine);
}

/** Draws `overlay.segmentsEnu`: a pass's track or a figure's lines. */
export function drawSegments(frame, segmentsEnu) {
  'worklet';
  for (let index = 0; index < segmentsEnu.length; index += 2) {
    drawSegment(frame, segmentsEnu[index], segmentsEnu[index + 1]);
  }
}

/** Draws a dashed arc of constant `altitudeDeg` that is centered on `centerDeg`. */
export function drawLevelLine(frame, { altitudeDeg, azimuthDeg: centerDeg }) {
  'worklet';
  for (
    let offsetDeg = -LEVEL_HALF_SPAN_DEG;
    offsetDeg < LEVEL_HALF_SPAN_DEG;
    offsetDeg += LEVEL_STEP_DEG
  ) {
    const azimuthDeg = centerDeg + offsetDeg;
    drawSegment(
      frame,
      toEnuDirection({ altitudeDeg, azimuthDeg }),
      toEnuDirection({ altitudeDeg, azimuthDeg: azimuthDeg + LEVEL_STEP_DEG })
    );
  }
}

/** Circles `layout.referencePoint` and joins it to the ring at `layout.targetPoint`. */
export function drawReference(
  { canvas, style: { paints } },
  { referencePoint, targetPoint, ringRadiusPt }
) {
  'worklet';
  const { x, y } = referencePoint;
  canvas.drawCircle(x, y, REFERENCE_RADIUS_PT, paints.reticle);
  if (!targetPoint) return;
  const startGapPt = REFERENCE_RADIUS_PT + SEGMENT_GAP_PT;
  const endGapPt = ringRadiusPt + SEGMENT_GAP_PT;
  drawShortenedLine(canvas, referencePoint, targetPoint, startGapPt, endGapPt, paints.guideLine);
}
