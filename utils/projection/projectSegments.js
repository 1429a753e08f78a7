import { toRadians } from '../math/angle';
import { computeViewRadiusRad, projectDirectionAt } from './projectDirections';

/** No segment may be longer. It bounds how far outside the view a visible segment can start. */
export const MAX_SEGMENT_LENGTH_DEG = 27;

function isBeyondOneEdge(start, end, { width, height }) {
  'worklet';
  return (
    (start.x < 0 && end.x < 0) ||
    (start.x > width && end.x > width) ||
    (start.y < 0 && end.y < 0) ||
    (start.y > height && end.y > height)
  );
}

/**
 * Returns the screen `{ start, end }` of each segment that can cross the viewport. Two consecutive
 * values of `indexPairs` are the indices in `directions` of a segment's ends.
 */
export function projectSegments(directions, indexPairs, toDevice, viewport) {
  'worklet';
  const maxDeviceZ = -Math.cos(computeViewRadiusRad(viewport) + toRadians(MAX_SEGMENT_LENGTH_DEG));
  const segments = [];
  for (let pairOffset = 0; pairOffset < indexPairs.length; pairOffset += 2) {
    const offset = 3 * indexPairs[pairOffset];
    const deviceZ =
      toDevice[6] * directions[offset] +
      toDevice[7] * directions[offset + 1] +
      toDevice[8] * directions[offset + 2];
    if (deviceZ > maxDeviceZ) continue;
    const start = projectDirectionAt(directions, indexPairs[pairOffset], toDevice, viewport);
    const end = projectDirectionAt(directions, indexPairs[pairOffset + 1], toDevice, viewport);
    if (start && end && !isBeyondOneEdge(start, end, viewport)) segments.push({ start, end });
  }
  return segments;
}
