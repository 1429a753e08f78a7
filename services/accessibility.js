import { AccessibilityInfo } from 'react-native';

function subscribeToFlag(eventName, readFlag, listener) {
  // If the flag cannot be read, the listener's default of false applies.
  readFlag().then(listener, () => {});
  const subscription = AccessibilityInfo.addEventListener(eventName, listener);
  return () => subscription.remove();
}

/**
 * Each `subscribe` method reports the current value, then changes, and returns an unsubscribe
 * function.
 */
export const accessibility = {
  subscribeToScreenReader: (listener) =>
    subscribeToFlag('screenReaderChanged', AccessibilityInfo.isScreenReaderEnabled, listener),
  subscribeToReduceMotion: (listener) =>
    subscribeToFlag('reduceMotionChanged', AccessibilityInfo.isReduceMotionEnabled, listener),
  /** Has no effect without a screen reader. */
  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
};
