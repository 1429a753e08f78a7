import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../hooks/usePalette';

/** A decorative Ionicons glyph. `tone` is a palette key. */
export function Icon({ name, tone = 'primary', sizePt = 22 }) {
  return <Ionicons name={name} size={sizePt} color={usePalette()[tone]} aria-hidden />;
}
