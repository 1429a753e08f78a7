import { Skia } from '@shopify/react-native-skia';

/** Character codes below 0x3d0 cover Latin and Greek. Others are measured as 1 em. */
const CHARACTER_CODE_COUNT = 0x3d0;
const SPACE_CODE = 0x20;
const MEASUREMENT_SIZE_PT = 100;

/** Returns `{ typeface, advancesEm }`, with which `measureTextWidthPt` needs no Skia call. */
export function measureTypeface(typeface) {
  const font = Skia.Font(typeface, MEASUREMENT_SIZE_PT);
  const codes = Array.from({ length: CHARACTER_CODE_COUNT }, (_value, code) =>
    Math.max(code, SPACE_CODE)
  );
  const widthsPt = font.getGlyphWidths(font.getGlyphIDs(String.fromCharCode(...codes)));
  return {
    typeface,
    advancesEm: Array.from(widthsPt, (widthPt) => widthPt / MEASUREMENT_SIZE_PT),
  };
}
