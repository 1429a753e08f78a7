import { Platform, StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { FIRST_ANDROID_API_WITH_BLEND_MODES } from '../../utils/blendModes';
import { NIGHT_PALETTE } from '../../utils/palettes';
import { hasEmoji } from '../../utils/photos/caption';

/** Where `mixBlendMode` is unsupported, FILTER_STYLE would be opaque red. */
const CAN_BLEND =
  Platform.OS !== 'android' || Platform.Version >= FIRST_ANDROID_API_WITH_BLEND_MODES;

const FILTER_STYLE = [
  StyleSheet.absoluteFill,
  { backgroundColor: NIGHT_PALETTE.primary, mixBlendMode: 'multiply', pointerEvents: 'none' },
];

/**
 * In night mode, removes the green and blue of the emoji in `text`, which ignore the text colour.
 * `children` render `text`. Android blends only within the parent, so `backgroundClass` must
 * match the opaque background of the enclosing view.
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
