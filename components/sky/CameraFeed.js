import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { GAIN_COLORS, NIGHT_TINT_COLOR } from '../../utils/palettes';

const ISOLATED_STYLE = [StyleSheet.absoluteFill, { isolation: 'isolate' }];

/**
 * The camera preview, with a gain layer for `brighten` and a tint layer for `nightMode`. `camera`
 * is the result of `useSkyCamera`.
 */
export function CameraFeed({ camera }) {
  const { Preview, isGainAvailable } = useServices().camera;
  const { brighten, nightMode } = useSettings();
  return (
    <View style={ISOLATED_STYLE} collapsable={false}>
      <Preview {...camera.previewProps} />
      {isGainAvailable && brighten > 0 && (
        <View
          testID="camera-gain"
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: GAIN_COLORS[brighten], mixBlendMode: 'color-dodge' },
          ]}
        />
      )}
      {nightMode && (
        <View
          testID="camera-tint"
          style={[StyleSheet.absoluteFill, { backgroundColor: NIGHT_TINT_COLOR }]}
        />
      )}
    </View>
  );
}
