/** Returns whether `text` is `previousText` with exactly one character inserted or deleted. */
export function isKeystroke(previousText, text) {
  const [shorterText, longerText] =
    text.length < previousText.length ? [text, previousText] : [previousText, text];
  if (longerText.length !== shorterText.length + 1) return false;
  let index = 0;
  while (shorterText[index] === longerText[index]) index++;
  return shorterText.slice(index) === longerText.slice(index + 1);
}
