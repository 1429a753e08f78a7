import { createContext, useContext } from 'react';

import { DAY_PALETTE, NIGHT_PALETTE } from '../utils/palettes';

export const PaletteContext = createContext(DAY_PALETTE);

/** Returns `DAY_PALETTE` or `NIGHT_PALETTE`, for colours that `className` cannot set. */
export function usePalette() {
  return useContext(PaletteContext);
}

/** Returns whether the active palette is `NIGHT_PALETTE`. */
export function useIsNightPalette() {
  return usePalette() === NIGHT_PALETTE;
}
