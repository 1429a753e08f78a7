import { createPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { drawPhoto } from './drawPhoto';
import { decodeImage } from './images';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { DAY_PALETTE } from '../../utils/palettes';
import { useSkyStyle } from '../sky/useSkyStyle';

/** Includes `timeZoneName`, because a photo's recipient can be in another time zone. */
const WATERMARK_TIME_FIELDS = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
};

function formatWatermark(t, { scene, takenAtMs, storeUrl }) {
  // `dateLocale` replaces the device locale, because Skia's `drawText` has no font fallback.
  const formatter = new Intl.DateTimeFormat(t('watermark.dateLocale'), WATERMARK_TIME_FIELDS);
  return {
    title: t('watermark.title', { time: formatter.format(takenAtMs) }),
    note: scene.isLive ? null : t('watermark.chosenTime', { time: formatter.format(scene.timeMs) }),
    link: storeUrl,
  };
}

/**
 * Records a capture (see `usePendingCapture`) as a Skia picture with DAY_PALETTE.
 *
 * @returns `{ status, picture, labels }`. `status` is 'loading', 'ready' or 'unreadable'.
 */
export function usePhotoPicture({ frameInput, still, takenAtMs }) {
  const { t } = useTranslation('photos');
  const { camera, config } = useServices();
  const style = useSkyStyle(DAY_PALETTE);
  const settings = useSettings();
  const brighten = camera.isGainAvailable ? settings.brighten : 0;

  return useMemo(() => {
    if (!style) return { status: 'loading' };
    const image = still && decodeImage(still.base64);
    if (still && !image) return { status: 'unreadable' };

    let labels;
    const picture = createPicture((canvas) => {
      labels = drawPhoto(canvas, {
        frameInput: { ...frameInput, style },
        still: still && { image, rotationDeg: still.rotationDeg, brighten },
        watermark: formatWatermark(t, {
          scene: frameInput.scene,
          takenAtMs,
          storeUrl: config.storeUrl,
        }),
      });
    }, frameInput.viewport);
    return { status: 'ready', picture, labels };
  }, [brighten, config, frameInput, still, style, t, takenAtMs]);
}
