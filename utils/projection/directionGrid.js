// A spatial index of fixed directions. A frame skips about four fifths of them by cell.
import {
  computeViewRadiusRad,
  CULLING_MARGIN_PT,
  isInViewport,
  projectPoint,
} from './projectPoint';

/** Cells are cubes of this side, centered on multiples of it. About 300 meet the unit sphere. */
const CELL_SIZE = 1 / 4;
const CELL_HALF_DIAGONAL = (Math.sqrt(3) * CELL_SIZE) / 2;

/** Groups `directions`, which holds x, y and z for each, into cells. */
export function createDirectionGrid(directions) {
  const cellsByKey = new Map();
  for (let offset = 0; offset < directions.length; offset += 3) {
    const cellX = Math.round(directions[offset] / CELL_SIZE);
    const cellY = Math.round(directions[offset + 1] / CELL_SIZE);
    const cellZ = Math.round(directions[offset + 2] / CELL_SIZE);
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
 */
export function projectGrid({ directions, cells }, toDevice, viewport) {
  'worklet';
  const maxCellZ = CELL_HALF_DIAGONAL - Math.cos(computeViewRadiusRad(viewport));
  const rightX = toDevice[0];
  const rightY = toDevice[1];
  const rightZ = toDevice[2];
  // A portrait view is narrow, so its sides reject the most directions.
  const maxRight = (viewport.centerX + CULLING_MARGIN_PT) / viewport.focalLengthPt;
  const points = [];
  for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
    const cell = cells[cellIndex];
    if (toDevice[6] * cell.x + toDevice[7] * cell.y + toDevice[8] * cell.z > maxCellZ) continue;

    const { offsets } = cell;
    for (let memberIndex = 0; memberIndex < offsets.length; memberIndex++) {
      const offset = offsets[memberIndex];
      const x = directions[offset];
      const y = directions[offset + 1];
      const z = directions[offset + 2];
      const right = rightX * x + rightY * y + rightZ * z;
      if (right > maxRight || right < -maxRight) continue;
      const point = projectPoint(x, y, z, toDevice, viewport);
      if (isInViewport(point, viewport)) points.push({ index: offset / 3, x: point.x, y: point.y });
    }
  }
  return points;
}
