/**
 * A row-major 4×5 colour matrix for night mode. It maps Rec. 709 luminance to red, sets green and
 * blue to zero, and keeps alpha.
 */
export const NIGHT_COLOR_MATRIX = [
  [0.2126, 0.7152, 0.0722, 0, 0],
  [0, 0, 0, 0, 0],
  [0, 0, 0, 0, 0],
  [0, 0, 0, 1, 0],
].flat();
