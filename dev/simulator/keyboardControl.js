import { wrapDegrees } from '../../utils/math/angle';
import { SECOND_MS } from '../../utils/math/duration';
import { clampValue } from '../../utils/math/scalar';

const SIGNS_BY_KEY = {
  ArrowLeft: { azimuthSign: -1 },
  ArrowRight: { azimuthSign: 1 },
  ArrowUp: { altitudeSign: 1 },
  ArrowDown: { altitudeSign: -1 },
  KeyQ: { rollSign: -1 },
  KeyE: { rollSign: 1 },
};

const TICK_INTERVAL_MS = 16;

/** A key press turns by this angle, and a held key accelerates to MAX_SPEED_DEG_PER_S. */
const PRESS_STEP_DEG = 0.5;
const ACCELERATION_DEG_PER_S2 = 70;
const MAX_SPEED_DEG_PER_S = 50;

function turnPhone(phone, key, angleDeg) {
  const { azimuthSign = 0, altitudeSign = 0, rollSign = 0 } = SIGNS_BY_KEY[key];
  const pose = phone.getPose();
  phone.setPose({
    azimuthDeg: wrapDegrees(pose.azimuthDeg + azimuthSign * angleDeg),
    altitudeDeg: clampValue(pose.altitudeDeg + altitudeSign * angleDeg, -90, 90),
    rollDeg: pose.rollDeg + rollSign * angleDeg,
  });
}

/** Turns `phone` with the arrow keys, and rolls it with Q and E. */
export function attachKeyboardControl(phone) {
  const pressTimesMs = new Map();

  window.addEventListener('keydown', (event) => {
    if (!SIGNS_BY_KEY[event.code] || event.target.matches('input, textarea')) return;
    event.preventDefault();
    if (event.repeat) return;
    pressTimesMs.set(event.code, performance.now());
    turnPhone(phone, event.code, PRESS_STEP_DEG);
  });
  window.addEventListener('keyup', (event) => pressTimesMs.delete(event.code));
  window.addEventListener('blur', () => pressTimesMs.clear());

  setInterval(() => {
    pressTimesMs.forEach((pressTimeMs, key) => {
      const pressDurationS = (performance.now() - pressTimeMs) / SECOND_MS;
      const speedDegPerS = Math.min(pressDurationS * ACCELERATION_DEG_PER_S2, MAX_SPEED_DEG_PER_S);
      turnPhone(phone, key, (speedDegPerS * TICK_INTERVAL_MS) / SECOND_MS);
    });
  }, TICK_INTERVAL_MS);
}
