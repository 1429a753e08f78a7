import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../hooks/usePalette';
import { StatusMessage } from '../StatusMessage';

const MAX_RADIUS_PT = 16;

/** Maximum `borderRadius` as a fraction of the frame's width, which the keyboard reduces. */
const MAX_RADIUS_FRACTION = 1 / 8;

function fitSize({ width, height }, areaSize) {
  const scale = Math.min(areaSize.width / width, areaSize.height / height);
  return { width: width * scale, height: height * scale };
}

/**
 * Fits a frame with the aspect ratio of `photoSize` in the remaining area of a screen.
 *
 * @param status 'loading', 'ready' or 'unreadable'
 * @param renderPhoto receives the frame's `{ width, height }` in pt
 */
export function PhotoFrame({ status, photoSize, renderPhoto }) {
  const { t } = useTranslation('photos');
  const palette = usePalette();
  const [areaSize, handleLayout] = useLayoutSize();
  const frameSize = status === 'ready' && areaSize && fitSize(photoSize, areaSize);
  const borderRadius = frameSize && Math.min(frameSize.width * MAX_RADIUS_FRACTION, MAX_RADIUS_PT);
  return (
    <View
      className="mx-4 min-h-10 flex-1 items-center justify-center overflow-hidden"
      onLayout={handleLayout}
    >
      {status === 'loading' && <ActivityIndicator color={palette.accent} />}
      {status === 'unreadable' && (
        <StatusMessage
          icon="image-outline"
          title={t('unreadableTitle')}
          message={t('unreadableMessage')}
        />
      )}
      {frameSize && (
        <View
          accessible
          role="img"
          aria-label={t('skyPhoto')}
          className="absolute overflow-hidden"
          style={{ ...frameSize, borderRadius }}
        >
          {renderPhoto(frameSize)}
          <View className="absolute inset-0 border-hairline border-line" style={{ borderRadius }} />
        </View>
      )}
    </View>
  );
}
