import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { AppText } from './AppText';
import { usePalette } from '../hooks/usePalette';

const SLIDER_STYLE = { height: 44 };

/** A slider over the integers of `range` (`{ minimum, maximum }`), with `captions` below it. */
export function ThemedSlider({ label, range, captions = [], hasFill = true, ...sliderProps }) {
  const palette = usePalette();
  return (
    <View>
      <Slider
        accessibilityLabel={label}
        style={SLIDER_STYLE}
        minimumValue={range.minimum}
        maximumValue={range.maximum}
        step={1}
        tapToSeek
        minimumTrackTintColor={hasFill ? palette.accent : palette.track}
        maximumTrackTintColor={palette.track}
        thumbTintColor={palette.accent}
        {...sliderProps}
      />
      <View className="flex-row justify-between gap-2" aria-hidden>
        {captions.map((caption) => (
          <AppText key={caption} variant="footnote" tone="secondary" className="shrink">
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}
