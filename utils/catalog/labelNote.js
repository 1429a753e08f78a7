/** Returns the translation key of the second line of a sky object's label, or null. */
export function selectNoteKey({ kind, viewClass }, { isSunlit }) {
  if (kind === 'sun') return 'sunWarning';
  if (kind === 'satellite') return isSunlit ? null : 'inShadow';
  return viewClass === 'eye' ? null : (viewClass ?? 'notVisible');
}
