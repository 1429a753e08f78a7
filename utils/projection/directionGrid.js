// A spatial index of fixed directions. `projectGrid` culls about 7/8 of them by cell.
import { CULLING_MARGIN_PT } from './projectPoint';

/** The side of a cubic cell, and the spacing of cells. About 300 intersect the unit sphere. */
const CELL_SIZE = 1 / 4;
const CELL_RADIUS = (Math.sqrt(3) * CELL_SIZE) / 2;

/** Groups `directions`, which holds x, y and z for each, into cells. */
export function createDirectionGrid(directions) {
  const cellsByKey = new Map();
  for (let offset = 0; offset < directions.length; offset += 3) {
    const cellX = Math.round(directions[offset] / CELL_SIZE);
    const cellY = Math.round(directions[offset + 1] / CELL_SIZE);
    const cellZ = Math.round(directions[offset + 2] / CELL_SIZE);
    // Cell coordinates are between -4 and 4, so `key` is unique.
    const key = 100 * cellX + 10 * cellY + cellZ;
    if (!cellsByKey.has(key)) {
      cellsByKey.set(key, {
        x: cellX * CELL_SIZE,
        y: cellY * CELL_SIZE,
        z: cellZ * CELL_SIZE,
        offsets: [],
      });
    }
    cellsByKey.get(key).offsets.push(offset);
  }
  return { directions, cells: [...cellsByKey.values()] };
}

/**
 * Returns `{ index, x, y }`, in no particular order, for each direction of a grid that is in the
 * viewport. `toDevice` rotates the grid's frame to device axes.
 *
 * The result equals that of `projectPoint` and `isInViewport`. They are inlined, because the UI
 * thread does not optimize worklets, and calling them would double the time.
 */
export function projectGrid({ directions, cells }, toDevice, { centerX, centerY, focalLengthPt }) {
  'worklet';
  const [rightX, rightY, rightZ, upX, upY, upZ, backX, backY, backZ] = toDevice;
  const maxRightPerDepth = (centerX + CULLING_MARGIN_PT) / focalLengthPt;
  const maxUpPerDepth = (centerY + CULLING_MARGIN_PT) / focalLengthPt;
  const rightTolerance = CELL_RADIUS * Math.hypot(1, maxRightPerDepth);
  const upTolerance = CELL_RADIUS * Math.hypot(1, maxUpPerDepth);
  const points = [];

  for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
    const cell = cells[cellIndex];
    const cellDepth = -(backX * cell.x + backY * cell.y + backZ * cell.z);
    if (cellDepth <= 0) continue;
    const cellRight = rightX * cell.x + rightY * cell.y + rightZ * cell.z;
    if (Math.abs(cellRight) > cellDepth * maxRightPerDepth + rightTolerance) continue;
    const cellUp = upX * cell.x + upY * cell.y + upZ * cell.z;
    if (Math.abs(cellUp) > cellDepth * maxUpPerDepth + upTolerance) continue;

    const { offsets } = cell;
    for (let memberIndex = offsets.length - 1; memberIndex >= 0; memberIndex--) {
      const offset = offsets[memberIndex];
      const x = directions[offset];
      const y = directions[offset + 1];
      const z = directions[offset + 2];
      const depth = -(backX * x + backY * y + backZ * z);
      const right = (rightX * x + rightY * y + rightZ * z) / depth;
      if (right > maxRightPerDepth || right < -maxRightPerDepth) continue;
      const up = (upX * x + upY * y + upZ * z) / depth;
      if (up > maxUpPerDepth || up < -maxUpPerDepth) continue;
      // On Hermes, `points.push` takes 1.5 times as long as this assignment.
      points[points.length] = {
        index: offset / 3,
        x: centerX + right * focalLengthPt,
        y: centerY - up * focalLengthPt,
      };
    }
  }
  return points;
}
