import { createCenteredRect, projectEnuDirection } from './primitives';
import { toDegrees } from '../../../utils/math/angle';
import { addVectors, scaleVector } from '../../../utils/math/vector';

/** Adding this multiple of a vector to a direction gives a nearby point on their great circle. */
const TANGENT_STEP = 0.01;

/** Returns the screen angle, clockwise from the x axis, of `vectorEnu` at the Moon's `point`. */
function computeScreenAngleRad(frame, moon, point, vectorEnu) {
  'worklet';
  const { x, y } = projectEnuDirection(
    frame,
    addVectors(moon.directionEnu, scaleVector(vectorEnu, TANGENT_STEP))
  );
  return Math.atan2(y - point.y, x - point.x);
}

function drawPhase(frame, moon, point, radiusPt) {
  'worklet';
  const { canvas, style, scene } = frame;
  const { moonLit, moonDark } = style.paints;
  const terminatorPt = radiusPt * Math.abs(2 * moon.illuminatedFraction - 1);
  canvas.rotate(toDegrees(computeScreenAngleRad(frame, moon, point, scene.sunDirectionEnu)), 0, 0);
  canvas.drawCircle(0, 0, radiusPt, moonDark);
  canvas.drawArc(createCenteredRect(0, 0, radiusPt, radiusPt), -90, 180, true, moonLit);
  canvas.drawOval(
    createCenteredRect(0, 0, terminatorPt, radiusPt),
    moon.illuminatedFraction > 0.5 ? moonLit : moonDark
  );
}

/** Earth's umbra is enlarged by the same factor as the Moon, so it covers the true fraction. */
function drawEclipse(frame, moon, point, radiusPt) {
  'worklet';
  const { canvas, style } = frame;
  const { separationDeg, umbraRadiusDeg, moonRadiusDeg, umbraOffsetEnu, type } = moon.eclipse;
  if (type === 'total') {
    canvas.drawCircle(0, 0, radiusPt, style.paints.moonEclipsed);
    return;
  }
  const ptPerDeg = radiusPt / moonRadiusDeg;
  const rect = createCenteredRect(0, 0, radiusPt, radiusPt);
  canvas.rotate(toDegrees(computeScreenAngleRad(frame, moon, point, umbraOffsetEnu)), 0, 0);
  canvas.clipRRect({ rect, rx: radiusPt, ry: radiusPt }, style.intersectClipOp, true);
  canvas.drawCircle(0, 0, radiusPt, style.paints.moonLit);
  canvas.drawCircle(
    separationDeg * ptPerDeg,
    0,
    umbraRadiusDeg * ptPerDeg,
    style.paints.moonEclipsed
  );
}

/** Draws the scene object `moon` at `point`, with its phase lit toward the Sun or its eclipse. */
export function drawMoon(frame, moon, point, radiusPt) {
  'worklet';
  frame.canvas.save();
  frame.canvas.translate(point.x, point.y);
  if (moon.eclipse) drawEclipse(frame, moon, point, radiusPt);
  else drawPhase(frame, moon, point, radiusPt);
  frame.canvas.restore();
}
