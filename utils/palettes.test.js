import { DAY_PALETTE, NIGHT_PALETTE, NIGHT_TINT_COLOR } from './palettes';

function parseChannels(color) {
  return color.startsWith('#')
    ? color.match(/\w\w/g).map((hex) => parseInt(hex, 16))
    : color.match(/[\d.]+/g).map(Number);
}

/** WCAG 2 relative luminance. */
function computeLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['primary', 'secondary', 'accent', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'raised'].map((surface) => [text, surface])
  ),
  ...['skyLabel', 'constellation', 'deepSky', 'satellite'].map((text) => [text, 'background']),
  ['onAccent', 'accentFill'],
  ['accent', 'accentSoft'],
  ['warning', 'warningSoft'],
];

test('both palettes have the same keys', () => {
  expect(Object.keys(NIGHT_PALETTE)).toEqual(Object.keys(DAY_PALETTE));
});

test('no night colour has green or blue', () => {
  const colors = [...Object.values(NIGHT_PALETTE), NIGHT_TINT_COLOR];
  expect(colors.filter((color) => parseChannels(color).slice(1, 3).some(Boolean))).toEqual([]);
});

test('NIGHT_TINT_COLOR has an alpha of at least 0.75', () => {
  expect(parseChannels(NIGHT_TINT_COLOR)[3]).toBeGreaterThanOrEqual(0.75);
});

test.each([
  ['day', DAY_PALETTE],
  ['night', NIGHT_PALETTE],
])('%s text has a contrast of at least 4.5', (_name, palette) => {
  expect(
    TEXT_PAIRS.filter(([text, surface]) => computeContrast(palette[text], palette[surface]) < 4.5)
  ).toEqual([]);
});
