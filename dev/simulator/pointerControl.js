import { MAX_TAP_DISTANCE_PT } from '../../components/sky/SkyGestureArea';
import { i18n } from '../../localization/i18n';
import { applyDrag } from '../../utils/orientation/dragPose';
import { createViewport } from '../../utils/projection/viewport';

/** A drag across a 390 pt screen turns by 70°, and the 2° ring is still 22 pt of drag wide. */
const TURN_GAIN = 2;

/**
 * Turns `phone` during a pointer drag that starts on SkyGestureArea. It turns in the direction of
 * the drag, as in `attachKeyboardControl`, so a drag along the arrow approaches the target.
 */
export function attachPointerControl(phone) {
  const skyLabel = i18n.t('sky:canvasLabel');
  let drag = null;

  function startDrag({ target, isPrimary, button, clientX, clientY }) {
    if (!isPrimary || button !== 0 || target.ariaLabel !== skyLabel) return;
    const { focalLengthPt } = createViewport(target.getBoundingClientRect());
    const point = { x: clientX, y: clientY };
    drag = { focalLengthPt, startPoint: point, previousPoint: point, isTurning: false };
  }

  function continueDrag({ isPrimary, clientX, clientY }) {
    if (!drag || !isPrimary) return;
    const { focalLengthPt, startPoint, previousPoint } = drag;
    const distancePt = Math.hypot(clientX - startPoint.x, clientY - startPoint.y);
    drag.previousPoint = { x: clientX, y: clientY };
    drag.isTurning ||= distancePt > MAX_TAP_DISTANCE_PT;
    if (!drag.isTurning) return;

    // `applyDrag` takes the displacement of the sky, which is opposite to the turn.
    const skyDisplacement = {
      deltaXPt: TURN_GAIN * (previousPoint.x - clientX),
      deltaYPt: TURN_GAIN * (previousPoint.y - clientY),
    };
    const pose = phone.getPose();
    phone.setPose({ ...pose, ...applyDrag(pose, skyDisplacement, focalLengthPt) });
  }

  function endDrag() {
    drag = null;
  }

  window.addEventListener('pointerdown', startDrag);
  window.addEventListener('pointermove', continueDrag);
  window.addEventListener('pointerup', endDrag);
  window.addEventListener('pointercancel', endDrag);
}
