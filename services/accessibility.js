import { AccessibilityInfo } from 'react-native';

import { logger } from './logger';

function subscribeToFlag(eventName, readFlag, listener) {
  readFlag().then(listener, (error) => logger.logError(`subscribeToFlag(${eventName})`, error));
  const subscription = AccessibilityInfo.addEventListener(eventName, listener);
  return () => subscription.remove();
}

/**
 * Each `subscribeTo` method calls `listener` with the current boolean, if it can be read, and on
 * each change. It returns an unsubscribe function.
 */
export const accessibility = {
  subscribeToScreenReader: (listener) =>
    subscribeToFlag('screenReaderChanged', AccessibilityInfo.isScreenReaderEnabled, listener),
  subscribeToReduceMotion: (listener) =>
    subscribeToFlag('reduceMotionChanged', AccessibilityInfo.isReduceMotionEnabled, listener),
  /** Passes `text` to VoiceOver or TalkBack. Has no effect while neither is enabled. */
  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
};
