import { Canvas, ColorMatrix, FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { decodeImage } from './images';
import { PhotoFrame } from './PhotoFrame';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { NIGHT_COLOR_MATRIX } from '../../utils/palettes';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Returns `{ status, image }`. Skia's `useImage` reports no error for an unreadable file. */
function usePhotoImage(fileName) {
  const { photoStorage, logger } = useServices();
  const [result, setResult] = useState({ status: 'loading' });
  useEffect(() => {
    photoStorage
      .readFile(fileName)
      .then(decodeImage)
      .then((image) => setResult({ status: image ? 'ready' : 'unreadable', image }))
      .catch((error) => {
        logger.logError('usePhotoImage', error);
        setResult({ status: 'unreadable' });
      });
  }, [fileName, logger, photoStorage]);
  return result;
}

/** Displays the photo in `fileName`, through NIGHT_COLOR_MATRIX if `nightMode` is on. */
export function SavedPhoto({ fileName }) {
  const { nightMode } = useSettings();
  const { status, image } = usePhotoImage(fileName);
  return (
    <PhotoFrame
      status={status}
      photoSize={image && { width: image.width(), height: image.height() }}
      renderPhoto={(size) => (
        <Canvas style={size} colorSpace="srgb">
          <Image image={image} x={0} y={0} {...size} fit="cover" sampling={SAMPLING}>
            {nightMode && <ColorMatrix matrix={NIGHT_COLOR_MATRIX} />}
          </Image>
        </Canvas>
      )}
    />
  );
}
