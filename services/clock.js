/** `getTimeMs` is the wall clock, which the user can change. `getElapsedMs` is monotonic. */
export const clock = {
  getTimeMs: () => Date.now(),
  getElapsedMs: () => performance.now(),
};
