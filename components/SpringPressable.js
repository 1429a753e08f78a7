import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING } from './theme';

/** A button that shrinks and dims while pressed. Wrap it in a View to size it within a row. */
export function SpringPressable({ pressedScale = 0.96, ...pressableProps }) {
  const pressFraction = useSharedValue(0);
  const restOpacity = pressableProps.disabled ? 0.45 : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restOpacity * (1 - 0.3 * pressFraction.get()),
    transform: [{ scale: 1 - (1 - pressedScale) * pressFraction.get() }],
  }));

  return (
    <Animated.View style={animatedStyle}>
      <Pressable
        role="button"
        onPressIn={() => pressFraction.set(withSpring(1, PRESS_SPRING))}
        onPressOut={() => pressFraction.set(withSpring(0, PRESS_SPRING))}
        {...pressableProps}
      />
    </Animated.View>
  );
}
