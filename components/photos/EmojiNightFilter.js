import { Platform, StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { NIGHT_PALETTE } from '../../utils/palettes';
import { hasEmoji } from '../../utils/photos/caption';

/** Android before API 29 ignores the blend mode, and would cover the text with solid red. */
const CAN_BLEND = Platform.OS !== 'android' || Platform.Version >= 29;

const FILTER_STYLE = [
  StyleSheet.absoluteFill,
  { backgroundColor: NIGHT_PALETTE.primary, mixBlendMode: 'multiply', pointerEvents: 'none' },
];

/**
 * In night mode, removes the green and blue of the emoji in `text`, which ignore the text colour.
 * `children` display that text. Android blends only within the parent, so `backgroundClass` must
 * repeat the opaque background behind them.
 */
export function EmojiNightFilter({ text, backgroundClass, children }) {
  const { nightMode } = useSettings();
  return (
    <View className={backgroundClass} collapsable={false}>
      {children}
      {nightMode && CAN_BLEND && hasEmoji(text) && <View style={FILTER_STYLE} />}
    </View>
  );
}
