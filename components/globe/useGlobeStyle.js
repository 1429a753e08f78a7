import { useImage } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';

import { createGlobeStyle } from './drawGlobe';
import jupiter from '../../assets/textures/jupiter.jpg';
import mars from '../../assets/textures/mars.jpg';
import mercury from '../../assets/textures/mercury.jpg';
import neptune from '../../assets/textures/neptune.jpg';
import saturnRings from '../../assets/textures/saturn-rings.png';
import saturn from '../../assets/textures/saturn.jpg';
import uranus from '../../assets/textures/uranus.jpg';
import venus from '../../assets/textures/venus.jpg';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { GLOBES } from '../../utils/globe/globes';

const SURFACE_FILES = { mercury, venus, mars, jupiter, saturn, uranus, neptune };
const RING_FILES = { saturn: saturnRings };

/**
 * Returns `{ style, loadError }`. `style`, the input of `drawGlobe`, is null until textures load.
 */
export function useGlobeStyle(planetId) {
  const { nightMode: isNightMode } = useSettings();
  const { logger } = useServices();
  const [loadError, setLoadError] = useState(null);

  function handleLoadError(error) {
    logger.logError('useGlobeStyle', error);
    setLoadError(error);
  }

  const surfaceImage = useImage(SURFACE_FILES[planetId], handleLoadError);
  const ringImage = useImage(RING_FILES[planetId], handleLoadError);
  const globe = GLOBES[planetId];

  const style = useMemo(() => {
    if (!surfaceImage || (globe.rings && !ringImage)) return null;
    const pixelRatio = PixelRatio.get();
    return createGlobeStyle({ globe, surfaceImage, ringImage, isNightMode, pixelRatio });
  }, [globe, surfaceImage, ringImage, isNightMode]);

  return { style, loadError };
}
