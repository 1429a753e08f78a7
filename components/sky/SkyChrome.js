import { StyleSheet, View } from 'react-native';
import { withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampValue } from '../../utils/math/scalar';
import { MaxFontScaleContext } from '../AppText';
import { FADE_DURATION_MS, OVERLAY_MAX_FONT_SCALE } from '../theme';

/** Limits the font scale to `viewport.width / MIN_WIDTH_PT`, so that no card covers the reticle. */
const MIN_WIDTH_PT = 300;

/** Minimum distance from a control to the screen edge. */
const EDGE_MARGIN_PT = 12;

/** Added to `insets.top` and `insets.bottom`, which already include a margin. */
const SAFE_AREA_MARGIN_PT = 4;

/** Returns an `onLayout` handler that animates `insetPt` to the view's height plus `marginPt`. */
function createInsetHandler(insetPt, marginPt) {
  return ({ nativeEvent }) => {
    insetPt.set(withTiming(marginPt + nativeEvent.layout.height, { duration: FADE_DURATION_MS }));
  };
}

/**
 * Lays out the controls over the sky, inside the safe area. It writes the heights that `top` and
 * `bottom` cover to the shared values `topInsetPt` and `bottomInsetPt`, and the size of `corner`,
 * including its margin to the right edge, to `cornerSize`.
 *
 * @param maxBottomInsetPt the limit on `bottomInsetPt`, beyond which a sheet scrolls
 * @param corner a right-aligned control above `bottom`, which is not part of `bottomInsetPt`
 */
export function SkyChrome({
  viewport,
  top,
  corner,
  bottom,
  maxBottomInsetPt,
  topInsetPt,
  bottomInsetPt,
  cornerSize,
}) {
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top + SAFE_AREA_MARGIN_PT, EDGE_MARGIN_PT);
  const paddingBottom = Math.max(insets.bottom + SAFE_AREA_MARGIN_PT, EDGE_MARGIN_PT);

  function handleCornerLayout({ nativeEvent: { layout } }) {
    cornerSize.set({ width: layout.width + EDGE_MARGIN_PT, height: layout.height });
  }

  return (
    <MaxFontScaleContext
      value={clampValue(viewport.width / MIN_WIDTH_PT, 1, OVERLAY_MAX_FONT_SCALE)}
    >
      <View
        pointerEvents="box-none"
        style={[
          StyleSheet.absoluteFill,
          { paddingTop, paddingBottom, paddingHorizontal: EDGE_MARGIN_PT },
        ]}
      >
        <View
          pointerEvents="box-none"
          className="gap-2"
          onLayout={createInsetHandler(topInsetPt, paddingTop)}
        >
          {top}
        </View>
        <View pointerEvents="none" className="flex-1" />
        <View pointerEvents="box-none" className="self-end" onLayout={handleCornerLayout}>
          {corner}
        </View>
        <View
          pointerEvents="box-none"
          className="shrink"
          style={{ maxHeight: maxBottomInsetPt - paddingBottom }}
          onLayout={createInsetHandler(bottomInsetPt, paddingBottom)}
        >
          {bottom}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}
