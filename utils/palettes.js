/**
 * The colour tokens. Each key is also a Tailwind colour (`bg-surface`, `text-secondary`).
 * Text colours have a WCAG contrast of at least 4.5 on `background`, `surface` and `raised`.
 */
export const DAY_PALETTE = {
  background: '#000000',
  surface: '#18181b',
  raised: '#27272a',
  toolbar: 'rgba(12, 12, 14, 0.88)',
  sheet: 'rgba(16, 16, 18, 0.97)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  line: 'rgba(255, 255, 255, 0.14)',
  track: '#52525b',
  primary: '#fafafa',
  secondary: '#a1a1aa',
  accent: '#34d399',
  accentFill: '#10b981',
  accentSoft: '#06281e',
  onAccent: '#021a12',
  warning: '#fbbf24',
  warningSoft: '#261d06',
  danger: '#f87171',

  blueStar: '#bcd2ff',
  whiteStar: '#ffffff',
  yellowStar: '#fff0cf',
  orangeStar: '#ffc896',
  skyLabel: '#e4e4e7',
  constellation: '#9dbcf0',
  deepSky: '#a59ad0',
  satellite: '#7dd3fc',
  sun: '#fde68a',
  moonLit: '#f4f4f5',
  moonDark: '#27272a',
  moonEclipsed: '#8a3418',
  ground: 'rgba(9, 14, 12, 0.66)',
};

/**
 * Green and blue are zero. Pure red on black has a contrast of only 5.25, so all text is close to
 * full red, and `AppText` distinguishes `primary` from `secondary` by font weight.
 */
export const NIGHT_PALETTE = {
  background: '#000000',
  surface: '#140000',
  raised: '#240000',
  toolbar: 'rgba(12, 0, 0, 0.88)',
  sheet: 'rgba(12, 0, 0, 0.97)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  line: 'rgba(255, 0, 0, 0.28)',
  track: '#5c0000',
  primary: '#ff0000',
  secondary: '#f40000',
  accent: '#ff0000',
  accentFill: '#330000',
  accentSoft: '#2b0000',
  onAccent: '#ff0000',
  warning: '#ff0000',
  warningSoft: '#240000',
  danger: '#ff0000',

  blueStar: '#f00000',
  whiteStar: '#f00000',
  yellowStar: '#f00000',
  orangeStar: '#f00000',
  skyLabel: '#f00000',
  constellation: '#ec0000',
  deepSky: '#ec0000',
  satellite: '#f00000',
  sun: '#f00000',
  moonLit: '#e00000',
  moonDark: '#300000',
  moonEclipsed: '#700000',
  ground: 'rgba(14, 0, 0, 0.66)',
};

/** Overlays the camera feed in night mode. An alpha of 0.78 passes 22% of its green and blue. */
export const NIGHT_TINT_COLOR = 'rgba(40, 0, 0, 0.78)';

/**
 * Indexed by `brighten`. The camera has no exposure control, so this grey is blended over its
 * image with color-dodge, for a gain of 1, 1.37, 1.88 or 2.57: about one stop a step at gamma 2.2.
 */
export const GAIN_COLORS = ['#000000', '#454545', '#777777', '#9c9c9c'];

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
