import { drawBadge, getBadgeBox } from './drawBadge';
import { projectEnuDirection } from './primitives';
import { toDegrees } from '../../../utils/math/angle';
import { toEnuDirection } from '../../../utils/math/direction';
import { computeHorizonLine } from '../../../utils/projection/horizonLine';
import { isInViewport } from '../../../utils/projection/projectPoint';

/** Returns the `{ text, box }` of each compass point that is in the viewport. */
export function listCompassBadges(frame) {
  'worklet';
  const { compassLabels, textStyles } = frame.style;
  const badges = [];
  compassLabels.forEach((text, index) => {
    const azimuthDeg = (360 * index) / compassLabels.length;
    const point = projectEnuDirection(frame, toEnuDirection({ altitudeDeg: 0, azimuthDeg }));
    if (isInViewport(point, frame.viewport)) {
      badges.push({ text, box: getBadgeBox(text, point, textStyles.compass) });
    }
  });
  return badges;
}

/** Dims everything below the horizon, then draws the horizon and `compassBadges`. */
export function drawHorizon(frame, compassBadges) {
  'worklet';
  const { canvas, viewport, style } = frame;
  const extentPt = viewport.width + viewport.height;
  const { rollRad, offsetPt } = computeHorizonLine(frame.deviceToEnu, viewport, extentPt);

  canvas.save();
  canvas.translate(viewport.centerX, viewport.centerY);
  canvas.rotate(toDegrees(rollRad), 0, 0);
  canvas.drawRect(
    { x: -extentPt, y: offsetPt, width: 2 * extentPt, height: 2 * extentPt },
    style.paints.ground
  );
  canvas.drawLine(-extentPt, offsetPt, extentPt, offsetPt, style.paints.horizon);
  canvas.restore();

  compassBadges.forEach((badge) => drawBadge(frame, badge, style.textStyles.compass, 1));
}
