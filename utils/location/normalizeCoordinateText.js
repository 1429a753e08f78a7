const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes each script's digits as ten consecutive code points, starting with zero. */
function toAsciiDigit(digit) {
  const codePoint = digit.codePointAt(0);
  let zeroCodePoint = codePoint;
  while (DIGIT_PATTERN.test(String.fromCodePoint(zeroCodePoint - 1))) zeroCodePoint--;
  return String((codePoint - zeroCodePoint) % 10);
}

/**
 * Returns `text` with ASCII digits and punctuation, the unit marks ° ' and ", single spaces, and no
 * enclosing brackets. Letter case is preserved, because it distinguishes "s" from "S".
 */
export function normalizeCoordinateText(text) {
  return (
    text
      // Unit marks first: NFKC would turn º into o, ⁰ into 0, and ´ into a combining accent.
      .replace(/[º˚⁰]/g, '°')
      .replace(/[′’‘´]/g, "'")
      .replace(/[″”“]|''/g, '"')
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Nd}/gu, toAsciiDigit)
      .replace(/[\p{Pd}−]/gu, '-')
      // U+066B and U+060C are the Arabic decimal separator and comma.
      .replace(/[\u066b。]/g, '.')
      .replace(/[\u060c、]/g, ',')
      .replace(/\s+/g, ' ')
      .replace(/deg(rees?)?/gi, '°')
      .replace(/min(utes?)?/gi, "'")
      .replace(/sec(onds?)?/gi, '"')
      .replace(/(\d)d ?(\d+)m ?([\d.]+)s/g, `$1°$2'$3"`)
      .replace(/^[ ([]+|[ )\],;]+$/g, '')
  );
}
