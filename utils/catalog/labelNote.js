/** Returns the key of the second line of an object's label on the sky, or null if it has none. */
export function selectNoteKey({ kind, viewClass }, { isSunlit }) {
  if (kind === 'sun') return 'sunWarning';
  if (kind === 'satellite') return isSunlit ? null : 'inShadow';
  return viewClass === 'eye' ? null : (viewClass ?? 'notVisible');
}
