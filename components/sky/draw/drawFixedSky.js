import { drawGlow, drawShortenedLine } from './primitives';
import { FIRST_MAGNITUDE_LIMIT, GLOW_RADII } from './starAppearance';
import { projectSegments } from '../../../utils/projection/projectSegments';

/** Distance from each end of a constellation line to the center of its star. */
const LINE_GAP_PT = 6;

function drawSegments({ canvas, j2000ToDevice, viewport }, segments, paint) {
  'worklet';
  projectSegments(segments, j2000ToDevice, viewport).forEach(({ start, end }) => {
    drawShortenedLine(canvas, start, end, LINE_GAP_PT, LINE_GAP_PT, paint);
  });
}

/** Draws the lines of `FIXED_SKY.constellations`. */
export function drawConstellationLines(frame, { brightSegments, faintSegments }) {
  'worklet';
  drawSegments(frame, faintSegments, frame.style.paints.faintConstellationLine);
  drawSegments(frame, brightSegments, frame.style.paints.brightConstellationLine);
}

/** Draws `FIXED_SKY.stars` at `points`, the result of `projectGrid`. */
export function drawStars({ canvas, style }, { magnitudes, radiiPt, paintIndices }, points) {
  'worklet';
  const { starScale, starPaints } = style;
  for (let pointIndex = 0; pointIndex < points.length; pointIndex++) {
    const point = points[pointIndex];
    const { index } = point;
    const radiusPt = radiiPt[index] * starScale;
    if (magnitudes[index] <= FIRST_MAGNITUDE_LIMIT) {
      drawGlow(canvas, point, GLOW_RADII * radiusPt, style.paints.starGlow);
    }
    canvas.drawCircle(point.x, point.y, radiusPt, starPaints[paintIndices[index]]);
  }
}
