import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CAPTION_LENGTH = 200;

/**
 * A grapheme can contain any number of combining marks, so a longer one counts as several
 * characters, which bounds the stored size. The longest emoji has 15 UTF-16 code units.
 */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Counts grapheme clusters. Hermes has no `Intl.Segmenter`. */
function countCharacters(text) {
  let characterCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    characterCount += Math.ceil(grapheme.length / MAX_CODE_UNITS_PER_CHARACTER);
  }
  return characterCount;
}

/** Returns `{ caption, excessCount }`: `text` trimmed, and its length above MAX_CAPTION_LENGTH. */
export function parseCaption(text) {
  const caption = text.trim();
  return { caption, excessCount: Math.max(countCharacters(caption) - MAX_CAPTION_LENGTH, 0) };
}

/** Returns whether `text` contains a code point that can be rendered as a colour emoji. */
export function hasEmoji(text) {
  return /\p{Extended_Pictographic}|\p{Regional_Indicator}|\ufe0f/u.test(text);
}
