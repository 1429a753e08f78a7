export const MAX_CAPTION_LENGTH = 200;

/**
 * One character as a reader counts it (Hermes has no Intl.Segmenter): a country flag, or a code
 * point with its combining marks, skin tones, tags and joined emoji. The longest emoji has 10 code
 * points, and the bound of 15 extenders limits the stored size of a caption.
 */
const CHARACTER_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}]|\u200c|\u200d\p{Extended_Pictographic}?){0,15}/gsu;

/** Returns `{ caption, excessCount }`: the trimmed `text`, and its characters beyond the limit. */
export function parseCaption(text) {
  const caption = text.trim();
  const characterCount = caption.match(CHARACTER_PATTERN)?.length ?? 0;
  return { caption, excessCount: Math.max(characterCount - MAX_CAPTION_LENGTH, 0) };
}

/** Returns whether `text` has a character that the system may draw in its own colours. */
export function hasEmoji(text) {
  return /\p{Extended_Pictographic}|\p{Regional_Indicator}|\ufe0f/u.test(text);
}
