/** In Jupiter radii: Callisto's maximum offset of 26.6 on each side, plus a label margin. */
export const STRIP_WIDTH_RADII = 58;

/** 12 pt on the narrowest strip (200 pt), which exceeds the 9 pt width of a one-letter label. */
const MIN_LABEL_SPACING_RADII = 3.5;

/** Returns why `moon` cannot be seen: 'occulted', 'eclipsed' or 'inTransit'; or null if it can. */
export function getHiddenReason({ isOcculted, isEclipsed, isInTransit }) {
  if (isOcculted) return 'occulted';
  if (isEclipsed) return 'eclipsed';
  // `isInTransit` counts as hidden: a small telescope does not resolve a moon against the disc.
  return isInTransit ? 'inTransit' : null;
}

/**
 * Returns ascending `positions` displaced to at least `spacing` apart. It averages a rightward and
 * a leftward displacement, so the result is symmetric.
 */
function spreadPositions(positions, spacing) {
  const shiftedRight = [...positions];
  for (let index = 1; index < positions.length; index++) {
    shiftedRight[index] = Math.max(positions[index], shiftedRight[index - 1] + spacing);
  }
  const shiftedLeft = [...positions];
  for (let index = positions.length - 2; index >= 0; index--) {
    shiftedLeft[index] = Math.min(positions[index], shiftedLeft[index + 1] - spacing);
  }
  return shiftedRight.map((position, index) => (position + shiftedLeft[index]) / 2);
}

/**
 * Returns `{ id, dotFraction, labelFraction }` for each of `moons` that can be seen. Fractions are
 * of the strip's width, from its east end. Labels are displaced so that they do not overlap.
 */
export function layoutMoonStrip(moons) {
  const dots = moons
    .filter((moon) => !getHiddenReason(moon))
    .map(({ id, eastRadii }) => ({ id, dotFraction: 0.5 - eastRadii / STRIP_WIDTH_RADII }))
    .sort((first, second) => first.dotFraction - second.dotFraction);
  const labelFractions = spreadPositions(
    dots.map(({ dotFraction }) => dotFraction),
    MIN_LABEL_SPACING_RADII / STRIP_WIDTH_RADII
  );
  return dots.map((dot, index) => ({ ...dot, labelFraction: labelFractions[index] }));
}
