import { toRadians } from '../math/angle';
import { computeViewRadiusRad, projectPoint } from './projectPoint';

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
    const startOffset = 3 * indexPairs[pairOffset];
    const x = directions[startOffset];
    const y = directions[startOffset + 1];
    const z = directions[startOffset + 2];
    if (toDevice[6] * x + toDevice[7] * y + toDevice[8] * z > maxDeviceZ) continue;

    const endOffset = 3 * indexPairs[pairOffset + 1];
    const start = projectPoint(x, y, z, toDevice, viewport);
    const end = projectPoint(
      directions[endOffset],
      directions[endOffset + 1],
      directions[endOffset + 2],
      toDevice,
      viewport
    );
    if (start && end && !isBeyondOneEdge(start, end, viewport)) segments.push({ start, end });
  }
  return segments;
}
