import { clampValue } from '../../../utils/math/scalar';

const COLOR_CLASSES = [
  { maxColorIndex: 0, colorName: 'blueStar' },
  { maxColorIndex: 0.55, colorName: 'whiteStar' },
  { maxColorIndex: 1.2, colorName: 'yellowStar' },
  { maxColorIndex: Infinity, colorName: 'orangeStar' },
];

const BRIGHTNESS_CLASSES = [
  { maxMagnitude: 3.5, opacity: 1 },
  { maxMagnitude: 5, opacity: 0.7 },
  { maxMagnitude: Infinity, opacity: 0.45 },
];

/** Every combination of palette colour and opacity, so that a frame changes no paint. */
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

/** Returns the drawn radius of a star or planet of `magnitude`. */
export function computeStarRadiusPt(magnitude) {
  'worklet';
  return clampValue(3.7 * 0.77 ** magnitude, 0.75, 6.5);
}
