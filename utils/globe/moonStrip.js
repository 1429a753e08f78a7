/** Callisto's orbit, 26.6 Jupiter radii to each side, and room for its label. */
export const STRIP_WIDTH_RADII = 58;

/** The width of a one-letter label on the narrowest strip. */
const MIN_LABEL_SPACING_RADII = 3.5;

/** Returns why `moon` cannot be seen: 'occulted', 'eclipsed' or 'inTransit'; or null if it can. */
export function getHiddenReason({ isOcculted, isEclipsed, isInTransit }) {
  if (isOcculted) return 'occulted';
  if (isEclipsed) return 'eclipsed';
  // A small telescope does not separate a moon from the bright disc behind it.
  return isInTransit ? 'inTransit' : null;
}

/** Moves ascending `positions` apart, equally in both directions, to at least `spacing`. */
function spreadPositions(positions, spacing) {
  return positions.map((_position, index) => {
    const bounds = positions.map((other, otherIndex) => other + (index - otherIndex) * spacing);
    const lowerBound = Math.max(...bounds.slice(0, index + 1));
    const upperBound = Math.min(...bounds.slice(index));
    return (lowerBound + upperBound) / 2;
  });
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
