import { wrapDegrees } from '../../utils/math/angle';
import { clampValue } from '../../utils/math/scalar';

const STEPS_BY_KEY = {
  ArrowLeft: { azimuth: -1 },
  ArrowRight: { azimuth: 1 },
  ArrowUp: { altitude: 1 },
  ArrowDown: { altitude: -1 },
  KeyQ: { roll: -1 },
  KeyE: { roll: 1 },
};

const TICK_INTERVAL_MS = 16;

/** A key press turns by this angle, and a held key accelerates to MAX_SPEED_DEG_PER_S. */
const PRESS_STEP_DEG = 0.5;
const ACCELERATION_DEG_PER_S2 = 70;
const MAX_SPEED_DEG_PER_S = 50;

function turnPhone(phone, key, angleDeg) {
  const { azimuth = 0, altitude = 0, roll = 0 } = STEPS_BY_KEY[key];
  const pose = phone.getPose();
  phone.setPose({
    azimuthDeg: wrapDegrees(pose.azimuthDeg + azimuth * angleDeg),
    altitudeDeg: clampValue(pose.altitudeDeg + altitude * angleDeg, -90, 90),
    rollDeg: pose.rollDeg + roll * angleDeg,
  });
}

/** Turns `phone` with the arrow keys, and rolls it with Q and E. */
export function attachKeyboardControl(phone) {
  const pressTimesMs = new Map();

  window.addEventListener('keydown', (event) => {
    if (!STEPS_BY_KEY[event.code] || event.target.matches('input, textarea')) return;
    event.preventDefault();
    if (event.repeat) return;
    pressTimesMs.set(event.code, performance.now());
    turnPhone(phone, event.code, PRESS_STEP_DEG);
  });
  window.addEventListener('keyup', (event) => pressTimesMs.delete(event.code));
  window.addEventListener('blur', () => pressTimesMs.clear());

  setInterval(() => {
    pressTimesMs.forEach((pressTimeMs, key) => {
      const heldS = (performance.now() - pressTimeMs) / 1000;
      const speedDegPerS = Math.min(heldS * ACCELERATION_DEG_PER_S2, MAX_SPEED_DEG_PER_S);
      turnPhone(phone, key, (speedDegPerS * TICK_INTERVAL_MS) / 1000);
    });
  }, TICK_INTERVAL_MS);
}
