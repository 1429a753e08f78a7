const NUMBER_PATTERN = /-?\d+(\.\d+)?/g;
const STACK_FRAME_PATTERN = /^ +at /;
const MAX_COORDINATE_DEG = 180;

/** Replaces each number within ±180 with '#'. An HTTP status or a byte count remains. */
function redactCoordinates(text) {
  return text.replace(NUMBER_PATTERN, (numberText) =>
    Math.abs(Number(numberText)) <= MAX_COORDINATE_DEG ? '#' : numberText
  );
}

/**
 * Returns the log text of any thrown value: its message, `code` and stack frames. A message can
 * quote a URL or a stored value, so every number in it that could be a coordinate is redacted.
 * Other properties, such as a request's `params`, are omitted.
 */
export function formatError(error) {
  const codeText = error?.code ? ` (code=${error.code})` : '';
  const stackLines = error?.stack?.split('\n') ?? [];
  const stackFrames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
  return [redactCoordinates(String(error)) + codeText, ...stackFrames].join('\n');
}
