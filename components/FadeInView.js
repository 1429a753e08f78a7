import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FADE_DURATION_MS } from './theme';

/** Animates opacity from 0 to 1 over `durationMs` on mount, also with Reduce Motion enabled. */
export function FadeInView({ durationMs = FADE_DURATION_MS, style, ...viewProps }) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationMs, reduceMotion: ReduceMotion.Never }));
  }, [durationMs, opacity]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
