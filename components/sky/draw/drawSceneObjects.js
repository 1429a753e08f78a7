import { drawMoon } from './drawMoon';
import { createLabelCandidate, LABEL_RANKS, RANK_PER_INDEX } from './labels';
import { drawGlow, projectEnuDirection } from './primitives';
import { computeStarRadiusPt, GLOW_RADII, MIN_STAR_RADIUS_PT } from './starAppearance';
import { toRadians } from '../../../utils/math/angle';
import { clampValue } from '../../../utils/math/scalar';
import { isInViewport } from '../../../utils/projection/projectPoint';
import { extrapolateDirection } from '../../../utils/scene';

/** About four times the true radius of the Sun and the Moon, so that the phase is legible. */
const ENLARGED_DISC_RADIUS_PT = 11;

const MIN_PLANET_RADIUS_PT = 2;
const STATION_RADIUS_PT = 4;
const SATELLITE_RADIUS_PT = 2.5;
const CROSS_RADIUS_PT = 5;

/** Returns `radiusPt`, reduced if necessary to the `maxRadiusDeg` of a body at `point`. */
function limitBodyRadiusPt(radiusPt, { maxRadiusDeg }, point, viewport) {
  'worklet';
  const { centerX, centerY, focalLengthPt } = viewport;
  const ptPerRad = Math.hypot(point.x - centerX, point.y - centerY, focalLengthPt);
  return clampValue(toRadians(maxRadiusDeg) * ptPerRad, MIN_STAR_RADIUS_PT, radiusPt);
}

function computeSymbolRadiusPt({ style, viewport }, object, point) {
  'worklet';
  switch (object.kind) {
    case 'sun':
    case 'moon':
      return limitBodyRadiusPt(ENLARGED_DISC_RADIUS_PT, object, point, viewport);
    case 'planet': {
      const radiusPt = Math.max(computeStarRadiusPt(object.magnitude), MIN_PLANET_RADIUS_PT);
      return limitBodyRadiusPt(radiusPt * style.starScale, object, point, viewport);
    }
    case 'satellite':
      return object.isStation ? STATION_RADIUS_PT : SATELLITE_RADIUS_PT;
    default:
      return CROSS_RADIUS_PT;
  }
}

function drawSymbol(frame, object, point, radiusPt) {
  'worklet';
  const { canvas } = frame;
  const { paints } = frame.style;
  const { x, y } = point;
  switch (object.kind) {
    case 'moon':
      drawMoon(frame, object, point, radiusPt);
      break;
    case 'sun':
    case 'planet':
      drawGlow(canvas, point, GLOW_RADII * radiusPt, paints.starGlow);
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

/** Returns the screen `{ x, y }` of an element of `scene.objects`, or null behind the camera. */
export function projectSceneObject(frame, object) {
  'worklet';
  return projectEnuDirection(frame, extrapolateDirection(object, frame.sceneAgeMs));
}

/**
 * Draws `frame.scene.objects` and returns their label candidates. While `frame.isQuiet`, only the
 * `isBright` objects have one.
 */
export function drawSceneObjects(frame) {
  'worklet';
  const candidates = [];
  frame.scene.objects.forEach((object, index) => {
    const point = projectSceneObject(frame, object);
    if (!isInViewport(point, frame.viewport)) return;
    const { id, name, noteKey, kind, isBright } = object;
    const radiusPt = computeSymbolRadiusPt(frame, object, point);
    drawSymbol(frame, object, point, radiusPt);
    if (frame.isQuiet && !isBright) return;

    // An object with a higher `index` is drawn on top, so it gets a lower `rank`.
    const rank =
      (isBright ? LABEL_RANKS.brightSceneObject : LABEL_RANKS.faintSceneObject) -
      index * RANK_PER_INDEX;
    candidates.push(
      createLabelCandidate(frame.style, {
        id,
        text: name,
        noteKey,
        role: kind,
        point,
        radiusPt,
        rank,
      })
    );
  });
  return candidates;
}
