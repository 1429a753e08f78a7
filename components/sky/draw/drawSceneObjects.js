import { createLabelCandidate } from './labels';
import { createCenteredBox, createCenteredRect, drawGlow, projectEnuDirection } from './primitives';
import { computeStarRadiusPt } from './starAppearance';
import { toDegrees } from '../../../utils/math/angle';
import { addVectors, scaleVector } from '../../../utils/math/vector';
import { isInViewport } from '../../../utils/projection/projectPoint';
import { extrapolateDirection } from '../../../utils/scene';

/**
 * The Sun and the Moon are drawn about four times their true size, so that the phase is legible.
 */
const DISC_RADIUS_PT = 11;

/** Half the side of the square inside such a disc. */
const DISC_INNER_PT = DISC_RADIUS_PT * Math.SQRT1_2;

const STATION_RADIUS_PT = 4;
const SATELLITE_RADIUS_PT = 2.5;
const CROSS_RADIUS_PT = 5;

/**
 * Adding this fraction of one direction to another moves it a short way along their great circle.
 */
const TANGENT_STEP = 0.01;

function drawMoon(frame, moon, point) {
  'worklet';
  const { canvas, style, scene } = frame;
  const { moonLit, moonDark } = style.paints;
  const sunwardPoint = projectEnuDirection(
    frame,
    addVectors(moon.directionEnu, scaleVector(scene.sunDirectionEnu, TANGENT_STEP))
  );
  const terminatorPt = DISC_RADIUS_PT * Math.abs(2 * moon.illuminatedFraction - 1);

  canvas.save();
  canvas.translate(point.x, point.y);
  canvas.rotate(toDegrees(Math.atan2(sunwardPoint.y - point.y, sunwardPoint.x - point.x)), 0, 0);
  canvas.drawCircle(0, 0, DISC_RADIUS_PT, moonDark);
  canvas.drawArc(createCenteredRect(0, 0, DISC_RADIUS_PT, DISC_RADIUS_PT), -90, 180, true, moonLit);
  canvas.drawOval(
    createCenteredRect(0, 0, terminatorPt, DISC_RADIUS_PT),
    moon.illuminatedFraction > 0.5 ? moonLit : moonDark
  );
  canvas.restore();
}

function getSymbolRadiusPt({ kind, magnitude, isStation }, starScale) {
  'worklet';
  if (kind === 'sun' || kind === 'moon') return DISC_RADIUS_PT;
  if (kind === 'planet') return Math.max(computeStarRadiusPt(magnitude), 2) * starScale;
  if (kind === 'satellite') return isStation ? STATION_RADIUS_PT : SATELLITE_RADIUS_PT;
  return CROSS_RADIUS_PT;
}

function drawSymbol(frame, object, point, radiusPt) {
  'worklet';
  const { canvas } = frame;
  const { paints } = frame.style;
  const { x, y } = point;
  switch (object.kind) {
    case 'moon':
      drawMoon(frame, object, point);
      break;
    case 'sun':
    case 'planet':
      drawGlow(canvas, point, 4 * radiusPt, paints.starGlow);
      canvas.drawCircle(x, y, radiusPt, paints[object.kind]);
      break;
    case 'satellite':
      canvas.drawCircle(
        x,
        y,
        radiusPt,
        object.isSunlit ? paints.satellite : paints.shadowedSatellite
      );
      break;
    default:
      canvas.drawLine(x - radiusPt, y, x + radiusPt, y, paints.invisibleObject);
      canvas.drawLine(x, y - radiusPt, x, y + radiusPt, paints.invisibleObject);
  }
}

/**
 * Draws the Sun, Moon, planets, satellites and invisible objects, and returns their label
 * `candidates`, and as `obstacles` the discs that no label may cover.
 */
export function drawSceneObjects(frame) {
  'worklet';
  const candidates = [];
  const obstacles = [];
  frame.scene.objects.forEach((object) => {
    const point = projectEnuDirection(frame, extrapolateDirection(object, frame.sceneAgeMs));
    if (!isInViewport(point, frame.viewport)) return;
    const { id, name, noteKey, kind } = object;
    const radiusPt = getSymbolRadiusPt(object, frame.style.starScale);
    drawSymbol(frame, object, point, radiusPt);
    if (kind === 'sun' || kind === 'moon') {
      obstacles.push(createCenteredBox(point.x, point.y, DISC_INNER_PT, DISC_INNER_PT));
    }
    candidates.push(
      createLabelCandidate(frame.style, { id, text: name, noteKey, role: kind, point, radiusPt })
    );
  });
  return { candidates, obstacles };
}
