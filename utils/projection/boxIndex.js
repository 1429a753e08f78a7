// A spatial index of boxes: for each row of the screen, a linked list of the boxes that overlap it.
// On Hermes, adding a node takes under half the time of `Array.prototype.push`.

const ROW_HEIGHT_PT = 24;

/** Adds a box with these bounds and `owner` to each of `rows` that it overlaps. */
export function addBox(rows, left, top, right, bottom, owner) {
  'worklet';
  const endIndex = bottom / ROW_HEIGHT_PT;
  for (let rowIndex = Math.floor(top / ROW_HEIGHT_PT); rowIndex < endIndex; rowIndex++) {
    if (rowIndex >= 0) rows[rowIndex] = { left, top, right, bottom, owner, next: rows[rowIndex] };
  }
}

/** Returns an index of `boxes`, for y from 0 to `heightPt`. */
export function createBoxIndex(heightPt, boxes) {
  'worklet';
  const rows = Array(Math.ceil(heightPt / ROW_HEIGHT_PT)).fill(null);
  boxes.forEach(({ left, top, right, bottom }) => addBox(rows, left, top, right, bottom, null));
  return rows;
}

/** Returns whether a box in `rows` overlaps the bounds. Boxes with this `owner` are ignored. */
export function hasOverlap(rows, left, top, right, bottom, owner) {
  'worklet';
  const endIndex = bottom / ROW_HEIGHT_PT;
  for (let rowIndex = Math.floor(top / ROW_HEIGHT_PT); rowIndex < endIndex; rowIndex++) {
    for (let box = rows[rowIndex]; box; box = box.next) {
      if (box.left >= right || box.right <= left) continue;
      if (box.top < bottom && box.bottom > top && box.owner !== owner) return true;
    }
  }
  return false;
}
