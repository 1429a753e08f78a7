// Eye safety. `scene.hazardousSunEnu` is the Sun at the clock's time, whatever time the sky shows.
import { createLabelCandidate } from './labels';
import { projectEnuDirection } from './primitives';
import { SOLAR_EXCLUSION_RADIUS_DEG } from '../../../utils/guidance/solarZone';
import { toRadians } from '../../../utils/math/angle';
import { transformVector } from '../../../utils/math/matrix';
import { isInViewport } from '../../../utils/projection/projectPoint';

const SOLAR_ZONE_COSINE = Math.cos(toRadians(SOLAR_EXCLUSION_RADIUS_DEG));

const RING_RADIUS_PT = 11;
const RAY_START_PT = 16;
const RAY_END_PT = 22;
const RAY_COUNT = 8;

/** Returns whether the screen `point` is within SOLAR_EXCLUSION_RADIUS_DEG of the hazardous Sun. */
export function isPointInSolarZone({ scene, enuToDevice, viewport }, point) {
  'worklet';
  if (!scene.hazardousSunEnu) return false;
  const sun = transformVector(enuToDevice, scene.hazardousSunEnu);
  const x = point.x - viewport.centerX;
  const y = viewport.centerY - point.y;
  const z = -viewport.focalLengthPt;
  return sun.x * x + sun.y * y + sun.z * z > SOLAR_ZONE_COSINE * Math.hypot(x, y, z);
}

/** Draws a warning symbol on the hazardous Sun, and returns its 0 or 1 label candidates. */
export function drawRealSun(frame) {
  'worklet';
  const { canvas, style, scene, viewport } = frame;
  const point = scene.hazardousSunEnu && projectEnuDirection(frame, scene.hazardousSunEnu);
  if (!isInViewport(point, viewport)) return [];

  canvas.save();
  canvas.translate(point.x, point.y);
  canvas.drawCircle(0, 0, RING_RADIUS_PT, style.paints.realSunRing);
  for (let rayIndex = 0; rayIndex < RAY_COUNT; rayIndex++) {
    canvas.drawLine(RAY_START_PT, 0, RAY_END_PT, 0, style.paints.realSunRing);
    canvas.rotate(360 / RAY_COUNT, 0, 0);
  }
  canvas.restore();
  return [
    createLabelCandidate(style, {
      id: 'real-sun',
      text: style.notes.realSun,
      noteKey: 'sunWarning',
      role: 'realSun',
      point,
      radiusPt: RAY_END_PT,
    }),
  ];
}
