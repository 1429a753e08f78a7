import { clampValue } from '../../../utils/math/scalar';

/** The faintest magnitude of a first-magnitude star. */
export const FIRST_MAGNITUDE_LIMIT = 1.5;

const SECOND_MAGNITUDE_LIMIT = 2.5;

/** The radius of a glow, in units of the radius of its symbol. */
export const GLOW_RADII = 4;

export const MIN_STAR_RADIUS_PT = 0.75;
const MAX_STAR_RADIUS_PT = 6.5;
const ZERO_MAGNITUDE_RADIUS_PT = 4.4;
const RADIUS_RATIO_PER_MAGNITUDE = 0.74;

const COLOR_CLASSES = [
  { maxColorIndex: 0, colorName: 'blueStar' },
  { maxColorIndex: 0.55, colorName: 'whiteStar' },
  { maxColorIndex: 1.2, colorName: 'yellowStar' },
  { maxColorIndex: Infinity, colorName: 'orangeStar' },
];

const BRIGHTNESS_CLASSES = [
  { maxMagnitude: 3.5, opacity: 1 },
  { maxMagnitude: 5, opacity: 0.65 },
  { maxMagnitude: Infinity, opacity: 0.4 },
];

/** Every combination of palette colour and opacity, so that `drawStars` mutates no paint. */
export const STAR_PAINT_CLASSES = COLOR_CLASSES.flatMap(({ colorName }) =>
  BRIGHTNESS_CLASSES.map(({ opacity }) => ({ colorName, opacity }))
);

/** Returns the index in STAR_PAINT_CLASSES for a magnitude and a B−V colour index. */
export function getStarPaintIndex(magnitude, colorIndex) {
  let colorClass = 0;
  while (colorIndex > COLOR_CLASSES[colorClass].maxColorIndex) colorClass++;
  let brightnessClass = 0;
  while (magnitude > BRIGHTNESS_CLASSES[brightnessClass].maxMagnitude) brightnessClass++;
  return colorClass * BRIGHTNESS_CLASSES.length + brightnessClass;
}

/** Returns the key in `style.textStyles` for the label of a star of `magnitude`. */
export function getStarLabelRole(magnitude) {
  if (magnitude <= FIRST_MAGNITUDE_LIMIT) return 'brightStar';
  return magnitude <= SECOND_MAGNITUDE_LIMIT ? 'star' : 'faintStar';
}

/** Returns the drawn radius of a star or planet of `magnitude`. */
export function computeStarRadiusPt(magnitude) {
  'worklet';
  const radiusPt = ZERO_MAGNITUDE_RADIUS_PT * RADIUS_RATIO_PER_MAGNITUDE ** magnitude;
  return clampValue(radiusPt, MIN_STAR_RADIUS_PT, MAX_STAR_RADIUS_PT);
}
