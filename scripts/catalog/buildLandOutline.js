const { geoEquirectangular, geoPath } = require('d3-geo');
const { feature } = require('topojson-client');
const topology = require('world-atlas/land-110m.json');

/** Minimum distance between consecutive vertices: 1.5 pt on a world map 360 pt wide. */
const MIN_VERTEX_SPACING_DEG = 1.5;
const MIN_RING_VERTEX_COUNT = 3;

/** Returns the rings of `land` as `[lon, lat]` vertices, cut along the antimeridian. */
function toPlanarRings(land) {
  const projection = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .reflectY(true)
    .precision(0);
  const rings = [];
  geoPath(projection, {
    moveTo: (lon, lat) => rings.push([[lon, lat]]),
    lineTo: (lon, lat) => rings.at(-1).push([lon, lat]),
    closePath: () => {},
  })(land);
  return rings;
}

function simplifyRing(ring) {
  const vertices = [];
  for (const vertex of ring) {
    const [lon, lat] = vertex.map((angleDeg) => Number(angleDeg.toFixed(1)));
    const previousVertex = vertices.at(-1);
    const spacingDeg = previousVertex
      ? Math.hypot(lon - previousVertex[0], lat - previousVertex[1])
      : Infinity;
    const isOnAntimeridian = Math.abs(lon) === 180;
    if (isOnAntimeridian || spacingDeg >= MIN_VERTEX_SPACING_DEG) vertices.push([lon, lat]);
  }
  return vertices;
}

/** Builds land-outline.json: unclosed rings of `[lon, lat]` for an equirectangular map. */
function buildLandOutline() {
  const rings = toPlanarRings(feature(topology, topology.objects.land))
    .map(simplifyRing)
    .filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT);
  return { 'land-outline.json': rings };
}

module.exports = { buildLandOutline };
