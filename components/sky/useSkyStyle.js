import { useTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { measureTypeface } from './measureTypeface';
import { useIsMotionReduced } from '../../hooks/useAccessibility';
import { usePalette } from '../../hooks/usePalette';
import { useSettings } from '../../hooks/useSettings';
import { COMPASS_POINTS } from '../../utils/format/skyDirection';
import { FONT_FILES, OVERLAY_MAX_FONT_SCALE } from '../theme';
import { createSkyStyle } from './skyStyle';

function useTypefaces() {
  const regular = useTypeface(FONT_FILES.Inter_400Regular);
  const strong = useTypeface(FONT_FILES.Inter_600SemiBold);
  return useMemo(
    () =>
      regular && strong && { regular: measureTypeface(regular), strong: measureTypeface(strong) },
    [regular, strong]
  );
}

/**
 * Returns the `style` input of `drawSky` for the settings, or null while typefaces load.
 * `fixedPalette` replaces the active palette.
 */
export function useSkyStyle(fixedPalette) {
  const { t } = useTranslation('sky');
  const activePalette = usePalette();
  const palette = fixedPalette ?? activePalette;
  const typefaces = useTypefaces();
  const isMotionReduced = useIsMotionReduced();
  const { brighten, magLimit, showLines, showDeepSky } = useSettings();
  const fontScale = Math.min(useWindowDimensions().fontScale, OVERLAY_MAX_FONT_SCALE);

  return useMemo(
    () =>
      typefaces &&
      createSkyStyle({
        palette,
        typefaces,
        fontScale,
        brighten,
        layers: { magLimit, showLines, showDeepSky },
        notes: t('notes', { returnObjects: true }),
        compassLabels: COMPASS_POINTS.map((point) => t(`compassLetters.${point}`)),
        isMotionReduced,
      }),
    [palette, typefaces, fontScale, brighten, magLimit, showLines, showDeepSky, t, isMotionReduced]
  );
}
