/**
 * The shape and initial view of each planet's globe. Lengths are in equatorial radii.
 *
 * - `flattening`: 1 − polar radius.
 * - `latitudeDeg`, `longitudeDeg`: the initial sub-observer point, which shows a prominent
 *   surface feature. `longitudeDeg` is measured east from the texture's center column.
 * - `rollDeg`: clockwise angle of the north pole from the top of the screen.
 * - `rings`: the distances from the planet's center that the ring texture spans.
 */
export const GLOBES = {
  mercury: { flattening: 0.0009, latitudeDeg: 5, longitudeDeg: -10, rollDeg: 0 },
  venus: { flattening: 0, latitudeDeg: 5, longitudeDeg: 100, rollDeg: 0 },
  mars: { flattening: 0.00589, latitudeDeg: 15, longitudeDeg: -55, rollDeg: 0 },
  jupiter: { flattening: 0.06487, latitudeDeg: -3, longitudeDeg: -30, rollDeg: 0 },
  saturn: {
    flattening: 0.09796,
    latitudeDeg: 18,
    longitudeDeg: 0,
    rollDeg: -18,
    rings: { innerRadii: 1.213, outerRadii: 2.286 },
  },
  uranus: { flattening: 0.02293, latitudeDeg: 20, longitudeDeg: 0, rollDeg: 0 },
  neptune: { flattening: 0.01708, latitudeDeg: -10, longitudeDeg: 30, rollDeg: 0 },
};
