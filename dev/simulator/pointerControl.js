import { i18n } from '../../localization/i18n';
import { applyDrag } from '../../utils/orientation/dragPose';
import { createViewport } from '../../utils/projection/viewport';

/** Equals the maximum distance of the sky's tap gesture, so that a tap never turns the phone. */
const MIN_DRAG_DISTANCE_PT = 12;

/** A drag across a 390 pt screen turns by 70°, and the 2° ring is still 22 pt of drag wide. */
const TURN_GAIN = 2;

/**
 * Turns `phone` while a mouse or a finger is dragged from the sky's gesture area. It turns in the
 * direction of the drag, as with the arrow keys, so that a drag obeys the arrow and the voice.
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
    drag.isTurning ||= distancePt > MIN_DRAG_DISTANCE_PT;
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
