import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../hooks/usePalette';

/** A decorative Ionicons glyph. `tone` is a palette key. */
export function Icon({ name, tone = 'primary', sizePt = 22 }) {
  const palette = usePalette();
  return <Ionicons name={name} size={sizePt} color={palette[tone]} aria-hidden />;
}
