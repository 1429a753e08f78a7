import { Canvas, ColorMatrix, Group, Paint, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { PixelRatio, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { NIGHT_COLOR_MATRIX } from '../../utils/palettes';

const PHOTO_WIDTH_PX = 1080;

/** Scale of the captured view in night mode, so that none of it is under an antialiased edge. */
const COVERED_SCALE = 0.5;

const NIGHT_LAYER = (
  <Paint>
    <ColorMatrix matrix={NIGHT_COLOR_MATRIX} />
  </Paint>
);

const PictureCanvas = memo(function PictureCanvas({ picture, viewport, widthPt, layer }) {
  const scale = widthPt / viewport.width;
  return (
    <Canvas style={{ width: widthPt, height: viewport.height * scale }} colorSpace="srgb">
      <Group transform={[{ scale }]} layer={layer}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});

/**
 * Displays `picture` at a width of `widthPt`. `capturedViewRef` receives the view to save, which
 * has no colour filter. `captureView` uses the layout size, so that view is laid out PHOTO_WIDTH_PX
 * wide and scaled down by its parent.
 */
export function CapturePreview({ capturedViewRef, picture, viewport, widthPt }) {
  const { nightMode } = useSettings();
  const fileWidthPt = PHOTO_WIDTH_PX / PixelRatio.get();
  const scale = (widthPt / fileWidthPt) * (nightMode ? COVERED_SCALE : 1);
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View style={{ transform: [{ scale }] }}>
        <View ref={capturedViewRef} testID="captured-view" collapsable={false}>
          <PictureCanvas picture={picture} viewport={viewport} widthPt={fileWidthPt} />
        </View>
      </View>
      {nightMode && (
        <View testID="night-cover" className="absolute inset-0 bg-background">
          <PictureCanvas
            picture={picture}
            viewport={viewport}
            widthPt={widthPt}
            layer={NIGHT_LAYER}
          />
        </View>
      )}
    </View>
  );
}
