/** A leading comment marker or Markdown heading marker, or a whole line of '-' or '='. */
const MARKUP_PATTERN = /^(\/\/|#+)|^[-=]{3,}$/;
/** A copyright or rights line, a bullet or a numbered clause. */
const PARAGRAPH_START_PATTERN = /^(Copyright (\(c\)|©|\d)|All rights reserved|[*-] |\d\. )/i;

/**
 * Returns `licenseText` without markup and hard wrapping, so that it reflows on a phone. One empty
 * line separates its paragraphs.
 */
function unwrapText(licenseText) {
  const paragraphs = [[]];
  for (const rawLine of licenseText.split('\n')) {
    const line = rawLine.trim().replace(MARKUP_PATTERN, '').trim();
    if (line === '' || PARAGRAPH_START_PATTERN.test(line)) paragraphs.push([]);
    if (line !== '') paragraphs.at(-1).push(line);
  }
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join(' '))
    .join('\n\n');
}

module.exports = { unwrapText };
