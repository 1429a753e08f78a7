/** Limits `value` to [minimum, maximum]. */
export function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Interpolates linearly: `start` at fraction 0, `end` at fraction 1. */
export function interpolateValue(start, end, fraction) {
  'worklet';
  return start + (end - start) * fraction;
}

/** Hermite step: 0 at `zeroEdge`, 1 at `oneEdge`, constant outside. Either edge may be larger. */
export function computeSmoothstep(zeroEdge, oneEdge, value) {
  'worklet';
  const fraction = clampValue((value - zeroEdge) / (oneEdge - zeroEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Rounds `value` to one decimal. Adding 0 converts -0 to 0. */
export function roundToTenth(value) {
  return Math.round(value * 10) / 10 + 0;
}
