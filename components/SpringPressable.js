import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useTapGuard } from './DoubleTapGuard';

const FEEDBACK_SPRING_CONFIG = { duration: 160, dampingRatio: 0.7 };
const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY_DECREASE = 0.3;

/**
 * A button that scales to `pressedScale` and dims while pressed. A double tap calls `onPress` once
 * unless `isRepeatable` is set, as on a stepper. Wrap it in a View to size it within a row.
 */
export function SpringPressable({
  pressedScale = 0.96,
  isRepeatable = false,
  onPress,
  ...pressableProps
}) {
  const acceptTap = useTapGuard();
  const pressFraction = useSharedValue(0);
  const restOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restOpacity * (1 - PRESSED_OPACITY_DECREASE * pressFraction.get()),
    transform: [{ scale: 1 - (1 - pressedScale) * pressFraction.get() }],
  }));

  function handlePress(event) {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (acceptTap({ pageX, pageY, isRepeatable })) onPress?.();
  }

  return (
    <Animated.View style={animatedStyle}>
      <Pressable
        role="button"
        onPress={handlePress}
        onPressIn={() => pressFraction.set(withSpring(1, FEEDBACK_SPRING_CONFIG))}
        onPressOut={() => pressFraction.set(withSpring(0, FEEDBACK_SPRING_CONFIG))}
        {...pressableProps}
      />
    </Animated.View>
  );
}
