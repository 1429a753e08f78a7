import { createContext, useContext } from 'react';

import { DAY_PALETTE } from '../utils/palettes';

export const PaletteContext = createContext(DAY_PALETTE);

/** Returns the active palette, for colours that a class name cannot set. */
export function usePalette() {
  return useContext(PaletteContext);
}
