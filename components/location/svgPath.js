function formatPoint({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/**
 * Returns SVG path data for `polylines`, each an array of `[lon, lat]` in degrees.
 *
 * @param projectCoordinates converts `{ lat, lon }` to `{ x, y }` in canvas units
 */
export function formatSvgPath(polylines, projectCoordinates) {
  const subpaths = polylines.map((polyline) => {
    const points = polyline.map(([lon, lat]) => projectCoordinates({ lat, lon }));
    return `M ${points.map(formatPoint).join(' L ')}`;
  });
  return subpaths.join(' ');
}
