const EYE_MAGNITUDE_LIMIT = 6;
const BINOCULAR_MAGNITUDE_LIMIT = 9;

/** Returns the default `viewClass` for `magnitude`: 'eye', 'binoculars' or 'telescope'. */
export function getViewClass(magnitude) {
  if (magnitude <= EYE_MAGNITUDE_LIMIT) return 'eye';
  return magnitude <= BINOCULAR_MAGNITUDE_LIMIT ? 'binoculars' : 'telescope';
}
