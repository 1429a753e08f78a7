import { computeViewRadiusRad, projectPoint } from './projectPoint';
import {
  addVectors,
  computeLength,
  getPackedVector,
  scaleVector,
  subtractVectors,
} from '../math/vector';

/**
 * Returns the input of `projectSegments`. Two consecutive values of `indexPairs` are the indices of
 * a segment's ends in `directions`, which holds x, y and z for each.
 */
export function createSegments(directions, indexPairs) {
  return Array.from({ length: indexPairs.length / 2 }, (_value, segmentIndex) => {
    const start = getPackedVector(directions, indexPairs[2 * segmentIndex]);
    const end = getPackedVector(directions, indexPairs[2 * segmentIndex + 1]);
    const { x, y, z } = scaleVector(addVectors(start, end), 0.5);
    return { x, y, z, halfLength: computeLength(subtractVectors(end, start)) / 2, start, end };
  });
}

function isBeyondOneEdge(start, end, { width, height }) {
  'worklet';
  return (
    (start.x < 0 && end.x < 0) ||
    (start.x > width && end.x > width) ||
    (start.y < 0 && end.y < 0) ||
    (start.y > height && end.y > height)
  );
}

/** Returns the screen `{ start, end }` of each of `segments` that can cross the viewport. */
export function projectSegments(segments, toDevice, viewport) {
  'worklet';
  const minDepth = Math.cos(computeViewRadiusRad(viewport));
  const maxRight = viewport.centerX / viewport.focalLengthPt;
  const [rightX, rightY, rightZ] = toDevice;
  const [backX, backY, backZ] = toDevice.slice(6);
  const screenSegments = [];
  for (let index = segments.length - 1; index >= 0; index--) {
    const segment = segments[index];
    // The whole arc is within `halfLength` of the chord's midpoint (`x`, `y`, `z`).
    const { x, y, z, halfLength } = segment;
    if (halfLength - (backX * x + backY * y + backZ * z) < minDepth) continue;
    if (Math.abs(rightX * x + rightY * y + rightZ * z) - halfLength > maxRight) continue;
    const start = projectPoint(segment.start, toDevice, viewport);
    const end = projectPoint(segment.end, toDevice, viewport);
    if (start && end && !isBeyondOneEdge(start, end, viewport)) screenSegments.push({ start, end });
  }
  return screenSegments;
}
