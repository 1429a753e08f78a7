function hasOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Returns the elements of `boxes` that overlap another element. */
export function listOverlappingBoxes(boxes) {
  return boxes.filter((box) => boxes.some((other) => other !== box && hasOverlap(box, other)));
}
