import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { FADE_DURATION_MS } from './theme';

const THUMB_TRAVEL_PT = 20;

/** Replaces React Native's `Switch`, which cannot be fully tinted for night mode. */
function ToggleSwitch({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, { duration: FADE_DURATION_MS }) },
    ],
  }));
  const trackClasses = isOn ? 'border-accent bg-accentFill' : 'border-track bg-raised';
  return (
    <View
      className={`h-[30px] w-[50px] justify-center rounded-full border px-[3px] ${trackClasses}`}
    >
      <Animated.View style={thumbStyle}>
        <View className={`h-[22px] w-[22px] rounded-full ${isOn ? 'bg-primary' : 'bg-track'}`} />
      </Animated.View>
    </View>
  );
}

/** A `ListRow` that is one switch: a tap anywhere on it calls `onChange(!isOn)`. */
export function ToggleRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...rowProps}>
      <ToggleSwitch isOn={isOn} />
    </ListRow>
  );
}
