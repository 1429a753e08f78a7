import { SECOND_MS } from '../math/duration';

/**
 * Returns the time at which `predicate` becomes true, at most 1 s late. `predicate` must be false
 * at `startTimeMs`, true at `endTimeMs`, and change once between them.
 */
export function bisectTime(predicate, startTimeMs, endTimeMs) {
  let falseTimeMs = startTimeMs;
  let trueTimeMs = endTimeMs;
  while (trueTimeMs - falseTimeMs > SECOND_MS) {
    const middleTimeMs = (falseTimeMs + trueTimeMs) / 2;
    if (predicate(middleTimeMs)) {
      trueTimeMs = middleTimeMs;
    } else {
      falseTimeMs = middleTimeMs;
    }
  }
  return Math.ceil(trueTimeMs);
}
